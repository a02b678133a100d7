import type { ReactElement } from 'react';
import type { BackupSummary } from '../../../utils/backup/summarizeBackup';
import { formatCount } from '../../../utils/format/formatCount';
import { Column } from '../../ui/Column';
import { Notice } from '../../ui/Notice';
import { Text } from '../../ui/Text';

export function MergeDetails({ summary }: { summary: BackupSummary }): ReactElement {
  const { mergeRefusal, newCurrency, newProjectCount, conflicts } = summary;
  if (mergeRefusal) {
    return <Notice tone="error" message={`${mergeRefusal} You can choose Replace instead.`} />;
  }
  const addedProjects =
    newProjectCount > 0 ? `${formatCount(newProjectCount, 'project')} and ` : '';
  return (
    <>
      <Text>
        Keeps what is on this phone, and adds {addedProjects}any quotes or materials it does not
        have.
      </Text>
      {newCurrency && (
        <Notice
          tone="warning"
          message={`This phone’s currency will change to ${newCurrency} to match the backup.`}
        />
      )}
      {conflicts.length > 0 && (
        <Column>
          <Text role="heading" variant="bodyStrong">
            {formatCount(conflicts.length, 'project differs', 'projects differ')}
          </Text>
          <Text variant="caption">
            Choose the copy to keep. Saved quotes and signatures are kept from both.
          </Text>
        </Column>
      )}
    </>
  );
}
