import type { PaymentMethod } from '@muselet/domain';
import type { IconName } from '../components/ui/Icon';

export const PAYMENT_METHOD_STYLES: Record<PaymentMethod, { icon: IconName; color: string }> = {
  cash: { icon: 'cash-outline', color: '#047857' },
  card: { icon: 'card-outline', color: '#1E40AF' },
  cheque: { icon: 'create-outline', color: '#B45309' },
  voucher: { icon: 'ticket-outline', color: '#6D28D9' },
  points: { icon: 'star-outline', color: '#8A1C3F' },
};
