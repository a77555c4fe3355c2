import { type ComponentRef, type ReactElement, useEffect, useRef, useState } from 'react';
import { type LayoutChangeEvent, type ScrollView, StyleSheet, View } from 'react-native';
import { ChipScroller } from './ChipScroller';
import { getSurfaceStyle } from './memoize-style';
import { Row } from './Stack';
import { Text } from './Text';
import { useTheme } from './theme';
import { size, space } from './tokens';
import { Touchable } from './Touchable';
import { useDeferredItems } from './use-deferred-items';

/** More than fit across the widest page. */
const CHIPS_PER_SCREEN = 20;

export interface Option<Value> {
  value: Value;
  label: string;
  detail?: string;
}

export interface ChoiceProps<Value> {
  label: string;
  options: readonly Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
}

interface ChipProps {
  label: string;
  selected: boolean;
  onPress: () => void;
  role?: 'radio' | 'checkbox';
  large?: boolean;
}

export function Chip({ label, selected, onPress, role = 'checkbox', large }: ChipProps): ReactElement {
  const theme = useTheme();
  const colors = selected
    ? getSurfaceStyle(theme.primary, theme.primary)
    : getSurfaceStyle(theme.surface, theme.border);
  return (
    <Touchable
      role={role}
      aria-checked={selected}
      onPress={onPress}
      style={[chipStyles.chip, large && chipStyles.large, colors]}
    >
      <Text size={large ? 'body' : 'small'} bold color={selected ? theme.onPrimary : theme.text}>
        {label}
      </Text>
    </Touchable>
  );
}

/** One choice among a few. The chips wrap, or with `scroll` stay on one line. */
export function Chips<Value>({
  label,
  options,
  value,
  onChange,
  scroll,
  large,
}: ChoiceProps<Value> & { scroll?: boolean; large?: boolean }): ReactElement {
  const chips = options.map((option) => (
    <Chip
      key={String(option.value)}
      role="radio"
      large={large}
      label={option.label}
      selected={option.value === value}
      onPress={() => onChange(option.value)}
    />
  ));
  if (!scroll)
    return (
      <Row role="radiogroup" aria-label={label} wrap>
        {chips}
      </Row>
    );
  // The key remounts the scroller when `options` arrive after the first render.
  return (
    <RadioScroller
      key={options.length}
      label={label}
      chips={chips}
      selectedIndex={options.findIndex((option) => option.value === value)}
    />
  );
}

interface RadioScrollerProps {
  label: string;
  chips: ReactElement[];
  selectedIndex: number;
}

/** Scrolls just far enough to show the chip that is selected at mount. */
function RadioScroller({ label, chips, selectedIndex }: RadioScrollerProps): ReactElement {
  const scrollView = useRef<ComponentRef<typeof ScrollView>>(null);
  const [initialIndex] = useState(selectedIndex);
  const mountedChips = useDeferredItems(chips, initialIndex + CHIPS_PER_SCREEN);
  const [viewportWidth, setViewportWidth] = useState(0);
  const [{ x, width }, setChipLayout] = useState({ x: 0, width: 0 });

  useEffect(() => {
    const overflow = x + width - viewportWidth;
    if (viewportWidth === 0 || overflow <= 0) return;
    scrollView.current?.scrollTo({ x: Math.min(overflow + space.xxl, x), animated: false });
  }, [x, width, viewportWidth]);

  function measureChip({ nativeEvent }: LayoutChangeEvent): void {
    setChipLayout(nativeEvent.layout);
  }

  return (
    <ChipScroller
      ref={scrollView}
      role="radiogroup"
      aria-label={label}
      onLayout={({ nativeEvent }) => setViewportWidth(nativeEvent.layout.width)}
    >
      {mountedChips.map((chip, index) =>
        index === initialIndex ? (
          <View key={chip.key} onLayout={measureChip}>
            {chip}
          </View>
        ) : (
          chip
        ),
      )}
    </ChipScroller>
  );
}

interface MultiChipsProps<Value> extends Pick<ChoiceProps<Value>, 'label' | 'options'> {
  value: readonly Value[];
  /** Receives the selected values in the order of `options`. */
  onChange: (values: Value[]) => void;
  large?: boolean;
}

export function MultiChips<Value>({
  label,
  options,
  value,
  onChange,
  large,
}: MultiChipsProps<Value>): ReactElement {
  function toggleValue(toggledValue: Value): void {
    const nextValues = new Set(value);
    if (nextValues.has(toggledValue)) nextValues.delete(toggledValue);
    else nextValues.add(toggledValue);
    onChange(options.map((option) => option.value).filter((optionValue) => nextValues.has(optionValue)));
  }

  return (
    <Row role="group" aria-label={label} wrap>
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          large={large}
          label={option.label}
          selected={value.includes(option.value)}
          onPress={() => toggleValue(option.value)}
        />
      ))}
    </Row>
  );
}

export const chipStyles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    minHeight: size.target,
    maxWidth: '100%',
    paddingHorizontal: space.lg,
    borderRadius: size.target / 2,
    borderWidth: 1,
  },
  large: { minHeight: size.largeTarget, paddingHorizontal: space.md, borderRadius: size.largeTarget / 2 },
});
