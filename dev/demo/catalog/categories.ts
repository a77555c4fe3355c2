import type { CategoryIcon } from '@grocer/core/catalog/category';
import type { BaseKind } from '@grocer/core/catalog/kinds';

export interface DemoCategory {
  name: string;
  icon: CategoryIcon;
  baseKind: BaseKind;
  skuPrefix: string;
  /** Undefined for zero-rated food. */
  taxRate?: number;
  /** Background color of the category's product pictures. */
  background: string;
}

export const BUNDLE_CATEGORY: DemoCategory = {
  name: 'Boxes',
  icon: 'gifts',
  baseKind: 'bundle',
  skuPrefix: 'BOX',
  background: '#f3eee2',
};

/** In aisle order. */
export const CATEGORIES: DemoCategory[] = [
  { name: 'Fruit', icon: 'fruit', baseKind: 'produce', skuPrefix: 'FRU', background: '#fdeee4' },
  { name: 'Vegetables', icon: 'vegetables', baseKind: 'produce', skuPrefix: 'VEG', background: '#ebf4e2' },
  { name: 'Bakery', icon: 'bakery', baseKind: 'grocery', skuPrefix: 'BAK', background: '#faf0de' },
  { name: 'Dairy and eggs', icon: 'dairy', baseKind: 'grocery', skuPrefix: 'DAI', background: '#dfecf7' },
  { name: 'Meat and fish', icon: 'meat', baseKind: 'grocery', skuPrefix: 'MEA', background: '#fbe9e7' },
  { name: 'Pantry', icon: 'pantry', baseKind: 'packaged', skuPrefix: 'PAN', background: '#f5edda' },
  { name: 'Tins and jars', icon: 'tins', baseKind: 'packaged', skuPrefix: 'TIN', background: '#f0ece4' },
  { name: 'Frozen', icon: 'frozen', baseKind: 'packaged', skuPrefix: 'FRO', background: '#e0f1f5' },
  {
    name: 'Snacks and sweets',
    icon: 'snacks',
    baseKind: 'packaged',
    skuPrefix: 'SNA',
    taxRate: 20,
    background: '#f9e9f0',
  },
  {
    name: 'Drinks',
    icon: 'drinks',
    baseKind: 'packaged',
    skuPrefix: 'DRI',
    taxRate: 20,
    background: '#e0f0ea',
  },
  {
    name: 'Household',
    icon: 'household',
    baseKind: 'essential',
    skuPrefix: 'HOU',
    taxRate: 20,
    background: '#e1e6f5',
  },
  {
    name: 'Health and baby',
    icon: 'health',
    baseKind: 'essential',
    skuPrefix: 'HEA',
    taxRate: 20,
    background: '#eee8f7',
  },
  {
    name: 'Pets and flowers',
    icon: 'pets',
    baseKind: 'essential',
    skuPrefix: 'PET',
    taxRate: 20,
    background: '#eef2e0',
  },
  BUNDLE_CATEGORY,
];
