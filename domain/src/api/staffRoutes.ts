import { z } from 'zod';
import { emailSchema } from '../common/fields';
import { languageSchema } from '../common/language';
import { memberSchema, roleSchema } from '../shop/member';
import { emptyInputSchema, idInputSchema, MAIL_ROUTE_TIMEOUT_MS, type RouteTable } from './routeDefinition';

export const staffRoutes = {
  listMembers: {
    method: 'GET',
    path: '/members',
    access: 'owner',
    input: emptyInputSchema,
    output: z.object({ members: z.array(memberSchema) }),
  },
  inviteMember: {
    method: 'POST',
    path: '/members',
    access: 'owner',
    input: z.object({ email: emailSchema, role: roleSchema, language: languageSchema.default('fr') }),
    output: memberSchema,
    timeoutMs: MAIL_ROUTE_TIMEOUT_MS,
  },
  updateMember: {
    method: 'PUT',
    path: '/members/:id',
    access: 'owner',
    input: memberSchema.pick({ id: true, name: true, role: true }),
    output: z.void(),
  },
  removeMember: {
    method: 'DELETE',
    path: '/members/:id',
    access: 'owner',
    input: idInputSchema,
    output: z.void(),
  },
} as const satisfies RouteTable;
