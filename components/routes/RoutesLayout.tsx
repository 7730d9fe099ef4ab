import { Stack } from 'expo-router';
import { useReducedMotion } from 'react-native-reanimated';

/** A stack inside the Routes tab, so that Route detail keeps the tab bar. */
export function RoutesLayout() {
  const isMotionReduced = useReducedMotion();
  return <Stack screenOptions={{ headerShown: false, animation: isMotionReduced ? 'fade' : 'default' }} />;
}
