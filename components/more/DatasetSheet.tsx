import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useIslandDownload } from '../../lib/datasets';
import type { InstalledDataset } from '../../lib/datasets/datasetFiles';
import { useFormatters } from '../../lib/i18n/useFormatters';
import { usePlanForm } from '../../lib/plan-form/PlanFormProvider';
import { spacing, useIsTextCramped } from '../../lib/theme';
import { AlertText, AppText, BottomSheet, Button, Divider, SampleNotice, useShowToast } from '../ui';

function DetailRow({ name, value, note }: { name: string; value?: string; note?: string }) {
  const isTextCramped = useIsTextCramped();
  return (
    <View accessible style={!isTextCramped && styles.row}>
      <AppText variant="small" color="onSurfaceMuted" style={styles.name}>
        {name}
      </AppText>
      <View style={!isTextCramped && styles.value}>
        {value !== undefined && <AppText variant="smallMedium">{value}</AppText>}
        {note !== undefined && (
          <AppText variant="small" color="onSurfaceMuted">
            {note}
          </AppText>
        )}
      </View>
    </View>
  );
}

function DatasetDetails({ dataset }: { dataset: InstalledDataset }) {
  const { t } = useTranslation();
  const { formatByteSize, formatDate, formatValidityWindow } = useFormatters();
  const { source, checkedOn, validToSetBy } = dataset.provenance;
  const routeCount = t('common.routeCount', { count: dataset.routeCount });
  const stopCount = t('common.stopCount', { count: dataset.stopCount });
  return (
    <>
      <SampleNotice provenance={dataset} />
      <DetailRow name={t('more.details.operator')} value={dataset.operatorName} />
      <DetailRow
        name={t('more.details.validity')}
        value={formatValidityWindow(dataset)}
        note={validToSetBy === 'maintainer' ? t('more.details.validityByMaintainer') : undefined}
      />
      <DetailRow name={t('more.details.content')} value={`${routeCount} · ${stopCount}`} />
      <Divider />
      <DetailRow name={t('more.details.source')} note={source} />
      {checkedOn !== undefined && (
        <DetailRow name={t('more.details.checkedOn')} value={formatDate(checkedOn, 'full')} />
      )}
      <DetailRow name={t('more.details.version')} value={dataset.datasetVersion} />
      <DetailRow name={t('more.details.size')} value={formatByteSize(dataset.byteLength)} />
    </>
  );
}

interface DatasetSheetProps {
  islandName: string;
  dataset: InstalledDataset;
  onClose(): void;
}

/** An installed dataset's details. Its second step confirms the removal. */
export function DatasetSheet({ islandName, dataset, onClose }: DatasetSheetProps) {
  const { t } = useTranslation();
  const { removeIsland } = useIslandDownload();
  const { form, resetForm } = usePlanForm();
  const showToast = useShowToast();
  const [isConfirming, setIsConfirming] = useState(false);

  async function confirmRemoval() {
    onClose();
    try {
      await removeIsland(dataset.id);
      if ([form.origin, form.destination].some((location) => location?.ref.islandId === dataset.id))
        resetForm();
      showToast({ message: t('more.removal.done', { island: islandName }) });
    } catch {
      showToast({ message: t('more.removal.failed'), isError: true });
    }
  }

  return (
    <BottomSheet
      title={t(isConfirming ? 'more.removal.title' : 'more.details.title', { island: islandName })}
      onClose={onClose}
    >
      {isConfirming ? (
        <>
          <AlertText color="onSurfaceMuted">{t('more.removal.message')}</AlertText>
          <Button variant="danger" label={t('more.removal.confirm')} onPress={confirmRemoval} />
          <Button variant="inset" label={t('common.cancel')} onPress={() => setIsConfirming(false)} />
        </>
      ) : (
        <>
          <DatasetDetails dataset={dataset} />
          <Button
            variant="inset"
            icon="trash-outline"
            label={t('more.removal.action')}
            onPress={() => setIsConfirming(true)}
            style={styles.action}
          />
        </>
      )}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  name: { minWidth: 76 },
  value: { flex: 1 },
  action: { marginTop: spacing.xs },
});
