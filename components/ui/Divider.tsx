import { View } from 'react-native';

import { useTheme } from '../../lib/theme';

export function Divider({ horizontalInset = 0 }: { horizontalInset?: number }) {
  return (
    <View
      style={{ height: 1, marginHorizontal: horizontalInset, backgroundColor: useTheme().colors.border }}
    />
  );
}
