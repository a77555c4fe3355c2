import type { Zone } from '@grocer/core/delivery/zone';
import type { DescriptionContext } from '@grocer/core/rules/describe-rule';
import { listReferences } from '@grocer/core/rules/references';
import type { RuleFields } from '@grocer/core/rules/rule';
import { useBranchOptions } from '../../data/use-branch-options';
import { useFormat } from '../../data/use-format';
import type { Option } from '../../ui/Chips';
import { useCategories } from '../catalog/queries';
import { useZones } from '../delivery/queries';
import { useSelectedProducts } from '../offers/use-selected-products';
import { usePaymentMethods } from '../payment-methods/queries';

export interface RuleOptions extends DescriptionContext {
  zones: Zone[];
  /** Picker options, by the kind of condition that selects among them. */
  idOptions: Record<'branch' | 'zone' | 'payment_method', Option<string>[]>;
}

/** What a rule can refer to, and the names of everything that `rule` does refer to. */
export function useRuleOptions(rule: RuleFields | undefined): RuleOptions {
  const format = useFormat();
  const zones = useZones().data?.items ?? [];
  const methods = usePaymentMethods().data?.items ?? [];
  const categories = useCategories().data?.items ?? [];
  const products = useSelectedProducts(rule ? listReferences([rule]).product : []).items;
  const idOptions = {
    branch: useBranchOptions().branchOptions,
    zone: zones.map(({ id, name }) => ({ value: id, label: name })),
    payment_method: methods.map(({ id, label }) => ({ value: id, label })),
  };

  const namesById = new Map<string, string>();
  for (const { value, label } of Object.values(idOptions).flat()) namesById.set(value, label);
  for (const { id, name } of [...categories, ...products]) namesById.set(id, name);
  return { zones, idOptions, namesById, formatMoney: format.money, formatTimeOfDay: format.timeOfDay };
}
