import type { z } from 'zod';
import { accountRoutes } from './accountRoutes';
import { campaignRoutes } from './campaignRoutes';
import { catalogueRoutes } from './catalogueRoutes';
import { customerRoutes } from './customerRoutes';
import { passkeyRoutes } from './passkeyRoutes';
import { reportRoutes } from './reportRoutes';
import { staffRoutes } from './staffRoutes';
import { statisticsRoutes } from './statisticsRoutes';
import { syncRoutes } from './syncRoutes';

/** The HTTP contract. The backend, the HTTP client and the fake all derive from this table. */
export const ROUTES = {
  ...accountRoutes,
  ...syncRoutes,
  ...reportRoutes,
  ...staffRoutes,
  ...catalogueRoutes,
  ...customerRoutes,
  ...campaignRoutes,
  ...statisticsRoutes,
  ...passkeyRoutes,
};

export type RouteName = keyof typeof ROUTES;
export type RouteInput<Name extends RouteName> = z.input<(typeof ROUTES)[Name]['input']>;
export type ParsedRouteInput<Name extends RouteName> = z.output<(typeof ROUTES)[Name]['input']>;
export type RouteOutput<Name extends RouteName> = z.output<(typeof ROUTES)[Name]['output']>;

export interface Credentials {
  accessToken?: string;
  shopId?: string;
  deviceId?: string;
}

export interface Api {
  /** Rejects with an `ApiError`. */
  request<Name extends RouteName>(
    name: Name,
    input: RouteInput<Name>,
    credentials?: Credentials,
  ): Promise<RouteOutput<Name>>;
}
