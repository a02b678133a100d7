import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import GripVertical from 'lucide-react-native/icons/grip-vertical';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';
import { RADIUS, SPACING, TOUCH_TARGET_SIZE } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';
import { Column } from '../../ui/Column';
import { IconButton } from '../../ui/IconButton';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';

export type ReorderItem = { id: string; name: string; detail?: string };

type Props = { items: ReorderItem[]; onReorder: (items: ReorderItem[]) => void };

/** Rows move by dragging the handle or with the arrow buttons. */
export function ReorderList({ items, onReorder }: Props): ReactElement {
  const { colors } = useTheme();
  const scrollViewRef = useAnimatedRef<Animated.ScrollView>();

  function renderRow({ item, index }: { item: ReorderItem; index: number }): ReactElement {
    function moveItem(offset: number): void {
      onReorder(items.toSpliced(index, 1).toSpliced(index + offset, 0, item));
    }
    return (
      <Row
        gap="xs"
        style={[styles.row, { backgroundColor: colors.surface, borderColor: colors.border }]}
      >
        <Sortable.Handle>
          <View testID={`drag-handle-${index}`} style={styles.handle}>
            <GripVertical size={22} color={colors.textSecondary} />
          </View>
        </Sortable.Handle>
        <Column isFlexible>
          <Text variant="bodyStrong">{item.name}</Text>
          {item.detail !== undefined && <Text variant="caption">{item.detail}</Text>}
        </Column>
        <IconButton
          icon={ChevronUp}
          label={`Move ${item.name} up`}
          isDisabled={index === 0}
          onPress={() => moveItem(-1)}
        />
        <IconButton
          icon={ChevronDown}
          label={`Move ${item.name} down`}
          isDisabled={index === items.length - 1}
          onPress={() => moveItem(1)}
        />
      </Row>
    );
  }

  return (
    <Animated.ScrollView
      testID="reorder-list"
      ref={scrollViewRef}
      contentContainerStyle={styles.content}
    >
      <Sortable.Grid
        data={items}
        renderItem={renderRow}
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

const styles = StyleSheet.create({
  content: { padding: SPACING.lg },
  row: { paddingVertical: SPACING.xs, borderWidth: 1, borderRadius: RADIUS.card },
  handle: {
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
