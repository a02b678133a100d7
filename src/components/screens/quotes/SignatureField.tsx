import { useState, type ReactElement } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { Path } from 'react-native-svg';
import type { Point } from '../../../utils/geometry/buildPanelOutline';
import type { AcceptanceDraft } from '../../../utils/quotes/acceptanceDraft';
import { formatSignaturePath, SIGNATURE_PAD } from '../../../utils/quotes/signature';
import { FieldFrame } from '../../forms/FieldFrame';
import { PAPER_COLORS } from '../../theme/colors';
import { RADIUS } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';
import { Button } from '../../ui/Button';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';

export function SignatureField(): ReactElement {
  const { colors } = useTheme();
  const { getValues } = useFormContext<AcceptanceDraft>();
  const { field, fieldState, formState } = useController<AcceptanceDraft, 'signatureStrokes'>({
    name: 'signatureStrokes',
  });
  const [padWidth, setPadWidth] = useState(SIGNATURE_PAD.width);

  function convertToPadPoint({ x, y }: Point): [number, number] {
    const scale = SIGNATURE_PAD.width / padWidth;
    return [Math.round(x * scale), Math.round(y * scale)];
  }

  // With no minimum distance, the pad takes the touch before the screen can scroll.
  const gesture = Gesture.Pan()
    .withTestId('signature')
    .runOnJS(true)
    .minDistance(0)
    .maxPointers(1)
    .onBegin((touch) =>
      field.onChange([...getValues('signatureStrokes'), [convertToPadPoint(touch)]]),
    )
    .onUpdate((touch) => {
      const strokes = getValues('signatureStrokes');
      field.onChange([
        ...strokes.slice(0, -1),
        [...(strokes.at(-1) ?? []), convertToPadPoint(touch)],
      ]);
    });

  return (
    <FieldFrame
      errorMessage={fieldState.error?.message}
      isFocused={fieldState.invalid && Object.keys(formState.errors).length === 1}
    >
      <Row isSpread>
        <Text variant="caption">Sign with your finger</Text>
        <Button
          label="Clear"
          accessibilityLabel="Clear signature"
          variant="text"
          isCompact
          onPress={() => field.onChange([])}
        />
      </Row>
      <GestureDetector gesture={gesture}>
        <View
          accessible
          role="img"
          aria-label={field.value.length > 0 ? 'Signature pad, signed' : 'Signature pad, empty'}
          collapsable={false}
          onLayout={({ nativeEvent }) => setPadWidth(nativeEvent.layout.width || padWidth)}
          style={[
            styles.pad,
            { borderColor: fieldState.invalid ? colors.error : colors.inputBorder },
          ]}
        >
          <Svg
            width="100%"
            height="100%"
            viewBox={`0 0 ${SIGNATURE_PAD.width} ${SIGNATURE_PAD.height}`}
          >
            <Path
              d={formatSignaturePath(field.value)}
              fill="none"
              stroke={PAPER_COLORS.ink}
              strokeWidth={SIGNATURE_PAD.strokeWidth}
              strokeLinecap="round"
              strokeLinejoin="round"
            />
          </Svg>
        </View>
      </GestureDetector>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  pad: {
    aspectRatio: SIGNATURE_PAD.width / SIGNATURE_PAD.height,
    overflow: 'hidden',
    borderWidth: 1,
    borderRadius: RADIUS.control,
    backgroundColor: PAPER_COLORS.paper,
  },
});
