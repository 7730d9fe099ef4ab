import { useRouter, useSegments } from 'expo-router';

type TabPath = '/' | '/routes' | '/saved' | '/more';

/**
 * For a screen that appears both inside and above the tabs. The tab navigator ignores `dismissTo`, and
 * `navigate` from above it mounts a second tab navigator.
 */
export function useOpenTab(): (path: TabPath) => void {
  const router = useRouter();
  const isInsideTabs = useSegments()[0] === '(tabs)';
  return (path) => (isInsideTabs ? router.navigate(path) : router.dismissTo(path));
}
