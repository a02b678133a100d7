import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';
import { photoDetailsSchema, type PhotoDraft } from '../../../utils/photos/photoDraft';
import { FullScreenDialog } from '../../dialogs/FullScreenDialog';
import { useDialogs } from '../../dialogs/useDialogs';
import { SwitchField } from '../../forms/SwitchField';
import { TextField } from '../../forms/TextField';
import { useDraftForm } from '../../forms/useDraftForm';
import { Button } from '../../ui/Button';
import { FileImage } from './FileImage';
import { ZoomView } from './ZoomView';

type Props = {
  photo: PhotoDraft;
  /** Receives the edited photo, or null when the user deleted it. */
  onClose: (photo: PhotoDraft | null) => void;
};

export function PhotoDialog({ photo, onClose }: Props): ReactElement {
  const { confirmAction } = useDialogs();
  const form = useDraftForm(photoDetailsSchema, photo);

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: 'Delete this photo?',
      message: 'It is removed when you save the panel. Saved quotes keep their copy.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) onClose(null);
  }

  const footer = (
    <FormProvider {...form.methods}>
      <TextField name="caption" label="Caption" />
      <SwitchField name="isIncludedInQuote" label="Include in quote" />
      <Button label="Delete photo" icon={Trash2} variant="outlined" onPress={confirmDeletion} />
    </FormProvider>
  );
  return (
    <FullScreenDialog
      title="Photo"
      footer={footer}
      onDone={() => form.submitDraft((details) => onClose({ ...photo, ...details }))}
    >
      <ZoomView>
        <FileImage
          path={photo.filePath}
          isStored={photo.isStored}
          label="Full-size photo"
          resizeMode="contain"
        />
      </ZoomView>
    </FullScreenDialog>
  );
}
