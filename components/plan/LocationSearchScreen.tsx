import { useRouter } from 'expo-router';
import { useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { createDayTripsLink } from '../../lib/navigation/links';
import type { SearchTarget } from '../../lib/navigation/linkSchemas';
import { usePlanForm, type NamedLocation } from '../../lib/plan-form/PlanFormProvider';
import { MAX_SEARCH_TEXT_LENGTH, type KnownPlaceResult } from '../../lib/search';
import { spacing, useTheme } from '../../lib/theme';
import {
  AppText,
  EmptyState,
  IconButton,
  KeyboardFrame,
  ListSkeleton,
  Notice,
  ScreenScrollView,
  SearchField,
  SectionLabel,
  ToastProvider,
  useGoBack,
} from '../ui';
import { DownloadOffers } from './DownloadOffers';
import { LocationOptionList } from './LocationOptionList';
import { useLocationOptions } from './useLocationOptions';

const MAX_OPTION_COUNT = 20;
const MAX_DOWNLOAD_OFFER_COUNT = 3;

function NotCoveredNotice({ place: { name, islandName } }: { place: KnownPlaceResult }) {
  const { t } = useTranslation();
  const message =
    name === islandName
      ? t('plan.search.islandNotCovered', { island: islandName })
      : t('plan.search.notCovered', { name, island: islandName });
  return <Notice icon="information-circle-outline" tone="neutral" message={message} />;
}

function SearchResults({ text, onSelect }: { text: string; onSelect(location: NamedLocation): void }) {
  const { t } = useTranslation();
  const { options, knownPlaces, isLoading } = useLocationOptions(text, MAX_OPTION_COUNT);
  const offers = knownPlaces
    .filter((place) => place.availability === 'notDownloaded')
    .slice(0, MAX_DOWNLOAD_OFFER_COUNT);
  const uncoveredPlace = knownPlaces.find(
    (place) => place.availability === 'notCovered' && (options.length === 0 || place.alias === null),
  );
  if (isLoading && options.length === 0) return <ListSkeleton />;
  return (
    <>
      {options.length > 0 && (
        <>
          <SectionLabel>{text.trim() === '' ? t('plan.suggestions') : t('plan.search.results')}</SectionLabel>
          <LocationOptionList options={options} onSelect={onSelect} />
        </>
      )}
      {offers.length > 0 && <DownloadOffers places={offers} />}
      {options.length === 0 && offers.length === 0 && (
        <EmptyState
          icon="search"
          title={t('plan.search.noMatch')}
          message={uncoveredPlace ? undefined : t('plan.search.noMatchHint')}
        />
      )}
      {uncoveredPlace && <NotCoveredNotice place={uncoveredPlace} />}
    </>
  );
}

export function LocationSearchScreen({ target }: { target: SearchTarget }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const router = useRouter();
  const goBack = useGoBack();
  const { updateForm } = usePlanForm();
  const [text, setText] = useState('');
  // Typing never waits for the list to render.
  const deferredText = useDeferredValue(text);

  function selectLocation(location: NamedLocation) {
    if (target.field === 'dayTripOrigin') {
      router.dismissTo(createDayTripsLink(location.ref, target.date));
    } else {
      updateForm({ [target.field]: location });
      goBack();
    }
  }

  return (
    // SafeAreaView measures its own position, so it adds no top inset inside an iOS modal sheet.
    <SafeAreaView edges={['top']} style={[styles.fill, { backgroundColor: colors.background }]}>
      <View style={styles.header}>
        <View style={styles.titleRow}>
          <AppText role="heading" variant="title" style={styles.fill}>
            {t(`plan.search.title.${target.field}`)}
          </AppText>
          <IconButton icon="close" label={t('common.close')} onPress={goBack} />
        </View>
        <SearchField
          autoFocus
          label={t('plan.search.label')}
          placeholder={t('plan.search.placeholder')}
          maxLength={MAX_SEARCH_TEXT_LENGTH}
          value={text}
          onChangeText={setText}
        />
      </View>
      {/* The app's own toasts are drawn behind an iOS modal. */}
      <ToastProvider>
        <KeyboardFrame>
          <ScreenScrollView automaticallyAdjustKeyboardInsets keyboardDismissMode="on-drag">
            <SearchResults text={deferredText} onSelect={selectLocation} />
          </ScreenScrollView>
        </KeyboardFrame>
      </ToastProvider>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: {
    gap: spacing.md,
    paddingHorizontal: spacing.screenMargin,
    paddingTop: spacing.lg,
    paddingBottom: spacing.xs,
  },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});
