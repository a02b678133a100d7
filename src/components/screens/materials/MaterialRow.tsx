import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import type { ReactElement } from 'react';
import { updateMaterial } from '../../../state/actions/materials/updateMaterial';
import { useAction } from '../../../state/hooks/useAction';
import { useLocale } from '../../../state/hooks/useServices';
import { formatPercent } from '../../../utils/format/formatDecimal';
import { joinDetails } from '../../../utils/format/formatList';
import { formatMoney } from '../../../utils/format/formatMoney';
import { UNIT_LABELS } from '../../../utils/format/labels';
import { formatRollSize } from '../../../utils/materials/formatRollSize';
import type { Business } from '../../../utils/model/business';
import type { Material } from '../../../utils/model/material';
import { useDialogs } from '../../dialogs/useDialogs';
import { SPACING } from '../../theme/metrics';
import { Card } from '../../ui/Card';
import { IconButton } from '../../ui/IconButton';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';
import { useMaterialDialog } from './MaterialDialog';

type Props = { material: Material; business: Business };

export function MaterialRow({ material, business }: Props): ReactElement {
  const { id, name, isArchived } = material;
  const locale = useLocale();
  const { reportFailure } = useDialogs();
  const openMaterialDialog = useMaterialDialog(business.defaultUnits, business.currency);
  const runUpdateMaterial = useAction(updateMaterial);
  const price = formatMoney(material.unitCost, business.currency, locale);
  return (
    <Card>
      <Row>
        <Touchable
          onPress={() => openMaterialDialog(material)}
          style={{ flex: 1, gap: SPACING.xs }}
        >
          <Text variant="bodyStrong">{name}</Text>
          <Text>{`${price} per ${UNIT_LABELS[material.unit]}`}</Text>
          <Text variant="caption">
            {joinDetails([
              formatRollSize(material, business.defaultUnits, locale),
              `${formatPercent(material.wastePercent, locale)} waste`,
            ])}
          </Text>
        </Touchable>
        <IconButton
          icon={isArchived ? ArchiveRestore : Archive}
          label={`${isArchived ? 'Restore' : 'Archive'} ${name}`}
          onPress={() => reportFailure(runUpdateMaterial(id, { isArchived: !isArchived }))}
        />
      </Row>
    </Card>
  );
}
