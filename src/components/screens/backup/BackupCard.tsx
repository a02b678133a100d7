import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Download from 'lucide-react-native/icons/download';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { useBackupStatus } from '../../../state/hooks/useBackupStatus';
import { formatDate } from '../../../utils/dates/formatDate';
import { useStackNavigation } from '../../navigation/routes';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Divider } from '../../ui/Divider';
import { FillRow } from '../../ui/FillRow';
import { ListRow } from '../../ui/ListRow';
import { useBackupExport } from './useBackupExport';

function formatLastBackup(lastBackupAt: string | null): string {
  return lastBackupAt
    ? `Last backup: ${formatDate(new Date(lastBackupAt))}`
    : 'No backup saved yet';
}

export function BackupCard(): ReactElement {
  const navigation = useStackNavigation();
  const { data: status, reloadData } = useBackupStatus();
  const { startSave, startShare } = useBackupExport(reloadData);
  return (
    <Card title="Backup">
      {status && (
        <ListRow
          title={formatLastBackup(status.lastBackupAt)}
          detail="Your jobs are stored only on this phone. A backup puts every project, photo and quote in one file."
        />
      )}
      <FillRow minimumItemWidth={156}>
        <Button label="Save backup" icon={Download} onPress={startSave} />
        <Button label="Share backup" icon={Share} variant="tonal" onPress={startShare} />
      </FillRow>
      <Divider />
      <ListRow
        title="Restore from a backup"
        icon={ArchiveRestore}
        onPress={() => navigation.navigate('Restore')}
      />
    </Card>
  );
}
