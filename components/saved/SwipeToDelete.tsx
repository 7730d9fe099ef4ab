import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { spacing, useTheme } from '../../lib/theme';
import { AppText, Icon } from '../ui';

const ACTION_WIDTH = 96;

/** Hidden from screen readers, which delete through the rename sheet. */
function DeleteAction() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View aria-hidden style={[styles.action, { backgroundColor: colors.danger }]}>
      <Icon name="trash-outline" size={22} color="onStatus" />
      <AppText variant="captionStrong" color="onStatus" maxFontSizeMultiplier={1.5}>
        {t('saved.delete')}
      </AppText>
    </View>
  );
}

interface SwipeToDeleteProps {
  /** Resolves to false when the item was not deleted, and the row then closes again. */
  onDelete(): Promise<boolean>;
  style?: StyleProp<ViewStyle>;
  /** `isSwiping` lasts until the row has closed again, so that a release is not taken for a press. */
  children(isSwiping: boolean): ReactNode;
}

/** Deletes when the row is released with its action fully revealed. */
export function SwipeToDelete({ onDelete, style, children }: SwipeToDeleteProps) {
  const swipeableRef = useRef<SwipeableMethods>(null);
  const [isSwiping, setIsSwiping] = useState(false);
  return (
    <Swipeable
      ref={swipeableRef}
      containerStyle={style}
      rightThreshold={ACTION_WIDTH}
      overshootRight={false}
      renderRightActions={() => <DeleteAction />}
      onSwipeableOpenStartDrag={() => setIsSwiping(true)}
      onSwipeableClose={() => setIsSwiping(false)}
      onSwipeableWillOpen={async () => {
        if (!(await onDelete())) swipeableRef.current?.close();
      }}
    >
      {children(isSwiping)}
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  action: { width: ACTION_WIDTH, alignItems: 'center', justifyContent: 'center', gap: spacing.xs },
});
