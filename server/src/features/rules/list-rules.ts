import type { Input } from '@grocer/core/endpoint';
import { type Page, wholeList } from '@grocer/core/page';
import type { rulesApi } from '@grocer/core/rules/api';
import { describeRule } from '@grocer/core/rules/describe-rule';
import type { DescribedRule, Rule } from '@grocer/core/rules/rule';
import { eq } from 'drizzle-orm';
import { LRUCache } from 'lru-cache';
import type { MemberContext, PublicContext } from '../../context';
import type { Db } from '../../db/connect';
import { rules } from '../../db/tables/rules';
import type { StoreRow } from '../../db/tables/stores';
import { loadStore } from '../stores/load-store';
import { loadDescriptionContext } from './rule-references';

const MAX_CACHED_RULES = 20_000;

const ruleCache = new LRUCache<string, Pick<StoreRow, 'pricingRevision'> & { activeRules: Rule[] }>({
  maxSize: MAX_CACHED_RULES,
  sizeCalculation: ({ activeRules }) => 1 + activeRules.length,
});

export async function listRules({ db, store }: MemberContext): Promise<Page<DescribedRule>> {
  const storeRules = await selectRules(db, store.id);
  const context = await loadDescriptionContext(db, store, storeRules);
  return wholeList(storeRules.map((rule) => ({ ...rule, description: describeRule(rule, context) })));
}

export async function listActiveRules(
  { db }: PublicContext,
  { storeId }: Input<typeof rulesApi.listActive>,
): Promise<Page<Rule>> {
  return wholeList(await loadActiveRules(db, await loadStore(db, storeId)));
}

/** Runs a query only when the store's `pricingRevision` has changed since the last call. */
export async function loadActiveRules(db: Db, { id: storeId, pricingRevision }: StoreRow): Promise<Rule[]> {
  const cached = ruleCache.get(storeId);
  if (cached?.pricingRevision === pricingRevision) return cached.activeRules;

  const activeRules = (await selectRules(db, storeId)).filter((rule) => rule.active);
  ruleCache.set(storeId, { pricingRevision, activeRules });
  return activeRules;
}

function selectRules(db: Db, storeId: string): Promise<Rule[]> {
  return db.select().from(rules).where(eq(rules.storeId, storeId)).orderBy(rules.id);
}
