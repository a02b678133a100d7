import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { joinDetails } from '../../../utils/format/formatList';
import type { PhotoDraft } from '../../../utils/photos/photoDraft';
import { RADIUS, SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';
import { FileImage } from './FileImage';

const THUMBNAIL_SIZE = 96;

type Props = { photos: PhotoDraft[]; onPress: (photo: PhotoDraft) => void };

export function PhotoStrip({ photos, onPress }: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <ScrollView horizontal keyboardShouldPersistTaps="handled" contentContainerStyle={styles.strip}>
      {photos.map((photo, index) => {
        const quoteStatus = photo.isIncludedInQuote ? 'In quote' : 'Not in quote';
        return (
          <Touchable
            key={photo.id}
            aria-label={joinDetails([`Photo ${index + 1}`, photo.caption, quoteStatus])}
            onPress={() => onPress(photo)}
            style={styles.item}
          >
            <View style={[styles.thumbnail, { backgroundColor: colors.track }]}>
              <FileImage
                path={photo.thumbnailPath}
                isStored={photo.isStored}
                label="Thumbnail"
                resizeMode="cover"
              />
            </View>
            <Text variant="badge" color={photo.isIncludedInQuote ? 'success' : 'textSecondary'}>
              {quoteStatus}
            </Text>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { gap: SPACING.sm },
  item: { alignItems: 'center', gap: SPACING.xs },
  thumbnail: {
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    borderRadius: RADIUS.control,
    overflow: 'hidden',
  },
});
