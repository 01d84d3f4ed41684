import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { COLORS, RADIUS } from '../../constants/theme';
import { useItem } from '../../hooks/useCatalogue';
import { ItemArtwork } from './ItemArtwork';

const THUMBNAIL_WIDTH = 46;
const THUMBNAIL_HEIGHT = 54;

export function ItemThumbnail({ itemId }: { itemId: string }): ReactNode {
  const item = useItem(itemId);
  return <View style={styles.frame}>{item && <ItemArtwork item={item} height={THUMBNAIL_HEIGHT} />}</View>;
}

const styles = StyleSheet.create({
  frame: {
    width: THUMBNAIL_WIDTH,
    height: THUMBNAIL_HEIGHT,
    borderRadius: RADIUS.sm,
    backgroundColor: COLORS.fill,
    overflow: 'hidden',
  },
});
