import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';
import { SPACING, TOUCH_TARGET_SIZE } from '../../theme/metrics';
import type { ReorderItem } from './ReorderRow';

type Props = {
  items: ReorderItem[];
  shouldScrollToEnd: boolean;
  renderRow: (item: ReorderItem) => ReactElement;
  onReorder: (items: ReorderItem[]) => void;
};

export function ReorderPage({
  items,
  shouldScrollToEnd,
  renderRow,
  onReorder,
}: Props): ReactElement {
  const scrollViewRef = useAnimatedRef<Animated.ScrollView>();

  return (
    <Animated.ScrollView
      testID="reorder-list"
      ref={scrollViewRef}
      contentContainerStyle={styles.content}
      onContentSizeChange={() => {
        if (shouldScrollToEnd) scrollViewRef.current?.scrollToEnd({ animated: false });
      }}
    >
      <Sortable.Grid
        data={items}
        renderItem={({ item }) => renderRow(item)}
        rowGap={SPACING.sm}
        customHandle
        activeItemScale={1.02}
        dragActivationDelay={0}
        // Activation takes two frames, in which a fast drag exceeds the default offset of 5 dp.
        dragActivationFailOffset={TOUCH_TARGET_SIZE}
        overDrag="vertical"
        scrollableRef={scrollViewRef}
        onDragEnd={({ data }) => onReorder(data)}
      />
    </Animated.ScrollView>
  );
}

const styles = StyleSheet.create({ content: { padding: SPACING.lg } });
