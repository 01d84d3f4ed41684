import { countUnsyncedRecords, joinParts, type RegisterStatus } from '@muselet/domain';
import { useLocale } from '../../context/LocaleContext';
import { useRouteMutation } from '../../hooks/useShopQuery';
import { requestConfirmation } from '../ui';

/** Returns a function that retires a register after a confirmation that says what may be lost. */
export function useRetireRegister(): (status: RegisterStatus) => Promise<void> {
  const { t } = useLocale();
  const sendMutation = useRouteMutation();
  return async (status) => {
    const mayLoseSales = status.isSilent || countUnsyncedRecords(status) > 0;
    const isConfirmed = await requestConfirmation({
      title: t('registers.retireTitle', { name: status.name }),
      message: joinParts(
        [t('registers.retireMessage'), mayLoseSales && t('registers.retireUnsyncedMessage')],
        ' ',
      ),
      confirmLabel: t('registers.retire'),
      isDestructive: true,
    });
    if (isConfirmed) await sendMutation('retireRegister', { deviceId: status.deviceId });
  };
}
