import type { CartProblem } from '@grocer/core/cart/price-cart';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { Button } from '../../ui/Button';
import { Row, Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';
import { radius } from '../../ui/tokens';
import { useCart } from './cart-store';

/** Lists what is short, sold out or withdrawn. The cart changes only when the customer agrees. */
export function CartProblems({ problems }: { problems: CartProblem[] }): ReactElement | null {
  const { ink, tint } = useTheme().tones.amber;
  const applyChanges = useCart((cart) => cart.applyChanges);

  if (problems.length === 0) return null;
  return (
    <Stack
      role="status"
      aria-label="Not available"
      pad="lg"
      style={{ backgroundColor: tint, borderRadius: radius.card }}
    >
      <Row>
        <TriangleAlert size={20} color={ink} />
        <Text bold color={ink}>
          Not everything is available
        </Text>
      </Row>
      <Stack gap="xs">
        {problems.map(({ change, message }) => (
          <Row key={change.productId} justify="space-between" align="flex-start">
            <Text size="small">{change.name}</Text>
            <Text size="small" bold figures color={ink}>
              {message}
            </Text>
          </Row>
        ))}
      </Stack>
      <Button
        label="Update my cart"
        kind="secondary"
        onPress={() => applyChanges(problems.map((problem) => problem.change))}
      />
    </Stack>
  );
}
