import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAzoresToday } from '../../lib/clock/useAzoresNow';
import { getDatasetErrorMessage, useIslandDownload, useIslands, type IslandView } from '../../lib/datasets';
import { ListRow, RowGroup, SectionLabel, useShowToast } from '../ui';
import { DatasetRow } from './DatasetRow';
import { DatasetSheet } from './DatasetSheet';
import { UpdateCheckRow } from './UpdateCheckRow';

function isOnDevice({ installed, isDamaged }: IslandView): boolean {
  return installed !== null || isDamaged;
}

function useDownloadWithToast() {
  const { t } = useTranslation();
  const { downloadIsland } = useIslandDownload();
  const showToast = useShowToast();
  return async ({ id, name }: IslandView) => {
    const error = await downloadIsland(id);
    if (error) showToast({ message: getDatasetErrorMessage(error, t), isError: true });
    else showToast({ message: t('more.data.downloaded', { island: name }) });
  };
}

export function InstalledDatasetsSection() {
  const { t } = useTranslation();
  const today = useAzoresToday();
  const islands = useIslands().islands.filter(isOnDevice);
  const startDownload = useDownloadWithToast();
  const [selectedIslandId, setSelectedIslandId] = useState<string | null>(null);
  const selectedIsland = islands.find(({ id }) => id === selectedIslandId);
  return (
    <>
      <SectionLabel>{t('more.data.heading')}</SectionLabel>
      <RowGroup>
        {islands.length === 0 && (
          <ListRow icon="cloud-download-outline" iconTone="neutral" title={t('more.data.empty')} />
        )}
        {islands.map((island) => (
          <DatasetRow
            key={island.id}
            island={island}
            today={today}
            onPress={() => (island.installed ? setSelectedIslandId(island.id) : startDownload(island))}
          />
        ))}
        <UpdateCheckRow today={today} />
      </RowGroup>
      {selectedIsland?.installed && (
        <DatasetSheet
          islandName={selectedIsland.name}
          dataset={selectedIsland.installed}
          onClose={() => setSelectedIslandId(null)}
        />
      )}
    </>
  );
}

export function AvailableDatasetsSection() {
  const { t } = useTranslation();
  const today = useAzoresToday();
  const islands = useIslands().islands.filter((island) => island.covered && !isOnDevice(island));
  const startDownload = useDownloadWithToast();
  if (islands.length === 0) return null;
  return (
    <>
      <SectionLabel>{t('more.data.otherIslands')}</SectionLabel>
      <RowGroup>
        {islands.map((island) => (
          <DatasetRow key={island.id} island={island} today={today} onPress={() => startDownload(island)} />
        ))}
      </RowGroup>
    </>
  );
}
