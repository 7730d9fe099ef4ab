import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatters } from '../../lib/i18n/useFormatters';
import { spacing } from '../../lib/theme';
import { isWithinValidity } from '../../lib/timetable/calendar';
import type { Island, Stop } from '../../lib/timetable/datasetSchema';
import type { RouteSummary } from '../../lib/timetable/routeSummaries';
import {
  Button,
  Card,
  EmptyState,
  OutsideValidityState,
  SectionLabel,
  UpdatesLinkButton,
  useScreenContentStyle,
} from '../ui';
import { RouteStops } from './RouteStops';
import type { RouteTimetable } from './useRouteTimetable';
import { useServiceDayFormatters } from './useServiceDayFormatters';

interface RouteWithoutTimesProps {
  island: Island;
  summary: RouteSummary;
  state: RouteTimetable;
  onSelectStop(stop: Stop): void;
}

function ValidityAction({ island, state }: Pick<RouteWithoutTimesProps, 'island' | 'state'>) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  if (isWithinValidity(state.today, island)) {
    return <Button label={t('common.showToday')} onPress={() => state.selectDate(null)} />;
  }
  if (state.today > island.validTo) {
    return <UpdatesLinkButton />;
  }
  return (
    <Button
      label={t('routes.showFromDate', { date: formatDate(island.validFrom, 'dayMonth') })}
      onPress={() => state.selectDate(island.validFrom)}
    />
  );
}

/** Says why there is no grid, and still lists the stops. */
export function RouteWithoutTimes({ island, summary, state, onSelectStop }: RouteWithoutTimesProps) {
  const { t } = useTranslation();
  const { formatWeekdays } = useServiceDayFormatters();
  return (
    <View style={[useScreenContentStyle(), styles.content]}>
      {state.grid ? (
        <EmptyState
          icon="moon"
          title={t('routes.noService')}
          message={t('routes.runsOn', { days: formatWeekdays(summary.weekdays) })}
        />
      ) : (
        <OutsideValidityState island={island} date={state.date}>
          <ValidityAction island={island} state={state} />
        </OutsideValidityState>
      )}
      <SectionLabel>{t('routes.stops')}</SectionLabel>
      <Card style={styles.stops}>
        <RouteStops route={summary.route} stops={state.stops} onSelectStop={onSelectStop} />
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md },
  stops: { paddingHorizontal: 0, paddingVertical: spacing.sm },
});
