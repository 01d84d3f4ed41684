import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { COLORS, RADIUS, SECTION_ACCENTS } from '../../constants/theme';
import { useLocale } from '../../context/LocaleContext';
import { useServices } from '../../context/ServicesContext';
import { useShopRuntime } from '../../context/ShopContext';
import type { PhotoSource } from '../../services/services';
import { ItemArtwork } from '../items/ItemArtwork';
import { Icon, ListCard, ListRow, Sheet, Touchable } from '../ui';
import type { ItemFormApi } from './itemFormSchema';

const PHOTO_FIELD_SIZE = 72;

export function PhotoField({ form: { control, setValue } }: { form: ItemFormApi }): ReactNode {
  const { t } = useLocale();
  const { pickPhoto } = useServices();
  const { photos } = useShopRuntime();
  const [name, type, wineColor, imageUrl] = useWatch({
    control,
    name: ['name', 'type', 'wineColor', 'imageUrl'],
  });
  const [isChoosing, setIsChoosing] = useState(false);

  function setImageUrl(newUrl: string | null): void {
    setValue('imageUrl', newUrl, { shouldDirty: true });
    setIsChoosing(false);
  }

  async function addPhoto(source: PhotoSource): Promise<void> {
    const base64 = await pickPhoto(source);
    if (base64 !== null) setImageUrl(await photos.addPhoto(base64));
  }

  return (
    <>
      <Touchable aria-label={t('items.photo')} onPress={() => setIsChoosing(true)} style={styles.frame}>
        <ItemArtwork item={{ name, type, wineColor, imageUrl }} height={PHOTO_FIELD_SIZE} />
        <View style={styles.badge}>
          <Icon name="camera" size={14} color={COLORS.onColor} />
        </View>
      </Touchable>
      {isChoosing && (
        <Sheet title={t('items.photo')} onClose={() => setIsChoosing(false)}>
          <ListCard>
            <ListRow icon="camera-outline" title={t('items.takePhoto')} onPress={() => addPhoto('camera')} />
            <ListRow
              icon="images-outline"
              title={t('items.choosePhoto')}
              onPress={() => addPhoto('library')}
            />
            {imageUrl !== null && (
              <ListRow
                icon="trash-outline"
                tone="danger"
                title={t('items.removePhoto')}
                onPress={() => setImageUrl(null)}
              />
            )}
          </ListCard>
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  frame: { width: PHOTO_FIELD_SIZE, borderRadius: RADIUS.md, overflow: 'hidden' },
  badge: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    padding: 5,
    borderTopLeftRadius: RADIUS.md,
    backgroundColor: SECTION_ACCENTS.catalogue.main,
  },
});
