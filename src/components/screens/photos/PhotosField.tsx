import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import { type ReactElement, useState } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import type { PhotoImport } from '../../../state/hooks/usePhotoImport';
import {
  useCameraPermission,
  useLinkOpener,
  usePhotoLibrary,
} from '../../../state/hooks/useServices';
import { formatCount } from '../../../utils/format/formatCount';
import type { PanelDraft } from '../../../utils/panels/panelDraft';
import type { PhotoDraft } from '../../../utils/photos/photoDraft';
import { useDialogs } from '../../dialogs/useDialogs';
import { useStorageWarning } from '../../dialogs/useStorageWarning';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { FillRow } from '../../ui/FillRow';
import { Notice } from '../../ui/Notice';
import { Progress } from '../../ui/Progress';
import { CameraDialog } from './CameraDialog';
import { PhotoDialog } from './PhotoDialog';
import { PhotoStrip } from './PhotoStrip';

function CameraDeniedNotice(): ReactElement {
  const linkOpener = useLinkOpener();
  const { reportFailure } = useDialogs();
  const failureMessage = 'Open your phone’s Settings and allow the camera for CageTally.';
  return (
    <Notice
      tone="warning"
      message="CageTally is not allowed to use the camera. Allow it in Settings, or choose from your library."
      action={{
        label: 'Open Settings',
        onPress: () => reportFailure(linkOpener.openAppSettings(), failureMessage),
      }}
    />
  );
}

export function PhotosField({ photoImport }: { photoImport: PhotoImport }): ReactElement {
  const { pendingCount, failedCount, importImages, clearFailures } = photoImport;
  const { getValues } = useFormContext<PanelDraft>();
  const { field } = useController<PanelDraft, 'photos'>({ name: 'photos' });
  const { showDialog, reportFailure } = useDialogs();
  const confirmStorage = useStorageWarning();
  const cameraPermission = useCameraPermission();
  const photoLibrary = usePhotoLibrary();
  const [isCameraDenied, setIsCameraDenied] = useState(false);

  async function takePhotos(): Promise<void> {
    if (!(await confirmStorage())) return;
    const hasAccess = await cameraPermission.requestAccess();
    setIsCameraDenied(!hasAccess);
    if (!hasAccess) return;
    await showDialog((closeDialog) => (
      <CameraDialog onCapture={(path) => importImages([path])} onClose={closeDialog} />
    ));
  }

  async function choosePhotos(): Promise<void> {
    if (await confirmStorage())
      importImages(await photoLibrary.pickImages({ allowsMultiple: true }));
  }

  async function editPhoto(photo: PhotoDraft): Promise<void> {
    const editedPhoto = await showDialog<PhotoDraft | null>((closeDialog) => (
      <PhotoDialog photo={photo} onClose={closeDialog} />
    ));
    field.onChange(
      getValues('photos').flatMap((other) => (other.id === photo.id ? (editedPhoto ?? []) : other)),
    );
  }

  return (
    <Card title="Photos">
      {field.value.length > 0 && <PhotoStrip photos={field.value} onPress={editPhoto} />}
      {pendingCount > 0 && <Progress message={`Adding ${formatCount(pendingCount, 'photo')}…`} />}
      {failedCount > 0 && (
        <Notice
          tone="error"
          message={`${formatCount(failedCount, 'photo')} could not be added. The image is unreadable or not on this phone, or storage is full.`}
          onDismiss={clearFailures}
        />
      )}
      {isCameraDenied && <CameraDeniedNotice />}
      <FillRow>
        <Button
          label="Take photo"
          icon={Camera}
          variant="tonal"
          isCompact
          onPress={() => reportFailure(takePhotos(), 'The camera could not be opened. Try again.')}
        />
        <Button
          label="Choose photos"
          icon={Images}
          variant="tonal"
          isCompact
          onPress={() =>
            reportFailure(choosePhotos(), 'Your library could not be opened. Try again.')
          }
        />
      </FillRow>
    </Card>
  );
}
