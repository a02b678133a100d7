import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Delete from 'lucide-react-native/icons/delete';
import type { ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useBackButtonPress } from '../../state/hooks/useBackButtonPress';
import { useLocale } from '../../state/hooks/useServices';
import { BACKSPACE_KEY } from '../../utils/units/applyLengthKey';
import { FRACTION_GLYPHS } from '../../utils/units/fractionGlyphs';
import { CENTERED_COLUMN, SPACING, TOUCH_TARGET_SIZE } from '../theme/metrics';
import { useTheme } from '../theme/useTheme';
import { Column } from '../ui/Column';
import { Row } from '../ui/Row';
import { KeypadKey } from './KeypadKey';
import { useKeypad } from './KeypadProvider';

const DIGIT_ROWS = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
];

/** Renders nothing until a length box is focused. */
export function LengthKeypad(): ReactElement | null {
  const { target, setTarget } = useKeypad();
  const { colors } = useTheme();
  const { decimalSeparator } = useLocale();
  useBackButtonPress(hideKeypad, target !== null);
  if (!target) return null;
  const { box, unitSystem, handlersRef } = target;

  function typeKey(key: string): void {
    handlersRef.current?.typeKey(box, key);
  }

  function renderKey(key: string): ReactElement {
    const color = FRACTION_GLYPHS.includes(key) ? 'primary' : 'text';
    return <KeypadKey key={key} label={key} color={color} onPress={() => typeKey(key)} />;
  }

  function hideKeypad(): void {
    Keyboard.dismiss();
    setTarget(null);
  }

  return (
    <View role="group" aria-label="Length keypad" style={{ backgroundColor: colors.track }}>
      <Column style={styles.keypad}>
        {unitSystem === 'imperial' && <Row gap="xs">{FRACTION_GLYPHS.map(renderKey)}</Row>}
        <Row gap="xs" style={styles.keys}>
          <Column style={styles.digits}>
            {DIGIT_ROWS.map((digits) => (
              <Row key={digits[0]} gap="xs">
                {digits.map(renderKey)}
              </Row>
            ))}
            <Row gap="xs">
              {[decimalSeparator, '0'].map(renderKey)}
              <KeypadKey label="Hide keypad" icon={ChevronDown} onPress={hideKeypad} />
            </Row>
          </Column>
          <Column isFlexible>
            <View style={styles.backspace}>
              <KeypadKey label="Backspace" icon={Delete} onPress={() => typeKey(BACKSPACE_KEY)} />
            </View>
            <KeypadKey
              label="Next"
              color="primary"
              variant="bodyStrong"
              onPress={() => handlersRef.current?.focusNext(box)}
            />
          </Column>
        </Row>
      </Column>
    </View>
  );
}

const styles = StyleSheet.create({
  keypad: { ...CENTERED_COLUMN, padding: SPACING.xs },
  keys: { alignItems: 'stretch' },
  digits: { flex: 3 },
  backspace: { height: TOUCH_TARGET_SIZE },
});
