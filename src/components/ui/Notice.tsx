import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { TONES } from '../theme/colors';
import { RADIUS, SPACING, TOUCH_TARGET_SIZE } from '../theme/metrics';
import { useTheme } from '../theme/useTheme';
import { Row } from './Row';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useAnnouncement } from './useAnnouncement';

const ICONS = { primary: Info, success: CircleCheck, warning: TriangleAlert, error: CircleAlert };

type Props = {
  tone: keyof typeof ICONS;
  message: string;
  action?: { label: string; onPress: () => void };
  onDismiss?: () => void;
};

export function Notice({ tone, message, action, onDismiss }: Props): ReactElement {
  const { colors } = useTheme();
  const { foreground, background } = TONES[tone];
  const Icon = ICONS[tone];
  const isAnnounced = tone === 'error' || tone === 'success';
  useAnnouncement(isAnnounced ? message : undefined);
  return (
    <Row style={[styles.notice, { backgroundColor: colors[background] }]}>
      <Icon size={20} color={colors[foreground]} />
      <Text
        role={isAnnounced ? 'alert' : undefined}
        variant="caption"
        color={foreground}
        style={styles.message}
      >
        {message}
      </Text>
      {action && (
        <Touchable aria-label={action.label} onPress={action.onPress} style={styles.action}>
          <Text variant="captionStrong" color={foreground}>
            {action.label}
          </Text>
        </Touchable>
      )}
      {onDismiss && (
        <Touchable aria-label="Dismiss" onPress={onDismiss} style={[styles.action, styles.dismiss]}>
          <X size={20} color={colors[foreground]} />
        </Touchable>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: SPACING.md, borderRadius: RADIUS.control },
  message: { flex: 1, paddingVertical: SPACING.md },
  action: { minWidth: TOUCH_TARGET_SIZE, maxWidth: '40%', alignItems: 'center' },
  dismiss: { marginLeft: -SPACING.sm, marginRight: -SPACING.md },
});
