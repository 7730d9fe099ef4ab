import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useIslandDownload, useIslands } from '../../lib/datasets';
import type { KnownPlaceResult } from '../../lib/search';
import { NetworkStatusBanner } from '../islands/NetworkStatusBanner';
import { IconCircle, ListRow, RowGroup, SectionLabel } from '../ui';
import { LOCATION_ICONS } from './locationIcons';

/** Search matches on islands that are not downloaded. After a download they become ordinary results. */
export function DownloadOffers({ places }: { places: readonly KnownPlaceResult[] }) {
  const { t } = useTranslation();
  const { islands } = useIslands();
  const { downloadIsland } = useIslandDownload();
  const [requestedIslandId, setRequestedIslandId] = useState<string | null>(null);
  const requestedIsland = islands.find((island) => island.id === requestedIslandId);

  function startDownload(islandId: string) {
    setRequestedIslandId(islandId);
    void downloadIsland(islandId);
  }

  function renderRow({ name, kind, islandId, islandName }: KnownPlaceResult) {
    const { isUnpublished, progress } = islands.find((island) => island.id === islandId)!;
    const rowProps = { icon: LOCATION_ICONS[kind], iconTone: 'neutral', title: name } as const;
    const key = `${islandId}:${kind}:${name}`;
    if (progress !== null) {
      const percent = Math.round(progress * 100);
      return (
        <ListRow
          key={key}
          {...rowProps}
          subtitle={`${islandName} · ${t('islands.downloading', { percent })}`}
        />
      );
    }
    if (isUnpublished) {
      return <ListRow key={key} {...rowProps} subtitle={`${islandName} · ${t('islands.notAvailable')}`} />;
    }
    return (
      <ListRow
        key={key}
        {...rowProps}
        subtitle={t('islands.download', { island: islandName })}
        trailing={<IconCircle name="arrow-down" size={32} />}
        onPress={() => startDownload(islandId)}
      />
    );
  }

  return (
    <>
      <SectionLabel>{t('plan.search.elsewhere')}</SectionLabel>
      {requestedIsland?.downloadState === 'failed' && requestedIsland.error && (
        <NetworkStatusBanner
          error={requestedIsland.error}
          onRetry={() => startDownload(requestedIsland.id)}
        />
      )}
      <RowGroup>{places.map(renderRow)}</RowGroup>
    </>
  );
}
