import { useContext, useMemo } from 'react';
import { getUserMessage, SAVE_FAILED_MESSAGE } from '../../utils/errors/UserFacingError';
import { Button } from '../ui/Button';
import { Text } from '../ui/Text';
import { type Confirmation, ConfirmDialog } from './ConfirmDialog';
import { Dialog } from './Dialog';
import { DialogContext, type ShowDialog } from './DialogProvider';
import { MenuDialog, type MenuItem } from './MenuDialog';

export type Dialogs = {
  showDialog: ShowDialog;
  showMessage(title: string, message: string): Promise<void>;
  /** `false` entries are skipped, so that items can be conditional. */
  showMenu(title: string, items: (MenuItem | false)[]): Promise<void>;
  confirmAction(confirmation: Confirmation): Promise<boolean>;
  /** Resolves with whether `operation` succeeded, after showing its error if it did not. */
  reportFailure(operation: Promise<unknown>, fallbackMessage?: string): Promise<boolean>;
};

function createDialogs(showDialog: ShowDialog): Dialogs {
  function showMessage(title: string, message: string): Promise<void> {
    return showDialog((closeDialog) => (
      <Dialog
        title={title}
        onDismiss={closeDialog}
        footer={<Button label="OK" onPress={closeDialog} />}
      >
        <Text role="alert">{message}</Text>
      </Dialog>
    ));
  }

  return {
    showDialog,
    showMessage,
    showMenu: async (title, items) => {
      const selectedItem = await showDialog<MenuItem>((closeDialog) => (
        <MenuDialog
          title={title}
          items={items.filter((item) => item !== false)}
          onClose={closeDialog}
        />
      ));
      selectedItem?.onSelect();
    },
    confirmAction: async (confirmation) => {
      const isConfirmed = await showDialog<boolean>((closeDialog) => (
        <ConfirmDialog {...confirmation} onClose={closeDialog} />
      ));
      return isConfirmed === true;
    },
    reportFailure: async (operation, fallbackMessage = SAVE_FAILED_MESSAGE) => {
      try {
        await operation;
        return true;
      } catch (error) {
        await showMessage('That did not work', getUserMessage(error, fallbackMessage));
        return false;
      }
    },
  };
}

export function useDialogs(): Dialogs {
  const showDialog = useContext(DialogContext);
  if (!showDialog) throw new Error('useDialogs requires a DialogProvider ancestor');
  return useMemo(() => createDialogs(showDialog), [showDialog]);
}
