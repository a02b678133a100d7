import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import type { Alignment } from '../../../utils/model/panel';
import type { PanelDraft } from '../../../utils/panels/panelDraft';
import { FieldFrame } from '../../forms/FieldFrame';
import { RADIUS } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';
import { listChoices } from '../../ui/choices';
import { Row } from '../../ui/Row';
import { Touchable } from '../../ui/Touchable';
import { ShapeDiagram } from './ShapeDiagram';

const UPRIGHT_LABELS: Record<Alignment, string> = {
  left: 'Left',
  center: 'Center',
  right: 'Right',
};
const ROTATED_LABELS: Record<Alignment, string> = {
  left: 'Level bottom',
  center: 'Center',
  right: 'Level top',
};

type Props = { shape: 'tri' | 'trap'; isRotated: boolean };

export function AlignmentField({ shape, isRotated }: Props): ReactElement {
  const { colors } = useTheme();
  const { field } = useController<PanelDraft, 'alignment'>({ name: 'alignment' });
  const label = shape === 'tri' ? 'Where the point sits' : 'How the sides line up';
  const choices = listChoices(shape === 'trap' && isRotated ? ROTATED_LABELS : UPRIGHT_LABELS);
  return (
    <FieldFrame label={label}>
      <Row role="radiogroup" aria-label={label}>
        {choices.map((choice) => {
          const isSelected = choice.value === field.value;
          return (
            <Touchable
              key={choice.value}
              role="radio"
              aria-label={choice.label}
              aria-checked={isSelected}
              // Only a triangle may be left without an alignment.
              onPress={() => field.onChange(isSelected && shape === 'tri' ? null : choice.value)}
              style={[styles.choice, { borderColor: isSelected ? colors.primary : colors.track }]}
            >
              <ShapeDiagram geometry={{ shape, isRotated, alignment: choice.value }} size={40} />
            </Touchable>
          );
        })}
      </Row>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  choice: { flex: 1, alignItems: 'center', borderWidth: 3, borderRadius: RADIUS.control },
});
