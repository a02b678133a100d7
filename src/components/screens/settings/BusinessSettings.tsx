import Calculator from 'lucide-react-native/icons/calculator';
import FileText from 'lucide-react-native/icons/file-text';
import Ruler from 'lucide-react-native/icons/ruler';
import Store from 'lucide-react-native/icons/store';
import type { ReactElement } from 'react';
import { useLocale } from '../../../state/hooks/useServices';
import { joinDetails } from '../../../utils/format/formatList';
import { UNIT_SYSTEM_LABELS } from '../../../utils/format/labels';
import type { Business } from '../../../utils/model/business';
import { formatMinorUnitLength } from '../../../utils/units/formatLength';
import { useStackNavigation } from '../../navigation/routes';
import { Card } from '../../ui/Card';
import { DividedList } from '../../ui/DividedList';
import { ListRow } from '../../ui/ListRow';

export function BusinessSettings({ business }: { business: Business }): ReactElement {
  const navigation = useStackNavigation();
  const locale = useLocale();
  const overlap = formatMinorUnitLength(business.cutAllowanceUm, business.defaultUnits, locale);
  return (
    <Card>
      <DividedList>
        <ListRow
          icon={Store}
          title="Business details"
          detail={
            joinDetails([business.name, business.phone]) || 'Add your name, license and phone'
          }
          onPress={() => navigation.navigate('BusinessDetails')}
        />
        <ListRow
          icon={Calculator}
          title="Default pricing"
          detail="Labor, markup, minimum, tax and deposit"
          onPress={() => navigation.navigate('DefaultPricing')}
        />
        <ListRow
          icon={Ruler}
          title="Units and currency"
          detail={joinDetails([
            UNIT_SYSTEM_LABELS[business.defaultUnits],
            business.currency,
            `${overlap} overlap`,
          ])}
          onPress={() => navigation.navigate('UnitsAndCurrency')}
        />
        <ListRow
          icon={FileText}
          title="Quote wording"
          detail="Terms and the notice beside the signature"
          onPress={() => navigation.navigate('QuoteWording')}
        />
      </DividedList>
    </Card>
  );
}
