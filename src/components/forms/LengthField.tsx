import type { ReactElement } from 'react';
import { LENGTH_BOX_LABELS } from '../../utils/format/labels';
import { Column } from '../ui/Column';
import { InputBox } from '../ui/InputBox';
import { Row } from '../ui/Row';
import { FieldFrame } from './FieldFrame';
import { type LengthBox, type LengthBoxOptions, useLengthBoxes } from './useLengthBoxes';

type Props = LengthBoxOptions & {
  label: string;
  hint?: string;
  /** Shows one box, for lengths that are stated in inches or centimeters. */
  isMinorUnitOnly?: boolean;
};

export function LengthField({ label, hint, isMinorUnitOnly, ...options }: Props): ReactElement {
  const { value, errorMessage, activeBox, inputRefs, setBoxText, ...handlers } =
    useLengthBoxes(options);
  const boxes: LengthBox[] = isMinorUnitOnly
    ? ['minorUnitText']
    : ['majorUnitText', 'minorUnitText'];
  const boxLabels = LENGTH_BOX_LABELS[options.unitSystem];
  return (
    <FieldFrame
      label={label}
      hint={hint}
      errorMessage={errorMessage}
      isFocused={activeBox !== null}
    >
      <Row>
        {boxes.map((box) => (
          <Column key={box} isFlexible>
            <InputBox
              ref={inputRefs[box]}
              label={`${label}, ${boxLabels[box].name}`}
              suffix={boxLabels[box].symbol}
              value={value[box]}
              variant="numeral"
              textAlign="right"
              isActive={activeBox === box}
              isInvalid={errorMessage !== undefined}
              showSoftInputOnFocus={false}
              autoCorrect={false}
              selectTextOnFocus
              submitBehavior="submit"
              onSubmitEditing={() => handlers.focusNext(box)}
              onFocus={() => handlers.handleFocus(box)}
              onBlur={() => handlers.handleBlur(box)}
              onChangeText={(text) => setBoxText(box, text)}
            />
          </Column>
        ))}
      </Row>
    </FieldFrame>
  );
}
