import type { Handlers } from '../http/handlerTypes';
import { applyRecords } from './applyRecords';
import { pullChanges } from './pullChanges';

export const syncHandlers = { pushRecords: applyRecords, pullChanges } satisfies Partial<Handlers>;
