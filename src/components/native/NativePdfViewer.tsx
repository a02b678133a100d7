import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Pdf from 'react-native-pdf';
import type { PdfViewerProps } from '../nativeViews/NativeViews';

export function NativePdfViewer({ uri, onError }: PdfViewerProps): ReactElement {
  return <Pdf source={{ uri }} onError={onError} style={styles.viewer} />;
}

const styles = StyleSheet.create({
  // The library's default background is light grey in both themes.
  viewer: { flex: 1, alignSelf: 'stretch', backgroundColor: 'transparent' },
});
