import { useEffect, useEffectEvent, useImperativeHandle } from 'react';
import { TextInput, View } from 'react-native';
import type { CameraProps, NativeViews } from '../../src/components/nativeViews/NativeViews';
import type { FakeServices } from './createFakeServices';

export function createFakeViews({ fileStore, createId }: FakeServices): NativeViews {
  function FakeCamera({ ref, onReady }: CameraProps) {
    const reportReady = useEffectEvent(onReady);
    useEffect(() => reportReady({ hasFlash: true }), []);
    useImperativeHandle(ref, () => ({
      capturePhoto: async ({ isFlashOn }) => {
        const path = `/cache/${createId()}.jpg`;
        await fileStore.writeText(path, isFlashOn ? 'photo with flash' : 'photo');
        return path;
      },
    }));
    return <View testID="camera" />;
  }

  return {
    PdfViewer: ({ uri }) => <View testID="pdf-viewer" aria-label={uri} />,
    DatePicker: ({ label, value, onChange }) => (
      <TextInput aria-label={label} value={value} onChangeText={onChange} />
    ),
    Camera: FakeCamera,
    Canvas: () => <View testID="canvas" />,
  };
}
