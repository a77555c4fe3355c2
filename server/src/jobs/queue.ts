import { sql } from 'drizzle-orm';
import { fromDrizzle, type JobResultStatus, PgBoss, type QueueOptions } from 'pg-boss';
import type { Logger } from 'pino';
import type { Services } from '../context';
import type { Job, JobQueue } from './job';

interface OpenJobQueue extends JobQueue {
  work: (services: Services, jobs: Job<never>[]) => Promise<void>;
  drain: () => Promise<void>;
  stop: () => Promise<void>;
}

// About three days of retries. The heartbeat frees the jobs of a server that died.
const QUEUE_OPTIONS: QueueOptions = {
  retryLimit: 300,
  retryBackoff: true,
  retryDelayMax: 900,
  heartbeatSeconds: 30,
  deleteAfterSeconds: 24 * 3600,
};

export async function openJobQueue(connectionString: string, log: Logger): Promise<OpenJobQueue> {
  const boss = new PgBoss({ connectionString, max: 2, schedule: false });
  boss.on('error', (err) => log.error({ err }, 'The job queue failed'));
  await boss.start();

  async function startWorker(services: Services, job: Job<never>): Promise<void> {
    await boss.createQueue(job.name, QUEUE_OPTIONS);
    await boss.work<never>(
      job.name,
      {
        pollingIntervalSeconds: 0.5,
        burstWhenBatchFull: !job.isThrottled,
        batchSize: job.concurrency ?? 1,
        perJobResults: true,
      },
      (batch) =>
        Promise.all(batch.map(async ({ id, data }) => ({ id, status: await runJob(services, job, data) }))),
    );
  }

  async function runJob(services: Services, job: Job<never>, payload: never): Promise<JobResultStatus> {
    try {
      await job.run(services, payload);
      return 'completed';
    } catch (err) {
      log.warn({ err, job: job.name }, 'A job failed and will be retried');
      return 'failed';
    }
  }

  return {
    async enqueue(tx, job, payload) {
      await boss.send(job.name, payload, { db: fromDrizzle(tx, sql) });
    },
    async enqueueBatch(tx, job, payloads) {
      if (payloads.length === 0) return;
      await boss.insert(
        job.name,
        payloads.map((data) => ({ data })),
        { db: fromDrizzle(tx, sql) },
      );
    },
    async deleteMatching(tx, job, fields) {
      const db = fromDrizzle(tx, sql);
      const jobIds = (await boss.findJobs(job.name, { data: fields, db })).map(({ id }) => id);
      if (jobIds.length > 0) await boss.deleteJob(job.name, jobIds, { db });
    },
    async work(services, jobs) {
      await Promise.all(jobs.map((job) => startWorker(services, job)));
    },
    async drain() {
      await boss.drain();
    },
    stop: () => boss.stop(),
  };
}
