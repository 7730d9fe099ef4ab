import { StyleSheet } from 'react-native';

import { spacing } from '../../lib/theme';
import { AppText } from './AppText';

export function SectionLabel({ children }: { children: string }) {
  return (
    <AppText role="heading" variant="overline" color="onSurfaceMuted" style={styles.label}>
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({
  label: { marginTop: spacing.md, marginHorizontal: spacing.xs },
});
