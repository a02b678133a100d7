import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState, type ReactElement } from 'react';
import { deleteSavedCharge } from '../../../state/actions/estimates/charges';
import { useAction } from '../../../state/hooks/useAction';
import { useLocale } from '../../../state/hooks/useServices';
import { joinDetails } from '../../../utils/format/formatList';
import { formatMoney } from '../../../utils/format/formatMoney';
import type { SavedCharge } from '../../../utils/model/charge';
import { useDialogs } from '../../dialogs/useDialogs';
import { Chip } from '../../ui/Chip';
import { ChipRow } from '../../ui/ChipRow';
import { IconButton } from '../../ui/IconButton';

type Props = {
  initialCharges: SavedCharge[];
  currency: string;
  onSelect: (charge: SavedCharge) => void;
};

/** It tracks deletions itself, because a dialog's props are fixed when the dialog opens. */
export function SavedChargeList({
  initialCharges,
  currency,
  onSelect,
}: Props): ReactElement | null {
  const locale = useLocale();
  const { showMenu, confirmAction, reportFailure } = useDialogs();
  const runDeleteSavedCharge = useAction(deleteSavedCharge);
  const [charges, setCharges] = useState(initialCharges);
  if (charges.length === 0) return null;

  function formatCharge({ label, unitPrice }: SavedCharge): string {
    return joinDetails([label, formatMoney(unitPrice, currency, locale)]);
  }

  async function confirmDeletion(charge: SavedCharge): Promise<void> {
    const isConfirmed = await confirmAction({
      title: `Delete the saved charge ${charge.label}?`,
      message: 'Jobs that already have it keep it.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed && (await reportFailure(runDeleteSavedCharge(charge.id)))) {
      setCharges(charges.filter(({ id }) => id !== charge.id));
    }
  }

  function showDeletionMenu(): void {
    const items = charges.map((charge) => ({
      label: formatCharge(charge),
      icon: Trash2,
      isDestructive: true,
      onSelect: () => confirmDeletion(charge),
    }));
    void showMenu('Delete a saved charge', items);
  }

  return (
    <ChipRow label="Saved charges">
      {charges.map((charge) => (
        <Chip key={charge.id} label={formatCharge(charge)} onPress={() => onSelect(charge)} />
      ))}
      <IconButton icon={Trash2} label="Delete a saved charge" onPress={showDeletionMenu} />
    </ChipRow>
  );
}
