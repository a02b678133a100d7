import type { ReactElement } from 'react';
import { useSavedCharges } from '../../../state/hooks/useSavedCharges';
import type { EstimateLine } from '../../../utils/model/estimateLine';
import type { Job } from '../../../utils/model/job';
import { useDialogs } from '../../dialogs/useDialogs';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { DividedList } from '../../ui/DividedList';
import { Text } from '../../ui/Text';
import { ChargeDialog } from './ChargeDialog';
import { LineRow } from './LineRow';

export function ChargesCard({ job, lines }: { job: Job; lines: EstimateLine[] }): ReactElement {
  const { showDialog } = useDialogs();
  const savedCharges = useSavedCharges().data ?? [];
  const chargeLines = lines.filter(({ kind }) => kind === 'charge');

  function openCharge(chargeId?: string): void {
    const charge = job.charges.find(({ id }) => id === chargeId);
    void showDialog((closeDialog) => (
      <ChargeDialog job={job} charge={charge} savedCharges={savedCharges} onClose={closeDialog} />
    ));
  }

  return (
    <Card
      title="Job charges"
      action={
        <Button label="Add" accessibilityLabel="Add charge" variant="text" onPress={openCharge} />
      }
    >
      {chargeLines.length === 0 ? (
        <Text variant="caption">A door kit, screws, a pressure wash or any other work.</Text>
      ) : (
        <DividedList>
          {chargeLines.map((line) => (
            <LineRow key={line.id} job={job} line={line} onPress={() => openCharge(line.id)} />
          ))}
        </DividedList>
      )}
    </Card>
  );
}
