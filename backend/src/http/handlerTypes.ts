import type { Member, ParsedRouteInput, RouteName, RouteOutput, ROUTES } from '@muselet/domain';
import type { ServerContext } from '../context';

export interface UserContext extends ServerContext {
  user: { id: string; email: string };
  sessionId: string;
}

export interface ShopContext extends UserContext {
  shopId: string;
  member: Member;
  deviceId: string;
}

interface ContextByAccess {
  public: ServerContext;
  user: UserContext;
  member: ShopContext;
  owner: ShopContext;
}

/** A handler receives only what its route's `access` has proven. */
export type Handlers = {
  [Name in RouteName]: (
    context: ContextByAccess[(typeof ROUTES)[Name]['access']],
    input: ParsedRouteInput<Name>,
  ) => Promise<RouteOutput<Name>>;
};
