import { darkColors, lightColors } from '../colors';
import { getContrastingColor, getContrastRatio } from '../contrast';
import { getRouteLineColor } from '../routeColor';

const NEUTRAL_SURFACES = ['background', 'surface', 'surfaceInset', 'surfaceMuted'];
const HERO_SURFACES = ['heroBackground', 'heroSurface'];

const BACKGROUNDS_BY_TEXT_TOKEN = {
  onSurface: [...NEUTRAL_SURFACES, 'surfaceRaised', 'primaryContainer', 'mapLand', 'mapSea'],
  onSurfaceMuted: [...NEUTRAL_SURFACES, 'primaryContainer'],
  link: ['background', 'surface', 'surfaceInset'],
  primary: ['background', 'surface', 'surfaceInset'],
  onPrimary: ['primary'],
  onPrimaryContainer: ['primaryContainer'],
  onInverseSurface: ['inverseSurface'],
  inversePrimary: ['inverseSurface'],
  onHero: HERO_SURFACES,
  onHeroMuted: HERO_SURFACES,
  heroAccent: HERO_SURFACES,
  heroSuccess: HERO_SURFACES,
  heroBackground: ['heroAccent'],
  success: ['background', 'surface', 'successContainer'],
  warning: ['background', 'surface', 'surfaceInset', 'warningContainer', 'primaryContainer'],
  danger: ['background', 'surface', 'dangerContainer'],
  onStatus: ['danger', 'success'],
};

const TOKEN_PAIRS = Object.entries(BACKGROUNDS_BY_TEXT_TOKEN).flatMap(([textToken, backgroundTokens]) =>
  backgroundTokens.map((backgroundToken) => [textToken, backgroundToken]),
);

it('measures black on white as 21', () => {
  expect(getContrastRatio('#000000', '#FFFFFF')).toBeCloseTo(21);
});

describe.each([
  ['light', lightColors],
  ['dark', darkColors],
])('the %s theme', (_name, colors) => {
  it.each(TOKEN_PAIRS)('meets WCAG AA with %s on %s', (textToken, backgroundToken) => {
    expect(getContrastRatio(colors[textToken], colors[backgroundToken])).toBeGreaterThanOrEqual(4.5);
  });

  it.each(['FFFFFF', '000000', 'A5CE44', '1D3E8C'])(
    'keeps a line of route colour %s visible',
    (routeColor) => {
      expect(getContrastRatio(getRouteLineColor(routeColor, colors), colors.surface)).toBeGreaterThanOrEqual(
        3,
      );
    },
  );
});

describe("a route badge's text", () => {
  it('is black on a light colour', () => {
    expect(getContrastingColor('#A5CE44')).toBe('#000000');
  });

  it('is white on a dark colour', () => {
    expect(getContrastingColor('#1D3E8C')).toBe('#FFFFFF');
  });
});
