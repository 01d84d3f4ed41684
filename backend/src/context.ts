import type { IndexedProduct } from '@muselet/domain';
import type { FastifyBaseLogger } from 'fastify';
import type { SignInLimits } from './auth/signInLimits';
import type { Database } from './db/database';
import type { Mailer } from './mail/mailer';
import type { PasskeyClients } from './passkeys/relyingParty';

export interface Clock {
  now(): Date;
}

/** The dependencies of every route handler and job. */
export interface ServerContext {
  db: Database;
  mailer: Mailer;
  clock: Clock;
  log: FastifyBaseLogger;
  publicUrl: string;
  authSecret: string;
  /** The emails that may create a shop. `*` allows any. */
  signupAllowlist: readonly string[];
  signInLimits: SignInLimits;
  passkeyClients: PasskeyClients;
  productBase: readonly IndexedProduct[];
  generateSignInCode(email: string): string;
  /** Lets `task` finish after the response. A failure is logged, and shutdown waits for it. */
  runInBackground(task: Promise<unknown>): void;
}
