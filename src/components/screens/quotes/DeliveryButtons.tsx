import PrinterIcon from 'lucide-react-native/icons/printer';
import Share from 'lucide-react-native/icons/share';
import { useState, type ComponentProps, type ReactElement, type ReactNode } from 'react';
import type { DeliveryMethod } from '../../../state/actions/documents/deliverPdf';
import { useTask } from '../../dialogs/useTask';
import { Button } from '../../ui/Button';
import { FillRow } from '../../ui/FillRow';

type Props = {
  onDeliver: (method: DeliveryMethod) => Promise<void>;
  shareVariant?: 'primary' | 'tonal';
  isCompact?: boolean;
  isDisabled?: boolean;
  /** A further button in the same row. */
  children?: ReactNode;
};

const FAILURE_MESSAGE =
  'The PDF could not be prepared. Check that the phone has free storage, then try again.';

export function DeliveryButtons({
  onDeliver,
  shareVariant = 'tonal',
  isCompact,
  isDisabled,
  children,
}: Props): ReactElement {
  const { isRunning, runTask } = useTask();
  const [lastMethod, setLastMethod] = useState<DeliveryMethod>();

  function getButtonProps(method: DeliveryMethod): Omit<ComponentProps<typeof Button>, 'label'> {
    return {
      isCompact,
      isDisabled,
      isBusy: isRunning && method === lastMethod,
      onPress: () => {
        setLastMethod(method);
        void runTask(() => onDeliver(method), FAILURE_MESSAGE);
      },
    };
  }

  return (
    <FillRow>
      <Button label="Print" icon={PrinterIcon} variant="tonal" {...getButtonProps('print')} />
      <Button label="Share" icon={Share} variant={shareVariant} {...getButtonProps('share')} />
      {children}
    </FillRow>
  );
}
