import type { Shop } from '@muselet/domain';
import { createContext } from 'react';
import { useStore } from 'zustand';
import type { ShopRuntime } from '../stores/shopRuntime';
import { useRequiredContext } from './useRequiredContext';

export const ShopContext = createContext<ShopRuntime | null>(null);

export function useShopRuntime(): ShopRuntime {
  return useRequiredContext(ShopContext, 'ShopContext');
}

export function useShop(): Shop {
  return useStore(useShopRuntime().profile, (profile) => profile.shop);
}

export function useIsOwner(): boolean {
  return useStore(useShopRuntime().profile, (profile) => profile.member.role === 'owner');
}

export function useIsOffline(): boolean {
  return useStore(useShopRuntime().sync.store, (status) => status.isOffline);
}
