import type { Page } from '@playwright/test';

import { getMaxFontScale, textVariants, type TextVariant } from '../../lib/theme/tokens';

export const OFFLINE_KEY = 'preview/offline';
export const DEFAULT_LOCALE = 'en';
export const DEFAULT_PHONE_WIDTH = 390;
const MIN_PHONE_WIDTH = 320;

/** The narrowest phones are short and have a home button. Wider ones have a notch and a home indicator. */
export function getPhoneMetrics(width: number) {
  return width <= MIN_PHONE_WIDTH
    ? { viewport: { width, height: 568 }, insets: { top: 20, bottom: 0 } }
    : { viewport: { width, height: 844 }, insets: { top: 47, bottom: 34 } };
}

export async function emulateSafeArea(page: Page, width: number): Promise<void> {
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets: getPhoneMetrics(width).insets });
}

/** NetInfo reads `navigator.onLine`. Playwright's own offline mode would also block a reload of the page. */
export async function emulateConnectivity(page: Page): Promise<void> {
  await page.addInitScript((offlineKey) => {
    Object.defineProperty(navigator, 'onLine', { get: () => localStorage.getItem(offlineKey) !== 'true' });
  }, OFFLINE_KEY);
}

/** Scales text as a phone does: icons keep their size, and each text variant stops at its maximum scale. */
export async function emulateFontScale(page: Page, fontScale: number): Promise<void> {
  const rules = [`body, input, textarea { text-size-adjust: ${fontScale * 100}% }`];
  for (const [variant, { fontSize, lineHeight }] of Object.entries(textVariants)) {
    const variantScale = Math.min(fontScale, getMaxFontScale(variant as TextVariant));
    const selector = `[style*="font-size: ${fontSize}px"][style*="line-height: ${lineHeight}px"]`;
    rules.push(`${selector} { text-size-adjust: ${variantScale * 100}% }`);
  }
  rules.push('[style*="font-family: ionicons"] { text-size-adjust: 100% }');

  await page.addInitScript((cssText) => {
    const styleSheet = new CSSStyleSheet();
    styleSheet.replaceSync(cssText);
    document.adoptedStyleSheets.push(styleSheet);
  }, rules.join('\n'));
}
