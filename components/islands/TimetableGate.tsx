import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useIslandDownload, useIslands, useTimetable } from '../../lib/datasets';
import { findIsland } from '../../lib/islands';
import type { Timetable } from '../../lib/timetable/timetable';
import {
  Button,
  EmptyState,
  ListSkeleton,
  NotFoundScreen,
  ProgressBar,
  Screen,
  ScreenScrollView,
} from '../ui';
import { NetworkStatusBanner } from './NetworkStatusBanner';

function DownloadPrompt({ islandId, status }: { islandId: string; status: 'missing' | 'damaged' }) {
  const { t } = useTranslation();
  const router = useRouter();
  const { downloadIsland } = useIslandDownload();
  const { name, progress, error } = useIslands().islands.find((island) => island.id === islandId)!;
  const startDownload = () => void downloadIsland(islandId);
  return (
    <EmptyState
      icon={status === 'damaged' ? 'warning' : 'cloud-download'}
      islandId={islandId}
      title={t(`islands.${status}.title`, { island: name })}
      message={t(`islands.${status}.message`)}
    >
      {progress !== null && (
        <ProgressBar fraction={progress} label={t('islands.downloadProgress', { island: name })} />
      )}
      {error && progress === null ? (
        <NetworkStatusBanner error={error} onRetry={startDownload} />
      ) : (
        <Button
          label={t('islands.download', { island: name })}
          isBusy={progress !== null}
          onPress={startDownload}
        />
      )}
      <Button variant="secondary" label={t('islands.choose')} onPress={() => router.push('/islands')} />
    </EmptyState>
  );
}

interface TimetableGateProps {
  islandId: string;
  /** A tab's first screen has no back button. */
  isTab?: boolean;
  children(timetable: Timetable): ReactNode;
}

/** Renders `children` once the island's timetable is loaded, and a whole screen for every other state. */
export function TimetableGate({ islandId, isTab, children }: TimetableGateProps) {
  const state = useTimetable(islandId);
  if (state.status === 'ready') return children(state.timetable);
  if (!findIsland(islandId)?.covered) return <NotFoundScreen />;
  return (
    <Screen hasBackButton={!isTab}>
      <ScreenScrollView>
        {state.status === 'loading' ? (
          <ListSkeleton />
        ) : (
          <DownloadPrompt islandId={islandId} status={state.status} />
        )}
      </ScreenScrollView>
    </Screen>
  );
}
