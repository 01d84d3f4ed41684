import type { Language } from '../common/language';
import type { PaymentMethod } from '../payment/payment';
import type { RefundReason } from '../sale/sale';

// The app's translations and the documents that the backend writes share these labels.

export const PAYMENT_METHOD_LABELS: Record<Language, Record<PaymentMethod, string>> = {
  en: { cash: 'Cash', card: 'Card', cheque: 'Cheque', voucher: 'Voucher', points: 'Points' },
  fr: { cash: 'Espèces', card: 'Carte', cheque: 'Chèque', voucher: 'Bon', points: 'Points' },
};

export const REFUND_REASON_LABELS: Record<Language, Record<RefundReason, string>> = {
  en: {
    returned: 'Returned',
    corked: 'Corked',
    damaged: 'Damaged',
    entry_error: 'Rung up by mistake',
    payment_correction: 'Payment correction',
    other: 'Other',
  },
  fr: {
    returned: 'Retour client',
    corked: 'Bouchonné',
    damaged: 'Abîmé',
    entry_error: 'Erreur de saisie',
    payment_correction: 'Correction du règlement',
    other: 'Autre',
  },
};
