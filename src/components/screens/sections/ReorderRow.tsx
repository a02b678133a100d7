import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import GripVertical from 'lucide-react-native/icons/grip-vertical';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Sortable from 'react-native-sortables';
import { RADIUS, SPACING, TOUCH_TARGET_SIZE } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';
import { Column } from '../../ui/Column';
import { IconButton } from '../../ui/IconButton';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';

export type ReorderItem = { id: string; name: string; detail?: string };

type Props = {
  item: ReorderItem;
  index: number;
  itemCount: number;
  onMove: (targetIndex: number) => void;
};

export function ReorderRow({ item, index, itemCount, onMove }: Props): ReactElement {
  const { colors } = useTheme();

  return (
    <Row
      gap="xs"
      style={[styles.row, { backgroundColor: colors.surface, borderColor: colors.border }]}
    >
      <Sortable.Handle>
        <View testID="drag-handle" style={styles.handle}>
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
        onPress={() => onMove(index - 1)}
      />
      <IconButton
        icon={ChevronDown}
        label={`Move ${item.name} down`}
        isDisabled={index === itemCount - 1}
        onPress={() => onMove(index + 1)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: SPACING.xs, borderWidth: 1, borderRadius: RADIUS.card },
  handle: {
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
