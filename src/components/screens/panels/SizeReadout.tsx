import type { ReactElement } from 'react';
import { useLocale } from '../../../state/hooks/useServices';
import { calculatePanelArea } from '../../../utils/geometry/panelArea';
import {
  calculatePanelPerimeter,
  isPerimeterApproximate,
} from '../../../utils/geometry/panelPerimeter';
import type { UnitSystem } from '../../../utils/model/fields';
import type { PanelGeometry } from '../../../utils/model/panel';
import { formatArea } from '../../../utils/units/formatArea';
import { formatLength } from '../../../utils/units/formatLength';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';

type Props = { geometry: PanelGeometry | null; unitSystem: UnitSystem };

export function SizeReadout({ geometry, unitSystem }: Props): ReactElement {
  const locale = useLocale();
  const area = geometry ? formatArea(calculatePanelArea(geometry), unitSystem, locale) : '–';
  const perimeter = geometry
    ? formatLength(calculatePanelPerimeter(geometry), unitSystem, locale)
    : '–';
  const isApproximate = geometry !== null && isPerimeterApproximate(geometry);
  return (
    <Row canWrap isSpread>
      <Row accessible>
        <Text variant="caption">Area</Text>
        <Text variant="bodyStrong">{area}</Text>
      </Row>
      <Row accessible>
        <Text variant="caption">Perimeter</Text>
        <Text variant="bodyStrong">{isApproximate ? `about ${perimeter}` : perimeter}</Text>
      </Row>
    </Row>
  );
}
