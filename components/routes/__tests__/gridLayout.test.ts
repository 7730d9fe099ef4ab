import { buildDataset, TUESDAY } from '../../../tests/builders/datasetBuilder';
import { buildLargeGridDataset } from '../../../tests/builders/gridDatasetBuilder';
import type { Dataset } from '../../../lib/timetable/datasetSchema';
import { buildRouteGrid } from '../../../lib/timetable/grid/routeGrid';
import { createTimetable } from '../../../lib/timetable/timetable';
import { computeGridLayout, getInitialColumnIndex, getRowRange } from '../grid/gridLayout';

function buildGrid(dataset: Dataset) {
  return buildRouteGrid(createTimetable(dataset), {
    routeId: '1',
    directionId: 0,
    dayType: 'weekday',
    date: TUESDAY,
  });
}

const largeGrid = buildGrid(buildLargeGridDataset());

describe('computeGridLayout', () => {
  it.each([
    [320, 1],
    [320, 2],
    [430, 2],
  ])('fits a whole trip beside the stops at width %i and font scale %i', (width, fontScale) => {
    const { stopColumnWidth, columnWidth } = computeGridLayout(largeGrid, width, fontScale);
    expect(stopColumnWidth + columnWidth).toBeLessThanOrEqual(width);
  });

  it.each([320, 375, 390, 430])('shows part of a further trip at width %i', (width) => {
    const { stopColumnWidth, columnWidth } = computeGridLayout(largeGrid, width, 1);
    const partialFraction = ((width - stopColumnWidth) / columnWidth) % 1;
    expect(partialFraction).toBeGreaterThan(0.3);
    expect(partialFraction).toBeLessThan(0.8);
  });

  it('makes the row of a long name taller', () => {
    const calls = ['Monte 08:00', 'Ponta Delgada (Avenida Infante Dom Henrique) 08:10'];
    const { rowOffsets } = computeGridLayout(buildGrid(buildDataset({ trips: [{ calls }] })), 320, 2);
    expect(rowOffsets[1] - rowOffsets[0]).toBe(44);
    expect(rowOffsets[2] - rowOffsets[1]).toBeGreaterThan(150);
  });
});

describe('getInitialColumnIndex', () => {
  it.each([
    [null, 0],
    [14, 14],
    [59, 57],
  ])('starts for next column %s at column %i', (nextColumnIndex, expectedIndex) => {
    expect(getInitialColumnIndex(computeGridLayout(largeGrid, 390, 1), 60, nextColumnIndex)).toBe(
      expectedIndex,
    );
  });
});

describe('getRowRange', () => {
  it('includes the rows that are partly inside the range', () => {
    const layout = computeGridLayout(largeGrid, 390, 1);
    const range = getRowRange(layout, layout.rowOffsets[10] + 1, layout.rowOffsets[20] + 1);
    expect(range).toEqual({ startRowIndex: 10, endRowIndex: 21 });
  });
});
