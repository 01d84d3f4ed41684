import type { FastifyInstance } from 'fastify';
import { Logger, run, type Runner, type Task } from 'graphile-worker';
import type { Pool } from 'pg';
import { sendCampaignMessage } from '../campaigns/sendCampaignMessage';
import type { ServerContext } from '../context';
import { redactEmails } from '../http/logging';
import { sendReceiptEmail } from '../receipts/receiptEmails';
import type { JobName } from './jobQueue';
import { MAINTENANCE_CRONTAB, MAINTENANCE_JOBS } from './maintenance';

const JOB_CONCURRENCY = 4;

/** A job that throws is retried with exponential backoff. `attempt` starts at 1. */
type Job = (context: ServerContext, id: string, attempt: number) => Promise<void>;

const JOBS: Record<JobName, Job> = { sendReceiptEmail, sendCampaignMessage };

function createTask(context: ServerContext, runJob: Job): Task {
  return async (payload, { job }) => {
    try {
      await runJob(context, (payload as { id: string }).id, job.attempts);
    } catch (error) {
      // The queue stores the message of a failure.
      throw new Error(redactEmails((error as Error).message), { cause: error });
    }
  };
}

/** Runs queued jobs from the time `server` is ready until it closes. */
export function registerJobRunner(server: FastifyInstance, context: ServerContext, pool: Pool): void {
  const taskList = Object.fromEntries(
    Object.entries({ ...JOBS, ...MAINTENANCE_JOBS }).map(([name, runJob]) => [
      name,
      createTask(context, runJob),
    ]),
  );
  const logger = new Logger(() => (level: string, message) => {
    if (level === 'error' || level === 'warning') context.log.warn(redactEmails(message));
  });
  let runner: Runner | undefined;

  server.addHook('onReady', async () => {
    runner = await run({
      pgPool: pool,
      taskList,
      crontab: MAINTENANCE_CRONTAB,
      concurrency: JOB_CONCURRENCY,
      noHandleSignals: true,
      logger,
    });
  });
  server.addHook('onClose', async () => {
    await runner?.stop();
  });
}
