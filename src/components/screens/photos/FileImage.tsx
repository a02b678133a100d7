import ImageOff from 'lucide-react-native/icons/image-off';
import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { useFileUri } from '../../../state/hooks/useFileUri';
import { useTheme } from '../../theme/useTheme';

type Props = { path: string; isStored: boolean; label: string; resizeMode: 'cover' | 'contain' };

/** Fills its parent. */
export function FileImage({ path, isStored, label, resizeMode }: Props): ReactElement | null {
  const { colors } = useTheme();
  const uri = useFileUri(path, isStored);
  if (uri === undefined) return null;
  if (uri === null) {
    return (
      <View
        accessible
        role="img"
        aria-label={`${label} is missing`}
        style={[StyleSheet.absoluteFill, styles.missing]}
      >
        <ImageOff size={28} color={colors.textSecondary} />
      </View>
    );
  }
  return (
    <Image
      accessible
      aria-label={label}
      source={{ uri }}
      resizeMode={resizeMode}
      style={StyleSheet.absoluteFill}
    />
  );
}

const styles = StyleSheet.create({ missing: { alignItems: 'center', justifyContent: 'center' } });
