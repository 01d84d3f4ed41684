import { joinParts } from '@muselet/domain';
import { router } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { useLocale } from '../../context/LocaleContext';
import { useSession } from '../../context/SessionContext';
import { ignoreError } from '../../services/appError';
import { Button, IconButton, ListCard, ListRow, requestConfirmation, Screen, ScrollBody } from '../ui';

export function ShopPickerScreen(): ReactNode {
  const { t } = useLocale();
  const session = useSession();
  const memberships = useStore(session.store, (state) => state.memberships);

  useEffect(() => {
    session.refreshMemberships().catch(ignoreError);
  }, [session]);

  async function confirmSignOut(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('menu.signOutTitle'),
      message: t('menu.signOutMessage'),
      confirmLabel: t('menu.signOut'),
    });
    if (isConfirmed) await session.signOut();
  }

  return (
    <Screen
      section="register"
      title={t('shop.pickerTitle')}
      subtitle={memberships[0]?.member.email}
      isTab
      hasBottomInset
      actions={
        <IconButton
          icon="log-out-outline"
          variant="header"
          label={t('menu.signOut')}
          onPress={confirmSignOut}
        />
      }
    >
      <ScrollBody>
        <ListCard>
          {memberships.map(({ shop, member }) => (
            <ListRow
              key={shop.id}
              icon="storefront-outline"
              title={shop.name}
              subtitle={joinParts([
                t(`shop.businessTypes.${shop.businessType}`),
                t(`common.roles.${member.role}`),
              ])}
              hasChevron
              onPress={() => session.selectShop(shop.id)}
            />
          ))}
        </ListCard>
        <Button
          label={t('shop.createAnother')}
          icon="add"
          variant="tinted"
          onPress={() => router.navigate('/shop-setup')}
        />
      </ScrollBody>
    </Screen>
  );
}
