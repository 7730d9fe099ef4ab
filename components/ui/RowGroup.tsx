import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, spacing, useTheme } from '../../lib/theme';
import { Card } from './Card';
import { Divider } from './Divider';

/** A card of rows with dividers between them. */
export function RowGroup({ children }: { children: ReactNode }) {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Card style={styles.group}>
      {rows.map((row, rowIndex) => (
        <Fragment key={row.key}>
          {rowIndex > 0 && <Divider horizontalInset={spacing.lg} />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

interface RowGroupItemProps {
  index: number;
  rowCount: number;
  children: ReactNode;
}

/** One row of a virtualised list that looks like a `RowGroup`. */
export function RowGroupItem({ index, rowCount, children }: RowGroupItemProps) {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.item,
        { backgroundColor: colors.surface },
        index === 0 && styles.firstItem,
        index === rowCount - 1 && styles.lastItem,
      ]}
    >
      {index > 0 && <Divider horizontalInset={spacing.lg} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { padding: 0 },
  item: { overflow: 'hidden', borderCurve: 'continuous' },
  firstItem: { borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  lastItem: { borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card },
});
