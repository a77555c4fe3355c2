export const BASE_KINDS = ['grocery', 'produce', 'essential', 'packaged', 'bundle'] as const;
export type BaseKind = (typeof BASE_KINDS)[number];

export const BASE_KIND_LABELS: Record<BaseKind, string> = {
  grocery: 'Groceries',
  produce: 'Fresh produce',
  essential: 'Essentials',
  packaged: 'Packaged goods',
  bundle: 'Bundles',
};

export function isBundle({ baseKind }: { baseKind: BaseKind }): boolean {
  return baseKind === 'bundle';
}
