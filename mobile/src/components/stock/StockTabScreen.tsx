import type { ReactNode } from 'react';
import { StockScreen } from './StockScreen';

/** A cashier has Stock in place of the Catalogue tab. */
export function StockTabScreen(): ReactNode {
  return <StockScreen isTab />;
}
