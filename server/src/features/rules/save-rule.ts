import type { Input, Output } from '@grocer/core/endpoint';
import { Refusal } from '@grocer/core/refusal';
import type { rulesApi } from '@grocer/core/rules/api';
import { describeRule } from '@grocer/core/rules/describe-rule';
import type { Rule, RuleFields } from '@grocer/core/rules/rule';
import { and, eq, type SQL } from 'drizzle-orm';
import type { MemberContext } from '../../context';
import { found, one } from '../../db/rows';
import { rules } from '../../db/tables/rules';
import type { Tx } from '../../db/transact';
import { recordAuditEvent } from '../audit/record-audit-event';
import { changePricing } from '../stores/pricing-revision';
import { checkReferences, loadDescriptionContext } from './rule-references';

const MAX_RULE_COUNT = 100;

export function createRule(ctx: MemberContext, fields: RuleFields): Promise<Rule> {
  const storeId = ctx.store.id;
  return changePricing(ctx, async (tx) => {
    await checkReferences(tx, storeId, fields);
    if ((await tx.$count(rules, eq(rules.storeId, storeId))) >= MAX_RULE_COUNT) {
      throw new Refusal('limit_reached', `A store can have ${MAX_RULE_COUNT} rules. Delete one first.`);
    }
    const insert = tx.insert(rules).values({ ...fields, storeId });
    const rule = one(await insert.returning());
    await auditRule(tx, ctx, rule, 'created');
    return rule;
  });
}

export function updateRule(
  ctx: MemberContext,
  { ruleId, ...fields }: Input<typeof rulesApi.update>,
): Promise<Rule> {
  return changePricing(ctx, async (tx) => {
    await checkReferences(tx, ctx.store.id, fields);
    const rule = found(await tx.update(rules).set(fields).where(matchRule(ctx, ruleId)).returning(), 'rule');
    await auditRule(tx, ctx, rule, 'changed');
    return rule;
  });
}

export function deleteRule(
  ctx: MemberContext,
  { ruleId }: Input<typeof rulesApi.delete>,
): Promise<Output<typeof rulesApi.delete>> {
  return changePricing(ctx, async (tx) => {
    const rule = found(await tx.delete(rules).where(matchRule(ctx, ruleId)).returning(), 'rule');
    await auditRule(tx, ctx, rule, 'deleted');
    return {};
  });
}

function matchRule({ store }: MemberContext, ruleId: string): SQL | undefined {
  return and(eq(rules.storeId, store.id), eq(rules.id, ruleId));
}

async function auditRule(
  tx: Tx,
  ctx: MemberContext,
  rule: Rule,
  action: 'created' | 'changed' | 'deleted',
): Promise<void> {
  const sentence = describeRule(rule, await loadDescriptionContext(tx, ctx.store, [rule]));
  const description = `the ${rule.active ? 'rule' : 'paused rule'} "${sentence}"`;
  await recordAuditEvent(tx, ctx, { type: 'offer', action, description });
}
