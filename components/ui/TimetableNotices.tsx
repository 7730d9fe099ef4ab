import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../lib/i18n/useFormatters';
import { useOpenTab } from '../../lib/navigation/useOpenTab';
import {
  getValidityStatus,
  isWithinValidity,
  type ServiceDate,
  type ValidityWindow,
} from '../../lib/timetable/calendar';
import type { Island, Provenance } from '../../lib/timetable/datasetSchema';
import { AppText } from './AppText';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Notice } from './Notice';

/** Belongs on every screen that shows times. Renders nothing for a real timetable. */
export function SampleNotice({ provenance }: { provenance: Pick<Provenance, 'isSample'> }) {
  const { t } = useTranslation();
  return provenance.isSample ? <Notice icon="flask-outline" message={t('common.sampleNotice')} /> : null;
}

/** Warns that the timetable ends soon, has ended or has not started on `today`. Renders nothing otherwise. */
export function ValidityNotice({ validity, today }: { validity: ValidityWindow; today: ServiceDate }) {
  const { t } = useTranslation();
  const { formatDate, formatValidityMessage } = useFormatters();
  if (!isWithinValidity(today, validity)) {
    return <Notice icon="calendar-outline" message={formatValidityMessage(today, validity)} />;
  }
  if (getValidityStatus(today, validity) !== 'endingSoon') return null;
  return (
    <Notice
      icon="hourglass-outline"
      message={t('common.validity.endingSoon', { date: formatDate(validity.validTo, 'full') })}
    />
  );
}

interface OutsideValidityStateProps {
  island: Island;
  date: ServiceDate;
  children?: ReactNode;
}

/** Replaces the times when `date` is outside the validity window. `children` are its buttons. */
export function OutsideValidityState({ island, date, children }: OutsideValidityStateProps) {
  const { t } = useTranslation();
  const { formatValidityMessage } = useFormatters();
  return (
    <EmptyState
      icon="calendar"
      islandId={island.id}
      title={t('common.validity.title')}
      message={formatValidityMessage(date, island)}
    >
      {children}
    </EmptyState>
  );
}

/** Marks the times of a date before `today`, which look like current ones. Renders nothing otherwise. */
export function PastDateNotice({
  date,
  today,
  onShowToday,
}: {
  date: ServiceDate;
  today: ServiceDate;
  onShowToday(): void;
}) {
  const { t } = useTranslation();
  if (date >= today) return null;
  return (
    <Notice
      icon="time-outline"
      message={t('common.pastDate')}
      action={{ label: t('common.showToday'), onPress: onShowToday }}
    />
  );
}

/** Opens the More tab, which checks for a newer timetable. */
export function UpdatesLinkButton() {
  const { t } = useTranslation();
  const openTab = useOpenTab();
  return (
    <Button
      variant="secondary"
      icon="refresh"
      label={t('more.updates.action')}
      onPress={() => openTab('/more')}
    />
  );
}

export function Footnote({ children }: { children: string }) {
  return (
    <AppText variant="caption" color="onSurfaceMuted" isCentered>
      {children}
    </AppText>
  );
}
