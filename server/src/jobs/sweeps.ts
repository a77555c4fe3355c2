import type { Services } from '../context';
import { repeat, type Repeating } from './repeat';

/** Acts on deadlines kept in columns. Every server runs it, so two at once must be harmless. */
export type Sweep = (services: Services) => Promise<void>;

const PAUSE_MS = 15_000;

export function startSweeps(services: Services, sweeps: Sweep[]): Repeating {
  const running = sweeps.map((sweep) =>
    repeat(
      () => sweep(services),
      PAUSE_MS,
      (err) => services.log.error({ err, sweep: sweep.name }, 'A sweep failed'),
    ),
  );
  return {
    async runNow() {
      await Promise.all(running.map((sweep) => sweep.runNow()));
    },
    async stop() {
      await Promise.all(running.map((sweep) => sweep.stop()));
    },
  };
}
