import {
  assertMemberChangeAllowed,
  assertNotYetMember,
  deriveMemberName,
  type Member,
  type Role,
} from '@muselet/domain';
import { randomUUID } from 'node:crypto';
import { listMemberships, upsertUser } from './accounts';
import type { FakeHandlers } from './handlerTypes';
import {
  createShopState,
  listCurrentMembers,
  markProfileChanged,
  requireRow,
  type ShopState,
  type User,
} from './state';

/** A removed member who returns keeps the same id. */
function upsertMember(state: ShopState, { id: userId, email }: User, role: Role): Member {
  const stored = [...state.members.values()].find((member) => member.userId === userId);
  const name = deriveMemberName(email);
  const member = { id: randomUUID(), shopId: state.shop.id, userId, email, name, ...stored, role };
  state.members.set(member.id, member);
  state.removedMemberIds.delete(member.id);
  return member;
}

export const shopHandlers = {
  createShop({ db, session }, { requestId = randomUUID(), ...fields }) {
    const replayedShopId = db.shopIdsByRequestId.get(requestId);
    const replayed = listMemberships(db, session.user).find(({ shop }) => shop.id === replayedShopId);
    if (replayed !== undefined) return replayed;

    const shop = { ...fields, id: randomUUID(), zCounter: 0 };
    const state = createShopState(db, shop);
    db.shops.set(shop.id, state);
    db.shopIdsByRequestId.set(requestId, shop.id);
    return { shop, member: upsertMember(state, session.user, 'owner') };
  },

  updateShop({ state }, fields) {
    state.shop = { ...state.shop, ...fields };
    markProfileChanged(state);
    return state.shop;
  },

  listMembers: ({ state }) => ({
    members: listCurrentMembers(state).sort(
      (left, right) => right.role.localeCompare(left.role) || left.name.localeCompare(right.name),
    ),
  }),

  inviteMember({ db, state }, { email, role }) {
    assertNotYetMember(listCurrentMembers(state), email);
    markProfileChanged(state);
    return upsertMember(state, upsertUser(db, email), role);
  },

  updateMember({ state }, { id, name, role }) {
    assertMemberChangeAllowed(listCurrentMembers(state), id, role);
    state.members.set(id, { ...requireRow(state.members.get(id), `member ${id}`), name, role });
    markProfileChanged(state);
  },

  removeMember({ state }, { id }) {
    assertMemberChangeAllowed(listCurrentMembers(state), id, null);
    state.removedMemberIds.add(id);
    markProfileChanged(state);
  },
} satisfies Partial<FakeHandlers>;
