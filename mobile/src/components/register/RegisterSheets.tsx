import { priceCentsSchema } from '@muselet/domain';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { useLocale } from '../../context/LocaleContext';
import { useRegisterActions } from '../../context/RegisterActionsContext';
import { useCartName } from '../../hooks/useCart';
import { createAmountField } from '../../utils/formFields';
import { CustomerPicker } from '../customers/CustomerPicker';
import { PaymentScreen } from '../payment/PaymentScreen';
import { RegisterSetupSheet } from '../registers/RegisterSetupSheet';
import { BarcodeMatchSheet } from '../scanner/BarcodeMatchSheet';
import { ScannerOverlay } from '../scanner/ScannerOverlay';
import { PromptSheet, Sheet } from '../ui';
import { CartDiscountSheet } from './CartDiscountSheet';
import { CartLines } from './CartLines';
import { CartSummary, CartTools } from './CartSummary';
import { LineSheet } from './LineSheet';
import { ParkedOrdersSheet } from './ParkedOrdersSheet';
import { ParkSheet } from './ParkSheet';
import type { RegisterSheet } from './registerActions';
import { ScannedLines } from './ScannedLines';

function RegisterSheetView({ sheet, isCovered }: { sheet: RegisterSheet; isCovered: boolean }): ReactNode {
  const { t } = useLocale();
  const { closeSheet, addItem, addBarcode } = useRegisterActions();
  const cartName = useCartName();
  const onClose = (): void => closeSheet(sheet);

  switch (sheet.kind) {
    case 'cart':
      return (
        <Sheet
          title={t('register.cart')}
          subtitle={cartName ?? undefined}
          headerAction={<CartTools />}
          footer={<CartSummary />}
          onClose={onClose}
        >
          <CartLines />
        </Sheet>
      );
    case 'line':
      return <LineSheet line={sheet.line} onClose={onClose} />;
    case 'discount':
      return <CartDiscountSheet onClose={onClose} />;
    case 'customer':
      return <CustomerPicker onClose={onClose} />;
    case 'park':
      return <ParkSheet onClose={onClose} />;
    case 'parked':
      return <ParkedOrdersSheet onClose={onClose} />;
    case 'payment':
      return <PaymentScreen onClose={onClose} />;
    case 'setup':
      return <RegisterSetupSheet onClose={onClose} />;
    case 'scanner':
      return (
        <ScannerOverlay onScan={addBarcode} isPaused={isCovered} onClose={onClose}>
          <ScannedLines />
        </ScannerOverlay>
      );
    case 'barcode':
      return (
        <BarcodeMatchSheet
          barcode={sheet.barcode}
          onSelect={addItem}
          onCreateItem={() =>
            router.navigate({ pathname: '/items/new', params: { barcode: sheet.barcode, addTo: 'cart' } })
          }
          onClose={onClose}
        />
      );
    case 'openPrice':
      return (
        <PromptSheet
          title={sheet.item.name}
          field={{ label: t('items.price'), kind: 'decimal', unit: '€' }}
          schema={createAmountField(priceCentsSchema)}
          submitLabel={t('register.addToCart')}
          onSubmit={(priceCents) => addItem(sheet.item, priceCents)}
          onClose={onClose}
        />
      );
  }
}

export function RegisterSheets(): ReactNode {
  const sheets = useStore(useRegisterActions().sheets);
  return sheets.map((sheet, index) => (
    <RegisterSheetView key={sheet.kind} sheet={sheet} isCovered={index < sheets.length - 1} />
  ));
}
