import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  PANEL_COLORS,
  PANEL_STATE_LABELS,
  PANEL_STATES,
} from '../../../utils/panelMap/panelColors';
import { SPACING } from '../../theme/metrics';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';

export function SceneLegend(): ReactElement {
  return (
    <Row canWrap gap="lg" style={styles.legend}>
      {PANEL_STATES.map((state) => (
        <Row key={state}>
          <View style={[styles.swatch, { backgroundColor: PANEL_COLORS[state].fill }]} />
          <Text variant="caption">{PANEL_STATE_LABELS[state]}</Text>
        </Row>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  legend: { justifyContent: 'center', rowGap: SPACING.xs },
  swatch: { width: 14, height: 14, borderRadius: 4 },
});
