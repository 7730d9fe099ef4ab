import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import { AppText, type AppTextProps } from './AppText';

/** Text that a screen reader speaks when it appears or changes. On phones the `alert` role alone is silent. */
export function AlertText({ children, ...textProps }: AppTextProps & { children: string }) {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(children);
  }, [children]);
  return (
    <AppText role="alert" {...textProps}>
      {children}
    </AppText>
  );
}
