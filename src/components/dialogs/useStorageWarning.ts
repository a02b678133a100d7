import { isStorageLow } from '../../state/actions/device/isStorageLow';
import { useAction } from '../../state/hooks/useAction';
import { useDialogs } from './useDialogs';

/** Returns a check that resolves with false when storage is low and the user stops. */
export function useStorageWarning(): () => Promise<boolean> {
  const checkIsStorageLow = useAction(isStorageLow);
  const { confirmAction } = useDialogs();
  return async () => {
    if (!(await checkIsStorageLow())) return true;
    return confirmAction({
      title: 'Storage is almost full',
      message: 'This phone has less than 50 MB free, so saving may fail. Free up some space first.',
      confirmLabel: 'Continue anyway',
    });
  };
}
