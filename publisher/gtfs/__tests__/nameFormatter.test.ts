import { createNameFormatter } from '../nameFormatter';

const localityNames = [
  'Ponta Delgada',
  'Ribeira Grande',
  'Rabo de Peixe',
  'Água de Alto',
  'Ponta Negra',
  'Pico Negra',
];
const formatName = createNameFormatter({
  isPortuguese: true,
  localityNames,
  stopNames: ['FAJÃ DE CIMA (IGREJA)'],
});

describe('a Portuguese feed', () => {
  it.each([
    ['P. DELGADA (MARINA)', 'Ponta Delgada (Marina)'],
    ['P.DELGADA - R. PEIXE - R. GRANDE', 'Ponta Delgada - Rabo de Peixe - Ribeira Grande'],
    ['V. FRANCA DO CAMPO', 'Vila Franca do Campo'],
    ['F. CIMA (PÇ. NOVA)', 'Fajã de Cima (Praça Nova)'],
    ['AGUA D`ALTO', 'Água de Alto'],
    ['STº ANTÓNIO (LG. S. SEBASTIÃO)', 'Santo António (Largo São Sebastião)'],
    ['AV.ROBERTO IVENS', 'Avenida Roberto Ivens'],
    ['ARRIFES (R. GRANDE)', 'Arrifes (Rua Grande)'],
    ['LAGOA (EBI 2, CTT, ER, JOÃO XXIII)', 'Lagoa (EBI 2, CTT, ER, João XXIII)'],
    ['DOS MILAGRES AO PORTO', 'Dos Milagres ao Porto'],
  ])('formats %s as %s', (name, expectedName) => {
    expect(formatName(name)).toBe(expectedName);
  });

  it.each([
    ['P. NEGRA', 'P. Negra'],
    ['S. RITA', 'S. Rita'],
    ['COVOADA (R. ARMANDO R. CARVALHO)', 'Covoada (Rua Armando R. Carvalho)'],
  ])('does not expand the ambiguous abbreviation in %s', (name, expectedName) => {
    expect(formatName(name)).toBe(expectedName);
  });

  it('only collapses the spaces of a name that has lower case', () => {
    expect(formatName('CAM Terça  R. Nova')).toBe('CAM Terça R. Nova');
  });
});

it('expands no abbreviation in another language', () => {
  const formatEnglishName = createNameFormatter({ isPortuguese: false, localityNames: [], stopNames: [] });
  expect(formatEnglishName("ST. MARY'S DR. AT MAIN")).toBe("St. Mary's Dr. at Main");
});
