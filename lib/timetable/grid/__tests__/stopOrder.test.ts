import fc from 'fast-check';

import { alignSequence, mergeStopOrder } from '../stopOrder';

function toSequence(letters: string): number[] {
  return Array.from(letters, (letter) => letter.charCodeAt(0));
}

describe('mergeStopOrder', () => {
  it.each([
    ['short trips', ['BC', 'ABCD', 'AB'], 'ABCD'],
    ['a detour', ['ABCD', 'AXD'], 'ABCXD'],
    ['two branches at the end', ['ABCD', 'ABX'], 'ABCDX'],
    ['two branches at the start', ['ABCD', 'XCD'], 'ABXCD'],
    ['trips that only a third connects', ['CDE', 'XAB', 'BC'], 'XABCDE'],
    ['a loop', ['ABCBD', 'ABD'], 'ABCBD'],
  ])('merges %s', (_, sequences, expectedOrder) => {
    expect(String.fromCharCode(...mergeStopOrder(sequences.map(toSequence)))).toBe(expectedOrder);
  });

  it('keeps every sequence in order', () => {
    const sequenceArbitrary = fc.array(fc.nat(7), { minLength: 2, maxLength: 10 });
    const property = fc.property(fc.array(sequenceArbitrary, { maxLength: 6 }), (sequences) => {
      const stopOrder = mergeStopOrder(sequences);
      for (const sequence of sequences) {
        const rowIndexes = alignSequence(stopOrder, sequence)!;
        expect(rowIndexes.map((rowIndex) => stopOrder[rowIndex])).toEqual(sequence);
        expect(rowIndexes.every((rowIndex, index) => index === 0 || rowIndex > rowIndexes[index - 1])).toBe(
          true,
        );
      }
    });
    fc.assert(property, { seed: 1 });
  });
});

describe('alignSequence', () => {
  it.each([
    ['AB', [0, 1]],
    ['BD', [3, 4]],
  ])('puts the short trip %s on adjacent rows of a loop', (letters, expectedRowIndexes) => {
    expect(alignSequence(toSequence('ABCBD'), toSequence(letters))).toEqual(expectedRowIndexes);
  });
});
