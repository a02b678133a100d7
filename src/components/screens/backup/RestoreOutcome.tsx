import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import type { RestoreResult } from '../../../state/backup/restoreBackup';
import { formatCount } from '../../../utils/format/formatCount';
import { useStackNavigation } from '../../navigation/routes';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';

export function RestoreOutcome({ result }: { result: RestoreResult }): ReactElement {
  const { projectCount, duplicateQuoteNos } = result;
  const navigation = useStackNavigation();
  return (
    <Screen
      footer={
        <Button
          label="View projects"
          onPress={() => navigation.popTo('Tabs', { screen: 'Projects' })}
        />
      }
    >
      <EmptyState
        icon={CircleCheck}
        title="Backup restored"
        message={`This phone now has ${formatCount(projectCount, 'project')}.`}
      />
      {duplicateQuoteNos.length > 0 && (
        <Notice
          tone="warning"
          message={`Different quotes share the same number: ${duplicateQuoteNos.join(', ')}. All of them were kept. Search Projects for a number to see them.`}
        />
      )}
    </Screen>
  );
}
