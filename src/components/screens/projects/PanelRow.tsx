import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import type { ReactElement } from 'react';
import { useLocale } from '../../../state/hooks/useServices';
import { joinDetails } from '../../../utils/format/formatList';
import { PANEL_TYPE_LABELS } from '../../../utils/format/labels';
import { calculatePanelArea } from '../../../utils/geometry/panelArea';
import type { UnitSystem } from '../../../utils/model/fields';
import type { Panel } from '../../../utils/model/panel';
import { getPanelState } from '../../../utils/panelMap/panelColors';
import { describePanelState } from '../../../utils/panels/describePanel';
import { formatPanelSize } from '../../../utils/panels/formatPanelSize';
import { formatArea } from '../../../utils/units/formatArea';
import { useTheme } from '../../theme/useTheme';
import { Badge } from '../../ui/Badge';
import { Card } from '../../ui/Card';
import { Column } from '../../ui/Column';
import { memoizePressable } from '../../ui/memoizePressable';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';

const STATE_TONES = { intact: 'neutral', damaged: 'error', replace: 'success' } as const;

type Props = {
  panel: Panel;
  unitSystem: UnitSystem;
  /** Undefined outside select mode. */
  isSelected: boolean | undefined;
  onPress: () => void;
};

export const PanelRow = memoizePressable(function PanelRow({
  panel,
  unitSystem,
  isSelected,
  onPress,
}: Props): ReactElement {
  const locale = useLocale();
  const { colors } = useTheme();
  const CheckboxIcon = isSelected ? SquareCheck : Square;
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-checked={isSelected}
      onPress={onPress}
    >
      <Card>
        <Row gap="md">
          {isSelected !== undefined && <CheckboxIcon size={24} color={colors.primary} />}
          <Column isFlexible>
            <Row canWrap isSpread>
              <Text variant="bodyStrong">{panel.label}</Text>
              <Badge
                label={describePanelState(panel)}
                tone={STATE_TONES[getPanelState(panel, 'proposed')]}
              />
            </Row>
            <Row canWrap isSpread gap="xs">
              <Text>{formatPanelSize(panel, unitSystem, locale)}</Text>
              <Text variant="caption">
                {joinDetails([
                  panel.dimensionSource === 'estimated' && 'estimated',
                  PANEL_TYPE_LABELS[panel.panelType],
                  formatArea(calculatePanelArea(panel), unitSystem, locale),
                ])}
              </Text>
            </Row>
          </Column>
        </Row>
      </Card>
    </Touchable>
  );
});
