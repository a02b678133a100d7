import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Column } from '../ui/Column';
import { IconButton } from '../ui/IconButton';
import { InputBox } from '../ui/InputBox';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';
import { FieldFrame } from './FieldFrame';
import { useTextInput } from './useTextInput';

type Props = { name: string; label: string; minimum?: number; onChange?: () => void };

const INPUT_WIDTH = 68;

/** A whole number, held as text, that can be stepped or typed. */
export function CountField({ name, label, minimum = 1, onChange }: Props): ReactElement {
  const { inputProps, frameProps } = useTextInput({ name, onChangeText: onChange });
  const { fontScale } = useWindowDimensions();
  const count = Number.parseInt(inputProps.value, 10) || 0;
  return (
    <FieldFrame {...frameProps}>
      <Row gap="xs">
        <Column isFlexible>
          <Text>{label}</Text>
        </Column>
        <IconButton
          icon={Minus}
          label={`${label}: one less`}
          isDisabled={count <= minimum}
          onPress={() => inputProps.onChangeText(String(count - 1))}
        />
        <View style={{ width: INPUT_WIDTH * fontScale }}>
          <InputBox
            {...inputProps}
            label={label}
            variant="bodyStrong"
            inputMode="numeric"
            returnKeyType="done"
            textAlign="center"
            selectTextOnFocus
          />
        </View>
        <IconButton
          icon={Plus}
          label={`${label}: one more`}
          onPress={() => inputProps.onChangeText(String(count + 1))}
        />
      </Row>
    </FieldFrame>
  );
}
