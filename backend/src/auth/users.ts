import type { ServerContext } from '../context';
import type { Database } from '../db/database';

export function canCreateShop({ signupAllowlist }: ServerContext, email: string): boolean {
  return signupAllowlist.includes('*') || signupAllowlist.includes(email);
}

export async function canSignIn(context: ServerContext, email: string): Promise<boolean> {
  const member = await context.db
    .selectFrom('members')
    .innerJoin('users', 'users.id', 'members.userId')
    .select('members.id')
    .where('users.email', '=', email)
    .where('removedAt', 'is', null)
    .executeTakeFirst();
  return member !== undefined || canCreateShop(context, email);
}

/** Returns the id of the user with `email`, creating the user if needed. */
export async function upsertUser(db: Database, email: string): Promise<string> {
  const user = await db
    .insertInto('users')
    .values({ email })
    .onConflict((conflict) => conflict.column('email').doUpdateSet({ email }))
    .returning('id')
    .executeTakeFirstOrThrow();
  return user.id;
}
