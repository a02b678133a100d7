import { type ReactElement, useState } from 'react';
import { Button } from '../ui/Button';
import { FillRow } from '../ui/FillRow';
import { InputBox } from '../ui/InputBox';
import { Text } from '../ui/Text';
import { Dialog } from './Dialog';

export type Confirmation = {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  /** The user must type this word, in any letter case, before confirming. */
  requiredText?: string;
};

type Props = Confirmation & { onClose: (isConfirmed: boolean) => void };

export function ConfirmDialog({ requiredText = '', onClose, ...props }: Props): ReactElement {
  const [typedText, setTypedText] = useState('');
  const prompt = `Type ${requiredText} to confirm`;
  const footer = (
    <FillRow minimumItemWidth={136}>
      <Button
        label={props.cancelLabel ?? 'Cancel'}
        variant="outlined"
        onPress={() => onClose(false)}
      />
      <Button
        label={props.confirmLabel}
        variant={props.isDestructive ? 'destructive' : 'primary'}
        isDisabled={typedText.trim().toUpperCase() !== requiredText.toUpperCase()}
        onPress={() => onClose(true)}
      />
    </FillRow>
  );
  return (
    <Dialog title={props.title} onDismiss={() => onClose(false)} footer={footer}>
      <Text>{props.message}</Text>
      {requiredText !== '' && (
        <>
          <Text variant="caption">{prompt}</Text>
          <InputBox
            label={prompt}
            value={typedText}
            onChangeText={setTypedText}
            autoCapitalize="characters"
            autoCorrect={false}
            returnKeyType="done"
          />
        </>
      )}
    </Dialog>
  );
}
