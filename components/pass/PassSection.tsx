import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useSettings } from '../../lib/settings/useSettings';
import { spacing, useTheme } from '../../lib/theme';
import { ListRow, RowGroup, SectionLabel } from '../ui';
import { UnlockCard } from './UnlockCard';
import { usePassActions } from './usePassActions';

function OwnedPassRows() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { pendingAction, runAction } = usePassActions();
  const isRestoring = pendingAction !== null;
  return (
    <>
      <SectionLabel>{t('pass.name')}</SectionLabel>
      <RowGroup>
        <ListRow
          icon="heart"
          iconTone="success"
          title={t('pass.ownedTitle')}
          subtitle={t('pass.ownedNote')}
        />
        <ListRow
          icon="refresh"
          title={t('pass.restore')}
          disabled={isRestoring}
          aria-busy={isRestoring}
          trailing={isRestoring ? <ActivityIndicator color={colors.primary} aria-hidden /> : null}
          onPress={() => runAction('restore')}
        />
      </RowGroup>
    </>
  );
}

export function PassSection() {
  const { passOwned, activeIslandId } = useSettings();
  if (passOwned) return <OwnedPassRows />;
  return (
    <View style={styles.offer}>
      <UnlockCard islandId={activeIslandId} />
    </View>
  );
}

const styles = StyleSheet.create({
  offer: { marginTop: spacing.md },
});
