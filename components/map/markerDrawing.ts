import {
  PaintStyle,
  Skia,
  StrokeJoin,
  type SkCanvas,
  type SkFont,
  type SkPaint,
} from '@shopify/react-native-skia';

import { toScreenPoint, type Camera, type Size } from '../../lib/map/camera';
import type { PlacedMarker } from '../../lib/map/markerLayout';
import type { Point } from '../../lib/map/projection';
import type { Theme } from '../../lib/theme/useTheme';
import { getMapLineColor } from './mapLineColor';

const HALO_WIDTH = 3.5;
const CASING_WIDTH = 1.5;
const SELECTION_HALO_RADIUS = 22;
/** Appended to a #RRGGBB colour. */
const SELECTION_HALO_ALPHA = '38';
/** The baseline, as a fraction of a label's height. */
const BASELINE_FRACTION = 0.78;

export interface LabelFonts {
  regular: SkFont;
  prominent: SkFont;
}

/** Concentric discs and a label, at a map position. Offsets and radii are in screen points. */
interface MarkerDrawing extends Point {
  /** Largest first. */
  discs: { radius: number; paint: SkPaint }[];
  label: { text: string; offset: Point; font: SkFont; paint: SkPaint; haloPaint: SkPaint } | null;
}

/** Resolves the colours and sizes of `placedMarkers`, so that a frame only has to position them. */
type MarkerStyler = (placedMarkers: readonly PlacedMarker[], fonts: LabelFonts | null) => MarkerDrawing[];

/** With `hasHighlight`, the markers of the rest of the network are dimmed. */
export function createMarkerStyler(theme: Theme, hasHighlight: boolean): MarkerStyler {
  const { colors } = theme;
  const paintByColor = new Map<string, SkPaint>();
  const lineColorByRouteColor = new Map<string | null, string>();
  const haloPaint = Skia.Paint();
  haloPaint.setColor(Skia.Color(colors.mapHalo));
  haloPaint.setStyle(PaintStyle.Stroke);
  haloPaint.setStrokeWidth(HALO_WIDTH);
  haloPaint.setStrokeJoin(StrokeJoin.Round);

  function getPaint(color: string): SkPaint {
    if (!paintByColor.has(color)) {
      const paint = Skia.Paint();
      paint.setColor(Skia.Color(color));
      paintByColor.set(color, paint);
    }
    return paintByColor.get(color)!;
  }

  const selectionPaint = getPaint(colors.primary + SELECTION_HALO_ALPHA);

  function getRingColor({ marker: { kind, route }, isSelected }: PlacedMarker): string {
    if (isSelected) return colors.primary;
    if (kind === 'network' && hasHighlight) return colors.mapMinorStop;
    if (kind === 'transfer' || kind === 'town' || !route) return colors.onSurface;
    const lineColor = lineColorByRouteColor.get(route.color) ?? getMapLineColor(route.color, theme);
    lineColorByRouteColor.set(route.color, lineColor);
    return lineColor;
  }

  function listDiscs(placed: PlacedMarker): MarkerDrawing['discs'] {
    const { marker, radius, isSelected, isProminent } = placed;
    const ringPaint = getPaint(getRingColor(placed));
    const discs = [
      { radius, paint: ringPaint },
      { radius: radius * 0.58, paint: getPaint(colors.surface) },
    ];
    if (isProminent) discs.unshift({ radius: radius + CASING_WIDTH, paint: getPaint(colors.surface) });
    if (isSelected) discs.unshift({ radius: SELECTION_HALO_RADIUS, paint: selectionPaint });
    if (marker.kind === 'end') discs.push({ radius: radius * 0.34, paint: ringPaint });
    return discs;
  }

  function getLabel(
    { marker, labelText, labelBox, isProminent }: PlacedMarker,
    fonts: LabelFonts,
  ): MarkerDrawing['label'] {
    if (!labelBox) return null;
    const isDimmed = hasHighlight && marker.kind === 'network' && !isProminent;
    return {
      text: labelText,
      offset: { x: labelBox.left, y: labelBox.top + (labelBox.bottom - labelBox.top) * BASELINE_FRACTION },
      font: isProminent ? fonts.prominent : fonts.regular,
      paint: getPaint(isDimmed ? colors.onSurfaceMuted : colors.onSurface),
      haloPaint,
    };
  }

  return (placedMarkers, fonts) =>
    placedMarkers.map((placed) => ({
      x: placed.marker.x,
      y: placed.marker.y,
      discs: listDiscs(placed),
      label: fonts && getLabel(placed, fonts),
    }));
}

/** Draws in screen points, so that markers keep their size at every zoom. The first drawing ends up on top. */
export function drawMarkers(
  canvas: SkCanvas,
  drawings: readonly MarkerDrawing[],
  camera: Camera,
  viewSize: Size,
): void {
  'worklet';
  for (let index = drawings.length - 1; index >= 0; index--) {
    const { discs, label } = drawings[index];
    const { x, y } = toScreenPoint(drawings[index], camera, viewSize);
    for (const { radius, paint } of discs) canvas.drawCircle(x, y, radius, paint);
    if (!label) continue;
    canvas.drawText(label.text, x + label.offset.x, y + label.offset.y, label.haloPaint, label.font);
    canvas.drawText(label.text, x + label.offset.x, y + label.offset.y, label.paint, label.font);
  }
}
