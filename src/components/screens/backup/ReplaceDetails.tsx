import Download from 'lucide-react-native/icons/download';
import type { ReactElement } from 'react';
import { formatContents } from '../../../utils/backup/formatContents';
import type { BackupSummary } from '../../../utils/backup/summarizeBackup';
import { formatList } from '../../../utils/format/formatList';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { Text } from '../../ui/Text';
import { useBackupExport } from './useBackupExport';

export function formatReplaceWarning({ localCounts }: BackupSummary): string {
  const contents = formatContents(localCounts);
  const deletedData = contents ? `${contents} and business details` : 'business details';
  return `Deletes this phone’s ${deletedData}, and puts the backup in their place.`;
}

export function ReplaceDetails({ summary }: { summary: BackupSummary }): ReactElement {
  const { localOnlyCustomerNames, conflicts } = summary;
  const newerCustomerNames = conflicts
    .filter(({ newerSide }) => newerSide === 'local')
    .map(({ local }) => local.customerName);
  const { startSave } = useBackupExport();
  return (
    <>
      <Text>{formatReplaceWarning(summary)}</Text>
      {localOnlyCustomerNames.length > 0 && (
        <Notice
          tone="warning"
          message={`You will lose projects that are not in the backup: ${formatList(localOnlyCustomerNames)}.`}
        />
      )}
      {newerCustomerNames.length > 0 && (
        <Notice
          tone="warning"
          message={`You will lose newer changes to ${formatList(newerCustomerNames)}.`}
        />
      )}
      <Button
        label="Back up this phone first"
        icon={Download}
        variant="outlined"
        onPress={startSave}
      />
    </>
  );
}
