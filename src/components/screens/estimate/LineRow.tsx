import type { ReactElement } from 'react';
import { useLocale } from '../../../state/hooks/useServices';
import { joinDetails } from '../../../utils/format/formatList';
import { formatMoney } from '../../../utils/format/formatMoney';
import type { EstimateLine } from '../../../utils/model/estimateLine';
import type { Job } from '../../../utils/model/job';
import {
  formatLinePackages,
  formatLineQuantity,
  formatLineWaste,
} from '../../../utils/pricing/formatLine';
import { ListRow } from '../../ui/ListRow';

type Props = { job: Job; line: EstimateLine; onPress?: () => void };

export function LineRow({ job, line, onPress }: Props): ReactElement {
  const locale = useLocale();
  const { currency } = job.business;
  const isSingleItem = line.unit === 'each' && line.quantity === '1';
  return (
    <ListRow
      title={joinDetails([line.label, formatLinePackages(line, job.project.units, locale)])}
      detail={joinDetails([
        !isSingleItem &&
          `${formatLineQuantity(line, locale)} × ${formatMoney(line.unitPrice, currency, locale)}`,
        formatLineWaste(line, locale),
        line.kind === 'charge' && !line.isTaxable && 'Not taxed',
      ])}
      value={formatMoney(line.amount, currency, locale)}
      onPress={onPress}
    />
  );
}
