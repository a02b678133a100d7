import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { chooseLogo } from '../../../state/actions/business/chooseLogo';
import { removeLogo } from '../../../state/actions/business/removeLogo';
import { useAction } from '../../../state/hooks/useAction';
import { useDialogs } from '../../dialogs/useDialogs';
import { useStorageWarning } from '../../dialogs/useStorageWarning';
import { useTask } from '../../dialogs/useTask';
import { PAPER_COLORS } from '../../theme/colors';
import { RADIUS } from '../../theme/metrics';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { FillRow } from '../../ui/FillRow';
import { FileImage } from '../photos/FileImage';

export function LogoCard({ logoPath }: { logoPath: string | null }): ReactElement {
  const runChooseLogo = useAction(chooseLogo);
  const runRemoveLogo = useAction(removeLogo);
  const { confirmAction, reportFailure } = useDialogs();
  const confirmStorage = useStorageWarning();
  const { isRunning, runTask } = useTask();

  async function pickLogo(): Promise<void> {
    if (await confirmStorage()) await runChooseLogo();
  }

  async function confirmRemoval(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: 'Remove your logo?',
      message: 'New quotes will have no logo. Saved quotes keep it.',
      confirmLabel: 'Remove',
      isDestructive: true,
    });
    if (isConfirmed) await reportFailure(runRemoveLogo());
  }

  return (
    <Card title="Logo on your quotes">
      {logoPath && (
        <View style={styles.paper}>
          <FileImage path={logoPath} isStored label="Your logo" resizeMode="contain" />
        </View>
      )}
      <FillRow>
        <Button
          label={logoPath ? 'Change logo' : 'Choose logo'}
          variant="tonal"
          isCompact
          isBusy={isRunning}
          onPress={() => runTask(pickLogo)}
        />
        {logoPath && (
          <Button label="Remove logo" variant="outlined" isCompact onPress={confirmRemoval} />
        )}
      </FillRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  paper: {
    height: 88,
    borderRadius: RADIUS.control,
    overflow: 'hidden',
    backgroundColor: PAPER_COLORS.paper,
  },
});
