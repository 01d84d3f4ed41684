import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useLocale } from '../../context/LocaleContext';
import { SectionContext } from '../../context/SectionContext';
import { useIsOwner, useShop } from '../../context/ShopContext';
import { ListCard, ListRow, Screen, ScrollBody, TwoColumns } from '../ui';
import { AccountCard } from './AccountCard';
import { MENU_GROUPS } from './menuGroups';

export function MenuScreen(): ReactNode {
  const { t } = useLocale();
  const isOwner = useIsOwner();
  const groups = MENU_GROUPS.map(({ titleKey, section, links }) => (
    <SectionContext key={titleKey} value={section}>
      <ListCard title={t(titleKey)}>
        {links
          .filter((link) => isOwner || !link.isOwnerOnly)
          .map((link) => (
            <ListRow
              key={link.href}
              icon={link.icon}
              title={t(link.titleKey)}
              hasChevron
              onPress={() => router.navigate(link.href)}
            />
          ))}
      </ListCard>
    </SectionContext>
  ));
  const middleIndex = Math.ceil(groups.length / 2);
  return (
    <Screen section="register" title={t('shell.tabs.menu')} subtitle={useShop().name} isTab>
      <ScrollBody width="wide">
        <TwoColumns
          first={groups.slice(0, middleIndex)}
          second={
            <>
              {groups.slice(middleIndex)}
              <AccountCard />
            </>
          }
        />
      </ScrollBody>
    </Screen>
  );
}
