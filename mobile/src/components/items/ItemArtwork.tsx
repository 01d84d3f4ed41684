import type { Item } from '@muselet/domain';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { getBottleDesign } from '../../constants/bottles';
import { Bottle } from '../ui';

interface ItemArtworkProps {
  item: Pick<Item, 'name' | 'type' | 'wineColor'>;
  height: number;
}

/** Fills the width of its parent. */
export function ItemArtwork({ item, height }: ItemArtworkProps): ReactNode {
  const design = getBottleDesign(item);
  return (
    <View style={[styles.artwork, { height, backgroundColor: design.background }]}>
      <Bottle design={design} name={item.name} height={height * 0.86} />
    </View>
  );
}

const styles = StyleSheet.create({ artwork: { alignItems: 'center', justifyContent: 'center' } });
