import { scaleHalfUp } from '../decimal';
import type { Money } from '../money';
import { toThousandths } from '../quantity';
import type { Percent } from './settings';

export const HUNDRED_PERCENT = toThousandths(100);

export function getPercentage(amount: Money, rate: Percent): Money {
  return scaleHalfUp(amount, toThousandths(rate), HUNDRED_PERCENT);
}
