import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { useDeferredValue, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../theme/metrics';

const DRAW_DISTANCE = 250;

function ItemGap(): ReactElement {
  return <View style={styles.gap} />;
}

/** A screen-filling list that mounts only its visible rows. */
export function VirtualList<Item>(props: FlashListProps<Item>): ReactElement {
  // The first frame has only the visible rows.
  const drawDistance = useDeferredValue(DRAW_DISTANCE, 0);
  return (
    <FlashList
      drawDistance={drawDistance}
      contentContainerStyle={styles.content}
      ItemSeparatorComponent={ItemGap}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      // Otherwise a row that moves to the top after a save appears above the viewport.
      maintainVisibleContentPosition={{ disabled: true }}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  gap: { height: SPACING.md },
});
