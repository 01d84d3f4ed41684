import type { UseQueryResult } from '@tanstack/react-query';
import { fetchSale, type SaleView } from '../stores/saleHistory';
import { useShopQuery } from './useShopQuery';

export function useSale(id: string): UseQueryResult<SaleView> {
  return useShopQuery(['sale', id], (runtime) => fetchSale(runtime, id));
}
