import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Media } from '../../models/media.model';
import { colors, radii } from '../../theme';
import { Column, Icon, Row, Text, Touchable } from '../ui';
import { describeMedia } from './describeMedia';
import { MediaThumbnail } from './MediaThumbnail';
import { MediaViewer } from './MediaViewer';

const MAX_TILE_COUNT = 3;
const TILE_GAP = 2;
const MIN_ASPECT_RATIO = 4 / 5;
const MAX_ASPECT_RATIO = 16 / 9;
const GRID_ASPECT_RATIO = 4 / 3;

/** The first items as tiles, each of which opens the viewer. */
export function MediaGrid({ media }: { media: Media[] }) {
  const [viewerIndex, setViewerIndex] = useState<number | null>(null);
  const [firstItem] = media;
  if (!firstItem) return null;

  const aspectRatio =
    media.length === 1
      ? Math.min(MAX_ASPECT_RATIO, Math.max(MIN_ASPECT_RATIO, firstItem.w / firstItem.h))
      : GRID_ASPECT_RATIO;
  const [firstTile, ...sideTiles] = media
    .slice(0, MAX_TILE_COUNT)
    .map((item, index) => (
      <MediaTile
        key={item.id}
        item={item}
        label={describeMedia(item.type, index, media.length)}
        isLarge={index === 0}
        hiddenCount={index === MAX_TILE_COUNT - 1 ? media.length - MAX_TILE_COUNT : 0}
        onPress={() => setViewerIndex(index)}
      />
    ));
  return (
    <>
      <Row align="stretch" gap={TILE_GAP} style={{ aspectRatio }}>
        {firstTile}
        {sideTiles.length > 0 && (
          <Column flex={sideTiles.length > 1 ? 0.55 : 1} gap={TILE_GAP}>
            {sideTiles}
          </Column>
        )}
      </Row>
      <MediaViewer media={media} initialIndex={viewerIndex} onClose={() => setViewerIndex(null)} />
    </>
  );
}

interface MediaTileProps {
  item: Media;
  label: string;
  isLarge: boolean;
  hiddenCount: number;
  onPress: () => void;
}

function MediaTile({ item, label, isLarge, hiddenCount, onPress }: MediaTileProps) {
  const uri = isLarge ? item.url : (item.thumbnailUrl ?? item.url);
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.tile}>
      <MediaThumbnail
        type={item.type}
        uri={uri}
        placeholderUri={item.thumbnailUrl}
        durationS={item.durationS}
      />
      {item.type === 'video' && isLarge && (
        <View style={styles.playButton}>
          <Icon name="play" size={26} />
        </View>
      )}
      {hiddenCount > 0 && (
        <View style={[StyleSheet.absoluteFill, styles.tile, { backgroundColor: colors.scrim }]}>
          <Text variant="cardTitle">{`+${hiddenCount}`}</Text>
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  playButton: {
    width: 60,
    height: 60,
    paddingLeft: 3,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.scrim,
  },
});
