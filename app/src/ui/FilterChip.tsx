import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { type ReactElement, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { chipStyles, type ChoiceProps } from './Chips';
import { OptionSheet } from './OptionSheet';
import { Text } from './Text';
import { useTheme } from './theme';
import { Touchable } from './Touchable';

/** Leaves room for a screen's title beside the chip. */
const MAX_WIDTH = 200;
const MAX_WIDTH_SCALE = 1.3;

/** A filter that opens its options in a sheet. The first option stands for "not filtered". */
export function FilterChip<Value>(props: ChoiceProps<Value>): ReactElement {
  const theme = useTheme();
  const maxWidth = MAX_WIDTH * Math.min(useWindowDimensions().fontScale, MAX_WIDTH_SCALE);
  const [open, setOpen] = useState(false);
  const chosen = props.options.find((option) => option.value === props.value) ?? props.options[0];
  const filtering = chosen !== props.options[0];
  const color = filtering ? theme.accent : theme.text;
  const colors = filtering
    ? { backgroundColor: theme.accentTint, borderColor: theme.accent }
    : { backgroundColor: theme.surface, borderColor: theme.border };

  return (
    <>
      <Touchable
        aria-label={`${props.label}: ${chosen?.label}`}
        opensSheet
        onPress={() => setOpen(true)}
        style={[chipStyles.chip, colors, { maxWidth }]}
      >
        <Text size="small" bold color={color} numberOfLines={1}>
          {chosen?.label}
        </Text>
        <ChevronDown size={16} color={color} />
      </Touchable>
      {open && <OptionSheet {...props} value={chosen?.value} onClose={() => setOpen(false)} />}
    </>
  );
}
