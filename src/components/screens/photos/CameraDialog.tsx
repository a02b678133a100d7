import CameraIcon from 'lucide-react-native/icons/camera';
import { type ReactElement, Suspense, useRef, useState } from 'react';
import { formatCount } from '../../../utils/format/formatCount';
import { FullScreenDialog } from '../../dialogs/FullScreenDialog';
import type { CameraHandle } from '../../nativeViews/NativeViews';
import { useNativeViews } from '../../nativeViews/NativeViewsContext';
import { Button } from '../../ui/Button';
import { ErrorBoundary } from '../../ui/ErrorBoundary';
import { Notice } from '../../ui/Notice';
import { Progress } from '../../ui/Progress';
import { SwitchRow } from '../../ui/SwitchRow';
import { useIsAppActive } from './useIsAppActive';

const CAMERA_FAILED_MESSAGE = 'The camera did not work. Try again, or choose from your library.';

type Props = { onCapture: (path: string) => void; onClose: () => void };

export function CameraDialog({ onCapture, onClose }: Props): ReactElement {
  const { Camera } = useNativeViews();
  const isAppActive = useIsAppActive();
  const cameraRef = useRef<CameraHandle>(null);
  const [capabilities, setCapabilities] = useState<{ hasFlash: boolean } | null>(null);
  const [isFlashOn, setIsFlashOn] = useState(false);
  const [status, setStatus] = useState<'idle' | 'capturing' | 'failed'>('idle');
  const [photoCount, setPhotoCount] = useState(0);

  async function capturePhoto(): Promise<void> {
    if (!cameraRef.current) return;
    setStatus('capturing');
    try {
      onCapture(await cameraRef.current.capturePhoto({ isFlashOn }));
      setPhotoCount((count) => count + 1);
      setStatus('idle');
    } catch {
      setStatus('failed');
    }
  }

  const footer = (
    <>
      {status === 'failed' && <Notice tone="error" message={CAMERA_FAILED_MESSAGE} />}
      {capabilities?.hasFlash && (
        <SwitchRow label="Flash" isOn={isFlashOn} onChange={setIsFlashOn} />
      )}
      <Button
        label="Take photo"
        icon={CameraIcon}
        isDisabled={!capabilities}
        isBusy={status === 'capturing'}
        onPress={capturePhoto}
      />
    </>
  );
  return (
    <FullScreenDialog
      title={photoCount === 0 ? 'Camera' : `${formatCount(photoCount, 'photo')} taken`}
      footer={footer}
      // Closing stops the camera, which would abort a capture in progress.
      onDone={() => status !== 'capturing' && onClose()}
    >
      <ErrorBoundary renderFallback={() => <Notice tone="error" message={CAMERA_FAILED_MESSAGE} />}>
        <Suspense fallback={<Progress />}>
          <Camera
            ref={cameraRef}
            isActive={isAppActive}
            onReady={setCapabilities}
            onError={() => setStatus('failed')}
          />
        </Suspense>
      </ErrorBoundary>
    </FullScreenDialog>
  );
}
