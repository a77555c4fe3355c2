import { setTimeout as sleep } from 'node:timers/promises';

/** Switches that tests set to make the fake gateway misbehave. */
export interface GatewayFaults {
  /** Every call rejects, and changes nothing. */
  unreachable: boolean;
  /** Every write takes effect, and then rejects as if its response was lost. */
  timesOut: boolean;
  responseDelayMs: number;
  /** How many times each notification is delivered: 0 drops it, 2 duplicates it. */
  notificationCount: number;
}

export const NO_FAULTS: Readonly<GatewayFaults> = {
  unreachable: false,
  timesOut: false,
  responseDelayMs: 0,
  notificationCount: 1,
};

export async function runRead<Result>(
  faults: GatewayFaults,
  operation: () => Promise<Result>,
): Promise<Result> {
  if (faults.unreachable) throw new Error('The fake gateway is unreachable');
  const result = await operation();
  await sleep(faults.responseDelayMs);
  return result;
}

export async function runWrite<Result>(
  faults: GatewayFaults,
  operation: () => Promise<Result>,
): Promise<Result> {
  const result = await runRead(faults, operation);
  if (faults.timesOut) throw new Error('The fake gateway timed out');
  return result;
}
