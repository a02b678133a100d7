import FileX from 'lucide-react-native/icons/file-x';
import { useState, type ReactElement } from 'react';
import { useFileUri } from '../../../state/hooks/useFileUri';
import { useNativeViews } from '../../nativeViews/NativeViewsContext';
import { EmptyState } from '../../ui/EmptyState';
import { Progress } from '../../ui/Progress';
import { ScrollArea } from '../../ui/ScrollArea';

/** `path` is relative when `isStored`. */
export function PdfView({ path, isStored }: { path: string; isStored: boolean }): ReactElement {
  const { PdfViewer } = useNativeViews();
  const uri = useFileUri(path, isStored);
  const [failedUri, setFailedUri] = useState<string>();

  if (uri === undefined) return <Progress />;
  if (uri !== null && uri !== failedUri)
    return <PdfViewer uri={uri} onError={() => setFailedUri(uri)} />;
  return (
    <ScrollArea>
      <EmptyState
        icon={FileX}
        title="This PDF cannot be shown"
        message={
          uri === null
            ? 'It is no longer on this phone. Restore a backup to get it back.'
            : 'Share it to open it in another app.'
        }
      />
    </ScrollArea>
  );
}
