import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import { useLayout, usePalette } from '../kit/theme';
import { Txt } from '../kit/Txt';

interface SwipeToDeleteProps {
  onSwipeStart(): void;
  onDelete(): void;
  children: ReactNode;
}

const SWIPE_DISTANCE = 110;

export function SwipeToDelete({ onSwipeStart, onDelete, children }: SwipeToDeleteProps): ReactNode {
  const { t } = useTranslation();
  const { ink, page } = usePalette();
  const { gutter } = useLayout();
  return (
    <Swipeable
      rightThreshold={SWIPE_DISTANCE}
      onSwipeableOpenStartDrag={onSwipeStart}
      onSwipeableWillOpen={onDelete}
      childrenContainerStyle={{ backgroundColor: page }}
      renderRightActions={() => (
        <View aria-hidden style={[styles.behind, { backgroundColor: ink, paddingRight: gutter }]}>
          <Txt color={page}>{t('places.edit.swipe')}</Txt>
        </View>
      )}
    >
      {children}
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  behind: { flex: 1, alignItems: 'flex-end', justifyContent: 'center' },
});
