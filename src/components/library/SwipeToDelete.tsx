import { useRecyclingState } from '@shopify/flash-list';
import { useLayoutEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { BaseText } from '@/components/ui/BaseText';
import { Icon } from '@/components/ui/Icon';
import { RADIUS, SPACING, useColors } from '@/theme';

const DELETE_DISTANCE = 110;

interface SwipeToDeleteProps {
  /** The list reuses a row for another item. The row closes when this value changes. */
  recyclingKey: string;
  onDelete(): void;
  /** The row disables its press while `isSwiping`, so that the release of a swipe does not open it. */
  children(isSwiping: boolean): ReactNode;
}

export function SwipeToDelete({ recyclingKey, onDelete, children }: SwipeToDeleteProps): ReactElement {
  const swipeable = useRef<SwipeableMethods>(null);
  const [isSwiping, setIsSwiping] = useRecyclingState(false, [recyclingKey]);
  useLayoutEffect(() => swipeable.current?.reset(), [recyclingKey]);
  return (
    <Swipeable
      ref={swipeable}
      rightThreshold={DELETE_DISTANCE}
      overshootRight={false}
      renderRightActions={renderDeleteAction}
      onSwipeableOpenStartDrag={() => setIsSwiping(true)}
      onSwipeableClose={() => setIsSwiping(false)}
      onSwipeableOpen={onDelete}
      containerStyle={styles.container}
    >
      {children(isSwiping)}
    </Swipeable>
  );
}

function renderDeleteAction(): ReactElement {
  return <DeleteAction />;
}

function DeleteAction(): ReactElement {
  const { t } = useTranslation();
  return (
    <View aria-hidden style={[styles.action, { backgroundColor: useColors().error }]}>
      <View style={styles.label}>
        <Icon name="trash-outline" size={22} color="surface" />
        <BaseText variant="captionStrong" color="surface">
          {t('delete')}
        </BaseText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { marginBottom: SPACING.md, overflow: 'visible' },
  action: { flex: 1, alignItems: 'flex-end', justifyContent: 'center', borderRadius: RADIUS.card },
  label: { alignItems: 'center', gap: 2, paddingHorizontal: SPACING.xxl },
});
