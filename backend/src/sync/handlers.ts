import type { Handlers } from '../http/handlerTypes';
import { pullChanges } from './pullChanges';
import { pushRecords } from './pushRecords';

export const syncHandlers = { pushRecords, pullChanges } satisfies Partial<Handlers>;
