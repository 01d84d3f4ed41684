import { sql } from 'kysely';
import type { Database } from '../db/database';

/** A lower number runs first. */
const JOB_PRIORITIES = { sendReceiptEmail: 0, sendCampaignMessage: 1 };

export type JobName = keyof typeof JOB_PRIORITIES;

/**
 * Adds one job for each of `ids`, in the caller's transaction. A payload is only the id of a row, so that no job
 * holds personal data.
 */
export async function enqueueJobs(db: Database, name: JobName, ids: readonly string[]): Promise<void> {
  if (ids.length === 0) return;
  const specs = ids.map((id) => ({ identifier: name, payload: { id }, priority: JOB_PRIORITIES[name] }));
  await sql`
    select count(*) from graphile_worker.add_jobs(
      array(select json_populate_recordset(null::graphile_worker.job_spec, ${JSON.stringify(specs)}))
    )
  `.execute(db);
}
