import { addQuantities, type Quantity } from '@grocer/core/quantity';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from './Icon';
import { getSurfaceStyle } from './memoize-style';
import { Text } from './Text';
import { useTheme } from './theme';
import { size, space } from './tokens';
import { Touchable } from './Touchable';

interface StepperProps {
  /** What is being counted. The buttons are labelled "Increase Milk" and "Decrease Milk". */
  label: string;
  value: Quantity;
  onChange: (value: Quantity) => void;
  step?: Quantity;
  min?: Quantity;
  max?: Quantity;
  formatValue?: (value: Quantity) => string;
  /** Collapses to a single "Add" button at zero, and labels the last decrement "Remove". */
  collapsible?: boolean;
  /** Fills the stepper with the store's colour while it is expanded. */
  filled?: boolean;
  large?: boolean;
}

export function Stepper({
  label,
  value,
  onChange,
  step = 1,
  min = 0,
  max = Infinity,
  formatValue = String,
  collapsible = false,
  filled = false,
  large = false,
}: StepperProps): ReactElement {
  const theme = useTheme();
  const isCollapsed = collapsible && value === 0;
  const isLastStep = collapsible && value <= step;
  const { color, backgroundColor, borderColor } =
    filled && !isCollapsed
      ? { color: theme.onPrimary, backgroundColor: theme.primary, borderColor: theme.primary }
      : { color: theme.accent, backgroundColor: theme.surface, borderColor: theme.border };

  return (
    <View style={[styles.stepper, getSurfaceStyle(backgroundColor, borderColor)]}>
      {!isCollapsed && (
        <>
          <Touchable
            aria-label={`${isLastStep ? 'Remove' : 'Decrease'} ${label}`}
            disabled={value <= min}
            onPress={() => onChange(Math.max(min, addQuantities(value, -step)))}
            style={[styles.button, large && styles.largeButton]}
          >
            <Icon icon={isLastStep ? Trash : Minus} size={18} color={color} />
          </Touchable>
          <Text
            size={large ? 'title' : 'small'}
            bold
            figures
            align="center"
            color={color}
            aria-live="polite"
            style={styles.value}
          >
            {formatValue(value)}
          </Text>
        </>
      )}
      {/* The same element in both states, so that it keeps keyboard focus when the stepper expands. */}
      <Touchable
        aria-label={`${isCollapsed ? 'Add' : 'Increase'} ${label}`}
        disabled={value >= max}
        onPress={() => onChange(Math.min(max, addQuantities(value, step)))}
        style={[styles.button, large && styles.largeButton]}
      >
        <Icon icon={Plus} size={isCollapsed ? 22 : 18} color={color} />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    maxWidth: '100%',
    borderRadius: size.target,
    borderWidth: 1,
  },
  button: { width: size.target, height: size.target, alignItems: 'center', justifyContent: 'center' },
  largeButton: { width: size.largeTarget, height: size.largeTarget },
  value: { minWidth: space.lg, flexShrink: 1 },
});
