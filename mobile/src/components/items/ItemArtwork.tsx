import { getPhotoId, type Item } from '@muselet/domain';
import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { getBottleDesign } from '../../constants/bottles';
import { useShopRuntime } from '../../context/ShopContext';
import { Bottle } from '../ui';

interface ItemArtworkProps {
  item: Pick<Item, 'name' | 'type' | 'wineColor' | 'imageUrl'>;
  height: number;
}

/** The item's photo or, without one, a drawn bottle. It fills the width of its parent. */
export function ItemArtwork({ item, height }: ItemArtworkProps): ReactNode {
  const design = getBottleDesign(item);
  const photoId = getPhotoId(item.imageUrl);
  const uri = useStore(useShopRuntime().photos.store, ({ urisById }) => urisById.get(photoId ?? ''));
  return (
    <View aria-hidden style={[styles.artwork, { height, backgroundColor: design.background }]}>
      {uri === undefined ? (
        <Bottle design={design} name={item.name} height={height * 0.86} />
      ) : (
        <Image
          source={{ uri }}
          recyclingKey={photoId}
          contentFit="cover"
          alt=""
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ artwork: { alignItems: 'center', justifyContent: 'center' } });
