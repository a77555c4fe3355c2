import type { FileLayout } from '@grocer/core/imports/catalog-import';
import type { DecimalMark } from '@grocer/core/imports/numbers';
import type { Option } from '../../ui/Chips';

export function listSheetOptions({ sheetNames }: FileLayout): Option<string>[] {
  return sheetNames.map((name) => ({ value: name, label: name }));
}

/** Labels each mark with the value that it gives `ambiguousNumber`. Empty if the file has no such number. */
export function listDecimalMarkOptions({ ambiguousNumber }: FileLayout): Option<DecimalMark>[] {
  if (!ambiguousNumber) return [];
  const [whole = '', fraction = ''] = ambiguousNumber.split(/[.,]/);
  const hasComma = ambiguousNumber.includes(',');
  const decimalValue = Number(fraction) === 0 ? whole : `Between ${whole} and ${Number(whole) + 1}`;
  return [
    { value: hasComma ? '.' : ',', label: `${whole}${fraction} (thousands)` },
    { value: hasComma ? ',' : '.', label: `${decimalValue} (decimals)` },
  ];
}
