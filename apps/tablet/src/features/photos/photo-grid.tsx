import { joined, photoTime, type Photo, type WithId } from '@airtest/domain';
import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { makeStyles, RADIUS, Text, Touchable } from '../../ui';
import { PhotoImage } from './photo-image';

const TILE_FROM_PX = 200;
const GAP = 12;

interface PhotoGridProps {
  photos: readonly WithId<Photo>[];
  header: ReactElement;
  empty?: ReactElement;
  onOpen(photo: WithId<Photo>): void;
}

/** Only the tiles in sight hold their pictures, so memory does not grow with the day's photos. */
export function PhotoGrid({ photos, header, empty, onOpen }: PhotoGridProps): ReactElement {
  const styles = useStyles();
  const [widthPx, setWidthPx] = useState(0);
  return (
    <View style={styles.grid} onLayout={({ nativeEvent }) => setWidthPx(nativeEvent.layout.width)}>
      {widthPx > 0 && (
        <FlashList
          data={photos}
          numColumns={Math.max(2, Math.floor(widthPx / TILE_FROM_PX))}
          keyExtractor={(photo) => photo.id}
          maintainVisibleContentPosition={{ disabled: true }}
          ListHeaderComponent={<View style={styles.header}>{header}</View>}
          ListEmptyComponent={empty}
          renderItem={({ item: photo }) => (
            <Touchable feedback="dim" style={styles.tile} onPress={() => onOpen(photo)}>
              <PhotoImage photo={photo} fit="cover" style={styles.picture} />
              <View style={styles.caption}>
                <Text variant="label" numberOfLines={2}>
                  {photo.description}
                </Text>
                <Text variant="caption" color="muted" numberOfLines={2}>
                  {joined([photoTime(photo), photo.area], '\n')}
                </Text>
              </View>
            </Touchable>
          )}
        />
      )}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  grid: { flex: 1, marginHorizontal: -GAP / 2 },
  header: { gap: 24, paddingHorizontal: GAP / 2, paddingBottom: 8 },
  tile: {
    flexGrow: 1,
    marginHorizontal: GAP / 2,
    marginBottom: GAP,
    overflow: 'hidden',
    borderRadius: RADIUS.group,
    backgroundColor: colors.surface,
    outlineOffset: 1,
  },
  picture: { aspectRatio: 4 / 3 },
  caption: { paddingHorizontal: 12, paddingVertical: 10, gap: 2 },
}));
