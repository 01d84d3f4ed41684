import { joinParts, MAX_LABEL_LENGTH, type PasskeySummary } from '@muselet/domain';
import type { ReactNode } from 'react';
import { COLORS } from '../../constants/theme';
import { useLocale } from '../../context/LocaleContext';
import { useServices } from '../../context/ServicesContext';
import { useShop, useShopRuntime } from '../../context/ShopContext';
import { useRouteMutation, useRouteQuery } from '../../hooks/useShopQuery';
import {
  AppText,
  Button,
  Card,
  IconButton,
  ListCard,
  ListRow,
  QueryContent,
  requestConfirmation,
  Screen,
  ScrollBody,
  showToast,
} from '../ui';

function PasskeyRow({ passkey }: { passkey: PasskeySummary }): ReactNode {
  const { t, format } = useLocale();
  const { timeZone } = useShop();
  const sendMutation = useRouteMutation();
  const { id, name, createdAt, lastUsedAt } = passkey;

  async function removePasskey(): Promise<void> {
    const request = {
      title: t('account.removePasskeyTitle'),
      message: t('account.removePasskeyMessage'),
      confirmLabel: t('common.remove'),
      isDestructive: true,
    };
    if (await requestConfirmation(request)) await sendMutation('removePasskey', { id });
  }

  return (
    <ListRow
      icon="key-outline"
      title={name}
      subtitle={joinParts(
        [
          t('account.addedOn', { time: format.dateAtTime(createdAt, timeZone) }),
          lastUsedAt && t('account.usedOn', { time: format.dateAtTime(lastUsedAt, timeZone) }),
        ],
        '\n',
      )}
      trailing={
        <IconButton
          icon="trash-outline"
          tone="danger"
          label={t('common.removeNamed', { name })}
          onPress={removePasskey}
        />
      }
    />
  );
}

export function SecurityScreen(): ReactNode {
  const { t } = useLocale();
  const { passkeys, deviceModel } = useServices();
  const { api } = useShopRuntime();
  const sendMutation = useRouteMutation();

  async function addPasskey(): Promise<void> {
    const { challengeId, options } = await api.request('startPasskeyRegistration', {});
    const name = (deviceModel ?? t('account.passkey')).slice(0, MAX_LABEL_LENGTH);
    await sendMutation('finishPasskeyRegistration', {
      challengeId,
      credential: await passkeys.create(options),
      name,
    });
    showToast({ message: t('account.passkeyAdded') });
  }

  async function signOutOthers(): Promise<void> {
    const request = {
      title: t('account.signOutOthersTitle'),
      message: t('account.signOutOthersMessage'),
      confirmLabel: t('account.signOutOthers'),
      isDestructive: true,
    };
    if (!(await requestConfirmation(request))) return;
    const { sessionCount } = await api.request('signOutOtherDevices', {});
    showToast({ message: t('account.signedOutCount', { count: sessionCount }) });
  }

  return (
    <Screen section="register" title={t('account.securityTitle')}>
      <QueryContent query={useRouteQuery('listPasskeys', {})}>
        {(data) => (
          <ScrollBody>
            <Card title={t('account.passkeys')} gap="md">
              <AppText color={COLORS.textMuted}>{t('account.passkeysHint')}</AppText>
              <ListCard>
                {data.passkeys.map((passkey) => (
                  <PasskeyRow key={passkey.id} passkey={passkey} />
                ))}
              </ListCard>
              <Button label={t('account.addPasskey')} icon="finger-print" onPress={addPasskey} />
            </Card>
            <Card title={t('account.lostDevice')} gap="md">
              <AppText color={COLORS.textMuted}>{t('account.lostDeviceHint')}</AppText>
              <Button
                label={t('account.signOutOthers')}
                variant="tinted"
                tone="danger"
                onPress={signOutOthers}
              />
            </Card>
          </ScrollBody>
        )}
      </QueryContent>
    </Screen>
  );
}
