import { joinParts, languageSchema } from '@muselet/domain';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { useLocale } from '../../context/LocaleContext';
import { useSession } from '../../context/SessionContext';
import { useShopRuntime } from '../../context/ShopContext';
import { ignoreError } from '../../services/appError';
import { countPendingLedgerEntries } from '../../services/sync/outboxQueries';
import { Badge, Caption, ListCard, ListRow, OptionSheet, requestConfirmation } from '../ui';

const LANGUAGE_NAMES = { en: 'English', fr: 'Français' };

export function AccountCard(): ReactNode {
  const { t, language, chosenLanguage, chooseLanguage } = useLocale();
  const session = useSession();
  const { profile, sync, outbox } = useShopRuntime();
  const member = useStore(profile, (state) => state.member);
  const [isChoosingLanguage, setIsChoosingLanguage] = useState(false);

  async function signOut(): Promise<void> {
    if (!sync.store.getState().isOffline) await sync.syncNow();
    if (sync.store.getState().isOffline) {
      const count = countPendingLedgerEntries(outbox.store.getState().entries);
      const isConfirmed = await requestConfirmation({
        title: t('menu.offlineSignOutTitle'),
        message: joinParts(
          [t('menu.offlineSignOutMessage'), count > 0 && t('menu.offlineSignOutPending', { count })],
          ' ',
        ),
        confirmLabel: t('menu.signOut'),
        isDestructive: true,
      });
      if (!isConfirmed) return;
    }
    await session.signOut();
  }

  return (
    <>
      <ListCard title={t('menu.groups.account')}>
        <ListRow
          icon="person-outline"
          title={member.name}
          subtitle={member.email}
          maxSubtitleLines={1}
          badge={<Badge label={t(`common.roles.${member.role}`)} tone="accent" />}
        />
        <ListRow
          icon="swap-horizontal-outline"
          title={t('menu.switchShop')}
          hasChevron
          onPress={() => session.selectShop(null)}
        />
        <ListRow
          icon="language-outline"
          title={t('menu.language')}
          trailing={<Caption>{LANGUAGE_NAMES[language]}</Caption>}
          hasChevron
          onPress={() => setIsChoosingLanguage(true)}
        />
        <ListRow
          icon="finger-print"
          title={t('account.securityTitle')}
          hasChevron
          onPress={() => router.navigate('/security')}
        />
        <ListRow
          icon="information-circle-outline"
          title={t('account.aboutTitle')}
          hasChevron
          onPress={() => router.navigate('/about')}
        />
        <ListRow icon="log-out-outline" tone="danger" title={t('menu.signOut')} onPress={signOut} />
      </ListCard>
      {isChoosingLanguage && (
        <OptionSheet
          label={t('menu.language')}
          options={[
            { value: null, label: t('menu.deviceLanguage') },
            ...languageSchema.options.map((value) => ({ value, label: LANGUAGE_NAMES[value] })),
          ]}
          value={chosenLanguage}
          onChange={(value) => void chooseLanguage(value).catch(ignoreError)}
          onClose={() => setIsChoosingLanguage(false)}
        />
      )}
    </>
  );
}
