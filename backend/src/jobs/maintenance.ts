import { sql } from 'kysely';
import { deleteExpiredAuthRows } from '../auth/expiredRows';
import { CLAIM_TIMEOUT_MS } from '../campaigns/sendCampaignMessage';
import { deleteUnusedPhotos } from '../catalogue/photos';
import type { ServerContext } from '../context';

/** The queue itself would wait four hours before it retries the jobs of a process that was killed. */
export async function unlockAbandonedJobs({ db }: ServerContext): Promise<void> {
  await sql`
    select graphile_worker.force_unlock_workers(array(
      select distinct locked_by from graphile_worker.jobs where locked_at < now() - ${CLAIM_TIMEOUT_MS} * interval '1 millisecond'
    ))
  `.execute(db);
}

export const MAINTENANCE_JOBS = { unlockAbandonedJobs, deleteExpiredAuthRows, deleteUnusedPhotos };

export const MAINTENANCE_CRONTAB = [
  '* * * * * unlockAbandonedJobs',
  '7 * * * * deleteExpiredAuthRows',
  '17 3 * * * deleteUnusedPhotos',
].join('\n');
