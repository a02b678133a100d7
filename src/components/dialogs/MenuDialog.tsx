import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { SPACING } from '../theme/metrics';
import { useTheme } from '../theme/useTheme';
import { Button } from '../ui/Button';
import { Column } from '../ui/Column';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { Dialog } from './Dialog';

export type MenuItem = {
  label: string;
  onSelect: () => void;
  detail?: string;
  icon?: LucideIcon;
  /** Defined for the items of a single-choice menu. */
  isSelected?: boolean;
  isDestructive?: boolean;
};

type Props = { title: string; items: MenuItem[]; onClose: (item?: MenuItem) => void };

function MenuRow({ item, onPress }: { item: MenuItem; onPress: () => void }): ReactElement {
  const { colors } = useTheme();
  const { label, detail, icon: Icon, isSelected, isDestructive } = item;
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-label={label}
      aria-checked={isSelected}
      accessibilityHint={detail}
      onPress={onPress}
      style={{ paddingVertical: SPACING.sm }}
    >
      <Row gap="md">
        {Icon && <Icon size={22} color={isDestructive ? colors.error : colors.primary} />}
        <Column isFlexible>
          <Text color={isDestructive ? 'error' : 'text'}>{label}</Text>
          {detail ? <Text variant="caption">{detail}</Text> : null}
        </Column>
        {isSelected && <Check size={22} color={colors.primary} />}
      </Row>
    </Touchable>
  );
}

export function MenuDialog({ title, items, onClose }: Props): ReactElement {
  return (
    <Dialog
      title={title}
      onDismiss={onClose}
      footer={<Button label="Cancel" variant="outlined" onPress={onClose} />}
    >
      <View>
        {items.map((item, index) => (
          <MenuRow key={index} item={item} onPress={() => onClose(item)} />
        ))}
      </View>
    </Dialog>
  );
}
