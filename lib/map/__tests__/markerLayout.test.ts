import type { MapScene, Marker } from '../mapScene';
import { findStopIdAt, layoutMarkers, type MarkerLayoutOptions } from '../markerLayout';

const VIEW_SIZE = { width: 400, height: 800 };
/** Map units equal screen points under this camera. */
const CAMERA = { x: 200, y: 400, zoom: 14 };
const VIEW_BOX = { left: 0, top: 0, right: 400, bottom: 800 };

function createMarker(name: string, x: number, y: number, overrides: Partial<Marker> = {}): Marker {
  return { stopId: name, name, x, y, kind: 'network', route: null, minZoom: 0, ...overrides };
}

function runLayout(
  markers: Marker[],
  options: Partial<MarkerLayoutOptions> = {},
  sceneOverrides: Partial<MapScene> = {},
) {
  const scene = {
    outline: [],
    networkLines: [],
    highlightedLines: [],
    walks: [],
    markers,
    focusBox: VIEW_BOX,
    contentBox: VIEW_BOX,
    ...sceneOverrides,
  };
  return layoutMarkers(scene, {
    camera: CAMERA,
    viewSize: VIEW_SIZE,
    selectedStopId: null,
    labelArea: VIEW_BOX,
    controlBoxes: [],
    measureLabel: () => ({ width: 80, height: 14 }),
    ...options,
  });
}

function listStopIds(placedMarkers: ReturnType<typeof runLayout>) {
  return placedMarkers.map(({ marker }) => marker.stopId);
}

describe('markers', () => {
  it('omits a marker below its zoom and one far outside the view', () => {
    const markers = [
      createMarker('A', 50, 50),
      createMarker('B', 90, 90, { minZoom: 15 }),
      createMarker('C', 5000, 0),
    ];
    expect(listStopIds(runLayout(markers))).toEqual(['A']);
  });

  it('the selected stop comes first, whatever its zoom', () => {
    const markers = [createMarker('A', 50, 50), createMarker('B', 90, 90, { minZoom: 15 })];
    expect(listStopIds(runLayout(markers, { selectedStopId: 'B' }))).toEqual(['B', 'A']);
  });

  it('omits a network stop that would touch a highlighted one', () => {
    expect(
      listStopIds(runLayout([createMarker('A', 50, 50, { kind: 'start' }), createMarker('B', 58, 50)])),
    ).toEqual(['A']);
  });
});

describe('labels', () => {
  it('a label is beside its marker, clear of the ring', () => {
    expect(runLayout([createMarker('A', 200, 400)])[0].labelBox).toEqual({
      left: 8,
      top: -7,
      right: 88,
      bottom: 7,
    });
  });

  it('a label goes to the seaward side of its marker', () => {
    expect(runLayout([createMarker('A', 200, 700)])[0].labelBox).toMatchObject({ left: -40, top: 8 });
  });

  it('a label stays inside the label area', () => {
    expect(runLayout([createMarker('A', 380, 400)])[0].labelBox!.right).toBeLessThanOrEqual(20);
  });

  it('a label keeps clear of a control', () => {
    const controlBoxes = [{ left: 230, top: 380, right: 280, bottom: 420 }];
    expect(runLayout([createMarker('A', 200, 400)], { controlBoxes })[0].labelBox!.right).toBeLessThan(0);
  });

  it('a label keeps off the highlighted line', () => {
    const highlightedLines = [
      {
        route: { id: '1', color: null },
        polylines: [
          [
            { x: 0, y: 400 },
            { x: 400, y: 400 },
          ],
        ],
      },
    ];
    expect(
      runLayout([createMarker('A', 200, 400)], {}, { highlightedLines })[0].labelBox!.bottom,
    ).toBeLessThan(0);
  });

  it('no two labels overlap in a dense grid of stops', () => {
    const markers = Array.from({ length: 60 }, (_, index) =>
      createMarker(`S${index}`, 40 + (index % 6) * 60, 100 + Math.floor(index / 6) * 30),
    );
    const boxes = runLayout(markers).flatMap(({ marker: { x, y }, labelBox }) =>
      labelBox
        ? {
            left: x + labelBox.left,
            right: x + labelBox.right,
            top: y + labelBox.top,
            bottom: y + labelBox.bottom,
          }
        : [],
    );
    const overlappingBoxes = boxes.filter((box) =>
      boxes.some(
        (other) =>
          other !== box &&
          box.left < other.right &&
          other.left < box.right &&
          box.top < other.bottom &&
          other.top < box.bottom,
      ),
    );
    expect(boxes.length).toBeGreaterThan(5);
    expect(overlappingBoxes).toEqual([]);
  });

  it.each([
    [10, ['Horta', 'Cedros']],
    [14, ['Avenida', 'Cedros (Praça)']],
  ])('at zoom %d the labels read %j', (zoom, expectedTexts) => {
    const markers = [
      createMarker('Avenida', 200, 400, { townName: 'Horta' }),
      createMarker('Cedros (Praça)', 200, 800),
    ];
    expect(runLayout(markers, { camera: { ...CAMERA, zoom } }).map(({ labelText }) => labelText)).toEqual(
      expectedTexts,
    );
  });
});

describe('findStopIdAt', () => {
  const placedMarkers = runLayout([
    createMarker('A', 200, 400),
    createMarker('B', 200, 430),
    createMarker('Lake', 50, 50, { stopId: null, kind: 'end' }),
  ]);

  it.each([
    ['the nearer of two stops', { x: 195, y: 418 }, 'B'],
    ['a stop 21 points away', { x: 179, y: 400 }, 'A'],
    ['nothing 23 points away', { x: 177, y: 400 }, null],
    ['a stop by its label', { x: 270, y: 400 }, 'A'],
    ['nothing at a place without a stop', { x: 50, y: 50 }, null],
  ])('finds %s', (_name, screenPoint, expectedStopId) => {
    expect(findStopIdAt(placedMarkers, screenPoint, CAMERA, VIEW_SIZE)).toBe(expectedStopId);
  });

  it('uses the camera of the tap, not that of the layout', () => {
    expect(findStopIdAt(placedMarkers, { x: 100, y: 400 }, { ...CAMERA, x: 300 }, VIEW_SIZE)).toBe('A');
  });
});
