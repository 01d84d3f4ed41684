import type { Mailer } from '@muselet/backend/mail/mailer';
import type { Member, ParsedRouteInput, RouteName, RouteOutput, ROUTES } from '@muselet/domain';
import type { FakeDatabase, Session, ShopState } from './state';
import type { UnsupportedRouteName } from './unsupportedRoutes';

export interface PublicContext {
  db: FakeDatabase;
  mailer: Mailer;
  now: string;
}

interface UserContext extends PublicContext {
  session: Session;
}

export interface ShopContext extends UserContext {
  state: ShopState;
  member: Member;
  deviceId: string;
}

export type ContextByAccess = { public: PublicContext; user: UserContext } & Record<
  'member' | 'owner',
  ShopContext
>;

/** A handler that writes is synchronous, so it needs no lock. */
export type FakeHandlers = {
  [Name in Exclude<RouteName, UnsupportedRouteName>]: (
    context: ContextByAccess[(typeof ROUTES)[Name]['access']],
    input: ParsedRouteInput<Name>,
  ) => RouteOutput<Name> | Promise<RouteOutput<Name>>;
};
