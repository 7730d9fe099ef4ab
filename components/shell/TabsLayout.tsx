import { Redirect } from 'expo-router';
import { Tabs, type BottomTabBarProps } from 'expo-router/js-tabs';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useSettings } from '../../lib/settings/useSettings';
import { spacing, useTheme } from '../../lib/theme';
import { AppText, Icon, Touchable } from '../ui';

const TABS = [
  { routeName: 'index', labelKey: 'plan', icon: 'navigate' },
  { routeName: 'routes', labelKey: 'routes', icon: 'bus' },
  { routeName: 'saved', labelKey: 'saved', icon: 'star' },
  { routeName: 'more', labelKey: 'more', icon: 'ellipsis-horizontal-circle' },
] as const;

function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View
      role="tablist"
      style={[
        styles.bar,
        {
          backgroundColor: colors.surface,
          borderColor: colors.border,
          paddingBottom: Math.max(insets.bottom, spacing.xs),
        },
      ]}
    >
      {state.routes.map((route, routeIndex) => {
        const { labelKey, icon } = TABS.find((tab) => tab.routeName === route.name)!;
        const isSelected = routeIndex === state.index;
        const color = isSelected ? 'primary' : 'onSurfaceMuted';
        const label = t(`common.tabs.${labelKey}`);

        function selectTab() {
          // A nested stack listens for `tabPress` to return to its first screen.
          const event = navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
          if (!isSelected && !event.defaultPrevented) navigation.navigate(route.name, route.params);
        }

        return (
          <Touchable
            key={route.key}
            role="tab"
            label={label}
            aria-selected={isSelected}
            onPress={selectTab}
            style={styles.tab}
          >
            <Icon name={isSelected ? icon : `${icon}-outline`} size={24} color={color} />
            <AppText variant="tabLabel" color={color}>
              {label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

export function TabsLayout() {
  const { activeIslandId } = useSettings();
  if (activeIslandId === null) return <Redirect href="/islands" />;
  return (
    <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      {TABS.map(({ routeName }) => (
        <Tabs.Screen key={routeName} name={routeName} />
      ))}
    </Tabs>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderTopWidth: 1 },
  tab: { flex: 1, alignItems: 'center', gap: 3, paddingTop: spacing.sm, paddingBottom: spacing.xs },
});
