import type { ReactElement } from 'react';
import { formatContents } from '../../../utils/backup/formatContents';
import type { BackupSummary } from '../../../utils/backup/summarizeBackup';
import { formatTimestamp } from '../../../utils/dates/formatDate';
import { formatCount } from '../../../utils/format/formatCount';
import { joinDetails } from '../../../utils/format/formatList';
import { Card } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';
import { Notice } from '../../ui/Notice';

export function BackupContents({ summary }: { summary: BackupSummary }): ReactElement {
  const { backupCounts, businessName, createdAt, missingFileCount } = summary;
  return (
    <Card title="In this backup">
      <ListRow
        title={formatContents(backupCounts) || 'Business details only'}
        detail={joinDetails([businessName, `Saved ${formatTimestamp(createdAt)}`])}
      />
      {missingFileCount > 0 && (
        <Notice
          tone="warning"
          message={`${formatCount(missingFileCount, 'image or PDF was', 'images or PDFs were')} already missing when this backup was saved.`}
        />
      )}
    </Card>
  );
}
