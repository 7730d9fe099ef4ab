import { buildRoutePolylines, traceStops } from '../routeGeometry';

const WEST = { x: 0, y: 0 };
const BEND = { x: 300, y: 200 };
const EAST = { x: 600, y: 0 };
const INLAND = { x: 300, y: 900 };
const SHAPE = [WEST, BEND, EAST];

describe('buildRoutePolylines', () => {
  it('a pattern on the shape adds no line, in either direction', () => {
    expect(
      buildRoutePolylines(SHAPE, [
        [WEST, { x: 150, y: 105 }, EAST],
        [EAST, WEST],
      ]),
    ).toEqual([SHAPE]);
  });

  it('a branch is drawn once, joined at both ends', () => {
    expect(
      buildRoutePolylines(SHAPE, [
        [WEST, INLAND, EAST],
        [EAST, INLAND, WEST],
      ]),
    ).toEqual([SHAPE, [WEST, INLAND, EAST]]);
  });

  it('a route without a shape is drawn through its stops', () => {
    expect(buildRoutePolylines([], [[WEST, EAST]])).toEqual([[WEST, EAST]]);
  });
});

describe('traceStops', () => {
  it('follows the shape between two stops', () => {
    expect(traceStops([WEST, EAST], SHAPE)).toEqual([WEST, BEND, EAST]);
  });

  it('follows the shape against its direction', () => {
    const shape = [WEST, { x: 200, y: 100 }, { x: 400, y: 100 }, EAST];
    expect(traceStops([EAST, WEST], shape)).toEqual([...shape].reverse());
  });

  it('a stop off the shape gets a straight line', () => {
    expect(traceStops([WEST, INLAND], SHAPE)).toEqual([WEST, INLAND]);
  });

  it('does not go round a whole loop between its two ends', () => {
    const loopEnd = { x: 40, y: 0 };
    expect(traceStops([loopEnd, WEST], [WEST, INLAND, EAST, loopEnd])).toEqual([loopEnd, WEST]);
  });
});
