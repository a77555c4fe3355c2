import type { QuotableLine, Quote } from '@grocer/core/checkout/quote-order';
import { describeCondition } from '@grocer/core/rules/describe-rule';
import { matchesCondition, type OrderFacts } from '@grocer/core/rules/match-condition';
import type { RuleFields } from '@grocer/core/rules/rule';
import { joinNames } from '@grocer/core/words';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleMinus from 'lucide-react-native/icons/circle-minus';
import type { ReactElement } from 'react';
import { Banner } from '../../ui/Banner';
import { Card } from '../../ui/Card';
import { AgeCheckNotice, RefusalNotices } from '../cart/RuleNotices';
import { OrderTotals } from '../payments/OrderTotals';
import { EFFECT_OPTIONS } from './clause-options';
import type { RuleOptions } from './use-rule-options';

interface SampleResultProps {
  rule: RuleFields;
  quote: Quote<QuotableLine>;
  facts: OrderFacts;
  options: RuleOptions;
}

export function SampleResult({ rule, quote, facts, options }: SampleResultProps): ReactElement {
  const unmetClauses = rule.conditions
    .filter((condition) => !matchesCondition(condition, { ...facts, ...quote }))
    .map((condition) => describeCondition(condition, options));
  const hiddenMethods = quote.hiddenPaymentMethodIds.flatMap((id) => options.namesById.get(id) ?? []);

  return (
    <>
      {unmetClauses.length === 0 ? (
        <Banner tone="green" icon={CircleCheck} title="The rule applies" />
      ) : (
        <Banner
          tone="neutral"
          icon={CircleMinus}
          title="The rule doesn't apply"
          detail={`It does when ${unmetClauses.join(' and ')}.`}
        />
      )}
      <RefusalNotices messages={quote.refusalMessages} />
      <AgeCheckNotice minimumAge={quote.minimumAge} />
      {hiddenMethods.length > 0 && (
        <Banner
          {...EFFECT_OPTIONS.hide_payment_method}
          title={`Checkout hides ${joinNames(hiddenMethods, 'and')}`}
        />
      )}
      <Card>
        <OrderTotals totals={quote} />
      </Card>
    </>
  );
}
