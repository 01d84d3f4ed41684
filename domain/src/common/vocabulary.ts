import type { ExportType } from '../api/statisticsRoutes';
import type { ItemType, WineColor } from '../catalogue/item';
import type { ImportKind } from '../import/importTypes';
import type { PaymentMethod } from '../payment/payment';
import type { RefundReason } from '../sale/sale';
import type { Language } from './language';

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

export const ITEM_TYPE_LABELS: Record<Language, Record<ItemType, string>> = {
  en: { wine: 'Wine', beer: 'Beer', spirit: 'Spirit', other: 'Other' },
  fr: { wine: 'Vin', beer: 'Bière', spirit: 'Spiritueux', other: 'Autre' },
};

export const WINE_COLOR_LABELS: Record<Language, Record<WineColor, string>> = {
  en: { red: 'Red', white: 'White', rose: 'Rosé', sparkling: 'Sparkling' },
  fr: { red: 'Rouge', white: 'Blanc', rose: 'Rosé', sparkling: 'Bulles' },
};

export const EXPORT_LABELS: Record<Language, Record<ExportType | ImportKind, string>> = {
  en: {
    journal: 'Sales journal',
    vat: 'VAT summary',
    payments: 'Payments',
    items: 'Catalogue',
    customers: 'Customers',
  },
  fr: {
    journal: 'Journal des ventes',
    vat: 'Récapitulatif de TVA',
    payments: 'Règlements',
    items: 'Catalogue',
    customers: 'Clients',
  },
};
