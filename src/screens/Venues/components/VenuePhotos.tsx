import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { MediaThumbnail, MediaViewer } from '../../../components/media';
import { Touchable } from '../../../components/ui';
import type { Media } from '../../../models/media.model';
import { radii, spacing } from '../../../theme';

export function VenuePhotos({ photos }: { photos: Media[] }) {
  const [openIndex, setOpenIndex] = useState<number | null>(null);
  return (
    <>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.strip}
        contentContainerStyle={styles.content}
      >
        {photos.map((photo, index) => (
          <Touchable
            key={photo.id}
            aria-label={`Photo ${index + 1} of ${photos.length}`}
            onPress={() => setOpenIndex(index)}
            style={styles.photo}
          >
            <MediaThumbnail type="photo" uri={photo.thumbnailUrl ?? photo.url} />
          </Touchable>
        ))}
      </ScrollView>
      <MediaViewer media={photos} initialIndex={openIndex} onClose={() => setOpenIndex(null)} />
    </>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, marginHorizontal: -spacing.gutter },
  content: { gap: spacing.sm, paddingHorizontal: spacing.gutter },
  photo: { width: 148, height: 108, borderRadius: radii.control, overflow: 'hidden' },
});
