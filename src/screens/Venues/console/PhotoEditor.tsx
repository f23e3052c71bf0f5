import { VENUE_LIMITS } from '@outdo/domain';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { MediaThumbnail } from '../../../components/media';
import { Button, MenuSheet, Pill, Section, Text, Touchable } from '../../../components/ui';
import { useConfirmation } from '../../../hooks/useAppContext';
import { useMediaPicker } from '../../../hooks/useMedia';
import { useSetVenuePhotos } from '../../../hooks/useVenueConsole';
import type { Venue } from '../../../models/venue.model';
import { radii, spacing } from '../../../theme';

export function PhotoEditor({ venue }: { venue: Venue }) {
  const pickMedia = useMediaPicker();
  const requestConfirmation = useConfirmation();
  const request = useSetVenuePhotos(venue.id);
  const [selectedId, setSelectedId] = useState<string>();
  const mediaIds = venue.photos.map(({ id }) => id);
  const otherIds = mediaIds.filter((id) => id !== selectedId);
  const remainingCount = VENUE_LIMITS.photoCount - mediaIds.length;

  const addPhotos = async () => {
    const newFiles = await pickMedia({ maxCount: remainingCount });
    if (newFiles.length > 0) request.mutate({ mediaIds, newFiles });
  };
  const removeSelectedPhoto = async () => {
    const isConfirmed = await requestConfirmation({
      title: 'Remove this photo?',
      message: 'Athletes will no longer see it.',
      confirmLabel: 'Remove',
      isDestructive: true,
    });
    if (isConfirmed) request.mutate({ mediaIds: otherIds });
  };

  return (
    <Section title="Photos">
      {mediaIds.length === 0 ? (
        <Text variant="secondary">Show athletes your courts. The first photo becomes the cover.</Text>
      ) : (
        <View style={styles.grid}>
          {venue.photos.map((photo, index) => (
            <View key={photo.id} style={styles.cell}>
              <Touchable
                aria-label={`Edit photo ${index + 1}`}
                disabled={request.isPending}
                onPress={() => setSelectedId(photo.id)}
                style={styles.photo}
              >
                <MediaThumbnail type="photo" uri={photo.thumbnailUrl ?? photo.url} />
                {index === 0 && <Pill label="Cover" variant="dark" />}
              </Touchable>
            </View>
          ))}
        </View>
      )}
      <Button
        label={remainingCount > 0 ? 'Add photos' : 'Remove a photo to add another'}
        icon="image-outline"
        variant="secondary"
        isSmall
        isDisabled={remainingCount === 0}
        isLoading={request.isPending}
        onPress={addPhotos}
      />
      {selectedId && (
        <MenuSheet
          title="Photo"
          isOpen
          onClose={() => setSelectedId(undefined)}
          items={[
            selectedId !== mediaIds[0] && {
              label: 'Use as cover',
              icon: 'star-outline',
              onPress: () => request.mutate({ mediaIds: [selectedId, ...otherIds] }),
            },
            {
              label: 'Remove photo',
              icon: 'trash-outline',
              isDestructive: true,
              onPress: () => void removeSelectedPhoto(),
            },
          ]}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  cell: { width: '33.33%', padding: spacing.xs },
  photo: {
    aspectRatio: 1,
    padding: 6,
    alignItems: 'flex-start',
    borderRadius: radii.control,
    overflow: 'hidden',
  },
});
