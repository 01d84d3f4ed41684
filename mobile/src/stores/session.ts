import {
  ApiError,
  idSchema,
  membershipSchema,
  type Api,
  type Membership,
  type RouteInput,
  type RouteOutput,
} from '@muselet/domain';
import { z } from 'zod';
import { createAuthorize, type Authorize } from '../services/api/authorize';
import { ignoreError } from '../services/appError';
import type { CoreServices } from '../services/services';
import { loadDeviceId } from '../services/storage/deviceId';
import { createJsonStorage } from '../services/storage/jsonStorage';
import { loadPersistedStore, type PersistedStore } from '../services/storage/persistedStore';
import { eraseShopCache } from '../services/storage/shopStorage';

const REFRESH_TOKEN_KEY = 'refresh-token';

const sessionStateSchema = z.object({
  isSignedIn: z.boolean(),
  /** True if the server ended the last session. */
  wasRevoked: z.boolean(),
  memberships: z.array(membershipSchema),
  activeShopId: idSchema.nullable(),
});
export type SessionState = z.infer<typeof sessionStateSchema>;

const SIGNED_OUT_STATE: SessionState = {
  isSignedIn: false,
  wasRevoked: false,
  memberships: [],
  activeShopId: null,
};

export interface Session {
  store: PersistedStore<SessionState>;
  deviceId: string;
  authorize: Authorize;
  /** Sends the access token and the device id with every request. */
  api: Api;
  /** Starts the session that a code or a passkey has earned. */
  signIn(grant: RouteOutput<'verifyCode'>): Promise<void>;
  signOut(): Promise<void>;
  createShop(input: RouteInput<'createShop'>): Promise<void>;
  /** True for the shop created last, until another is selected. It opens on its empty Catalogue. */
  wasJustCreated(shopId: string): boolean;
  /** Null opens the Shop picker. */
  selectShop(shopId: string | null): Promise<void>;
  /** Also erases the cache of each shop that the user has left. */
  refreshMemberships(): Promise<void>;
}

export function getActiveMembership({ memberships, activeShopId }: SessionState): Membership | null {
  return memberships.find(({ shop }) => shop.id === activeShopId) ?? null;
}

/** Needs no network: a signed-in user starts on the stored memberships. */
export async function loadSession(services: CoreServices): Promise<Session> {
  const { secureStorage } = services;
  const [deviceId, storedToken, store] = await Promise.all([
    loadDeviceId(services),
    secureStorage.getItem(REFRESH_TOKEN_KEY),
    loadPersistedStore(createJsonStorage(services.storage), 'session', sessionStateSchema, SIGNED_OUT_STATE),
  ]);
  let currentAuthorize: Authorize | null = null;
  let createdShopId: string | null = null;

  function activateTokens(refreshToken: string, accessToken: string | null): void {
    const tokenAuthorize = createAuthorize(services.api, { refreshToken, accessToken }, () => {
      if (currentAuthorize === tokenAuthorize)
        store.save({ ...SIGNED_OUT_STATE, wasRevoked: true }).catch(ignoreError);
    });
    currentAuthorize = tokenAuthorize;
  }

  /** The token is deleted only once the server has revoked it, so an offline sign-out is completed later. */
  async function revokeStoredToken(): Promise<void> {
    const refreshToken = await secureStorage.getItem(REFRESH_TOKEN_KEY);
    if (refreshToken === null) return;
    await services.api.request('signOut', { refreshToken });
    if ((await secureStorage.getItem(REFRESH_TOKEN_KEY)) === refreshToken)
      await secureStorage.removeItem(REFRESH_TOKEN_KEY);
  }

  const authorize: Authorize = (send) =>
    currentAuthorize?.(send) ?? Promise.reject(new ApiError('unauthorized', 'No user is signed in'));
  const api: Api = {
    request: (name, input, credentials) =>
      authorize((accessToken) =>
        services.api.request(name, input, { ...credentials, accessToken, deviceId }),
      ),
  };

  if (!store.getState().isSignedIn) revokeStoredToken().catch(ignoreError);
  else if (storedToken === null) await store.save(SIGNED_OUT_STATE);
  else activateTokens(storedToken, null);

  return {
    store,
    deviceId,
    authorize,
    api,
    async signIn({ accessToken, refreshToken, shops }) {
      await revokeStoredToken().catch(ignoreError);
      await secureStorage.setItem(REFRESH_TOKEN_KEY, refreshToken);
      activateTokens(refreshToken, accessToken);
      const onlyShopId = shops.length === 1 ? shops[0]?.shop.id : undefined;
      await store.save({
        isSignedIn: true,
        wasRevoked: false,
        memberships: shops,
        activeShopId: onlyShopId ?? null,
      });
    },
    async signOut() {
      await store.save(SIGNED_OUT_STATE);
      currentAuthorize = null;
      createdShopId = null;
      await revokeStoredToken().catch(ignoreError);
    },
    async createShop(input) {
      const membership = await api.request('createShop', input);
      createdShopId = membership.shop.id;
      const others = store.getState().memberships.filter(({ shop }) => shop.id !== membership.shop.id);
      await store.save({ memberships: [...others, membership], activeShopId: membership.shop.id });
    },
    wasJustCreated: (shopId) => shopId === createdShopId,
    selectShop(activeShopId) {
      createdShopId = null;
      return store.save({ activeShopId });
    },
    async refreshMemberships() {
      const requestAuthorize = currentAuthorize;
      const { shops } = await api.request('listMyShops', {});
      const { isSignedIn, memberships } = store.getState();
      if (!isSignedIn || currentAuthorize !== requestAuthorize) return;
      // The list is saved last, so that an interrupted erasure is repeated.
      const shopIds = new Set(shops.map(({ shop }) => shop.id));
      for (const { shop } of memberships) if (!shopIds.has(shop.id)) await eraseShopCache(services, shop.id);
      await store.save({ memberships: shops });
    },
  };
}
