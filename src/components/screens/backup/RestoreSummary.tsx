import { type ReactElement, useState } from 'react';
import type { RestoreStrategy } from '../../../state/backup/restoreBackup';
import type { MergeChoices } from '../../../utils/backup/mergeDatasets';
import type { BackupSummary } from '../../../utils/backup/summarizeBackup';
import { useDialogs } from '../../dialogs/useDialogs';
import { SPACING } from '../../theme/metrics';
import { Button } from '../../ui/Button';
import { listChoices } from '../../ui/choices';
import { Column } from '../../ui/Column';
import { Screen } from '../../ui/Screen';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { VirtualList } from '../../ui/VirtualList';
import { BackupContents } from './BackupContents';
import { ConflictCard } from './ConflictCard';
import { MergeDetails } from './MergeDetails';
import { formatReplaceWarning, ReplaceDetails } from './ReplaceDetails';

const MODE_CHOICES = listChoices({ merge: 'Merge', replace: 'Replace' });

type Props = { summary: BackupSummary; onRestore: (strategy: RestoreStrategy) => void };

export function RestoreSummary({ summary, onRestore }: Props): ReactElement {
  const { confirmAction } = useDialogs();
  const [mode, setMode] = useState<RestoreStrategy['mode']>('merge');
  const [choices, setChoices] = useState<MergeChoices>(new Map());
  const canMerge = summary.mergeRefusal === null;

  async function confirmReplace(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: 'Replace everything on this phone?',
      message: `${formatReplaceWarning(summary)} This cannot be undone.`,
      confirmLabel: 'Replace',
      isDestructive: true,
    });
    if (isConfirmed) onRestore({ mode: 'replace' });
  }

  const footer =
    mode === 'merge' ? (
      <Button
        label="Merge backup"
        isDisabled={!canMerge}
        onPress={() => onRestore({ mode, choices })}
      />
    ) : (
      <Button label="Replace everything" variant="destructive" onPress={confirmReplace} />
    );

  return (
    <Screen isScrollable={false} footer={footer}>
      <VirtualList
        ListHeaderComponent={
          <Column gap="md" style={{ paddingBottom: SPACING.md }}>
            <BackupContents summary={summary} />
            <SegmentedControl
              label="How to restore"
              choices={MODE_CHOICES}
              value={mode}
              onChange={setMode}
            />
            {mode === 'merge' ? (
              <MergeDetails summary={summary} />
            ) : (
              <ReplaceDetails summary={summary} />
            )}
          </Column>
        }
        data={mode === 'merge' && canMerge ? summary.conflicts : []}
        extraData={choices}
        keyExtractor={(conflict) => conflict.projectId}
        renderItem={({ item: conflict }) => (
          <ConflictCard
            conflict={conflict}
            chosenSide={choices.get(conflict.projectId) ?? conflict.newerSide}
            onChoose={(side) => setChoices(new Map(choices).set(conflict.projectId, side))}
          />
        )}
      />
    </Screen>
  );
}
