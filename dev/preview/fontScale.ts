import { Dimensions } from 'react-native';

/**
 * Reports the page's CSS `text-size-adjust` as the font scale, which react-native-web fixes at 1. Screenshots
 * set that property to emulate a phone's large text, and layouts that depend on the scale then follow it.
 */
export function followPageFontScale(): void {
  const percentage = parseFloat(getComputedStyle(document.body).getPropertyValue('text-size-adjust'));
  if (Number.isNaN(percentage)) return;

  function applyFontScale(): void {
    Dimensions.get('window').fontScale = percentage / 100;
  }
  applyFontScale();
  Dimensions.addEventListener('change', applyFontScale);
}
