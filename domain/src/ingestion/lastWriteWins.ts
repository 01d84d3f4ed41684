import { toCanonicalJson, type Sha256 } from '../ledger/hashing';
import { MAX_PUSH_RECORDS } from '../limits';
import { clampTimestamp } from '../time/businessDay';

/** Covers a full push of edits to one entity, and the edits that other devices make before its retry. */
const MAX_EDIT_DIGESTS = MAX_PUSH_RECORDS + 50;
const EDIT_DIGEST_LENGTH = 16;

export interface EditHistory {
  /** By field name, the time of the edit that set it, in epoch milliseconds. */
  fieldTimes: Record<string, number>;
  /** Identifies the latest edits. A replayed future-dated edit would otherwise win again with a later arrival time. */
  digests: string[];
}

export interface Versioned<Entity> {
  entity: Entity;
  history: EditHistory;
}

interface Edit {
  id: string;
  updatedAt: string;
}

export function createVersioned<Entity>(entity: Entity): Versioned<Entity> {
  return { entity, history: { fieldTimes: {}, digests: [] } };
}

function computeEditDigest(edit: Edit, sha256: Sha256): string {
  return sha256(toCanonicalJson(edit)).slice(0, EDIT_DIGEST_LENGTH);
}

export function isReplayedEdit({ history }: Versioned<unknown>, edit: Edit, sha256: Sha256): boolean {
  return history.digests.includes(computeEditDigest(edit, sha256));
}

/** Applies each field of `edit` unless a later edit has set it. `edit.updatedAt` is capped at `now`. */
export function mergeEdit<Entity extends Edit>(
  { entity, history }: Versioned<Entity>,
  edit: Edit & Partial<Entity>,
  { now, sha256 }: { now: string; sha256: Sha256 },
): Versioned<Entity> {
  const { id: _id, updatedAt, ...fields } = edit;
  const editTime = Date.parse(clampTimestamp(updatedAt, null, now));
  const winningFields = Object.entries(fields).filter(
    ([name]) => editTime >= (history.fieldTimes[name] ?? -Infinity),
  );
  const fieldTimes = {
    ...history.fieldTimes,
    ...Object.fromEntries(winningFields.map(([name]) => [name, editTime])),
  };
  return {
    entity: {
      ...entity,
      ...Object.fromEntries(winningFields),
      updatedAt: new Date(Math.max(editTime, ...Object.values(fieldTimes))).toISOString(),
    },
    history: {
      fieldTimes,
      digests: [...history.digests, computeEditDigest(edit, sha256)].slice(-MAX_EDIT_DIGESTS),
    },
  };
}
