import type { Role } from '@grocer/core/team/roles';
import type { Database } from './db/connect';
import type { IdempotentRequest } from './db/idempotency';
import type { BranchRow, StoreRow } from './db/tables/stores';
import type { TillKeyRow } from './db/tables/tills';
import type { JobQueue } from './jobs/job';
import type { Ports } from './ports';
import type { SessionTokens } from './access/session-tokens';
import type { Settings } from './settings';

/** What every action, job and sweep works with. */
export interface Services extends Ports {
  db: Database;
  jobs: JobQueue;
  settings: Settings;
  tokens: SessionTokens;
}

export interface PublicContext extends Services {
  clientAddress: string;
  idempotent?: IdempotentRequest | undefined;
}

export interface TillContext extends PublicContext {
  tillKey: TillKeyRow;
}

export interface UserContext extends PublicContext {
  userId: string;
  sessionId: string;
}

export interface Member {
  userId: string;
  role: Role;
}

export type BranchState = Pick<BranchRow, 'id' | 'open'>;

export interface MemberContext extends UserContext, Member {
  store: StoreRow;
  /** In creation order, as they were when the request began. */
  branches: BranchState[];
}

/** Whoever a change is recorded against: a person, or with no id the server itself. */
export interface Actor extends Services {
  userId: string | null;
}
