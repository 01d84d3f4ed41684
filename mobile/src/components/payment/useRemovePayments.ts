import { joinParts, sumPayments, type Payment } from '@muselet/domain';
import { useLocale } from '../../context/LocaleContext';
import { useShopRuntime } from '../../context/ShopContext';
import { requestConfirmation } from '../ui';

/** Returns a function that removes tenders after a confirmation, and resolves to whether it did. */
export function useRemovePayments(): (payments: readonly Payment[]) => Promise<boolean> {
  const { t, format } = useLocale();
  const { checkout } = useShopRuntime();
  return async (payments) => {
    const cardCents = sumPayments(payments.filter(({ method }) => method === 'card'));
    const otherCents = sumPayments(payments) - cardCents;
    const isConfirmed = await requestConfirmation({
      title: t('payment.cancelTitle', { count: payments.length }),
      message: joinParts(
        [
          cardCents > 0 && t('payment.cancelCardMessage', { amount: format.money(cardCents) }),
          otherCents > 0 && t('payment.cancelOtherMessage', { amount: format.money(otherCents) }),
        ],
        ' ',
      ),
      confirmLabel: cardCents > 0 ? t('payment.cancelledOnTerminal') : t('payment.cancelPayment'),
      cancelLabel: t('payment.keepPayment'),
      isDestructive: true,
    });
    if (isConfirmed) await checkout.removePayments(payments);
    return isConfirmed;
  };
}
