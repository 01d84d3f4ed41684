import type { LoyaltyRule, PriceList } from '@muselet/domain';
import { useStore } from 'zustand';
import { useShopRuntime } from '../context/ShopContext';
import type { CustomerListing, DeviceCustomer } from '../stores/customers';

/** Returns undefined for null, and once the customer is deleted. */
export function useCustomer(customerId: string | null): DeviceCustomer | undefined {
  return useStore(useShopRuntime().customers.store, (state) => state.byId.get(customerId ?? ''));
}

export function useCustomerListings(): readonly CustomerListing[] {
  return useStore(useShopRuntime().customers.store, (state) => state.listings);
}

export function usePriceLists(): readonly PriceList[] {
  return useStore(useShopRuntime().priceLists.store, (state) => state.listings);
}

export function useLoyaltyRule(): LoyaltyRule {
  return useStore(useShopRuntime().profile, (profile) => profile.loyaltyRule);
}
