import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import dayjs from 'dayjs';
import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import { type ReactElement, useState } from 'react';
import { Platform } from 'react-native';
import type { DateTimeInputProps } from '../../src/ports/date-time-input';
import { Button } from '../../src/ui/Button';
import { useInputStyles } from '../../src/ui/Input';
import { Sheet } from '../../src/ui/Sheet';
import { Row } from '../../src/ui/Stack';
import { Text } from '../../src/ui/Text';
import { useTheme } from '../../src/ui/theme';
import { Touchable } from '../../src/ui/Touchable';

const MODES = {
  date: {
    Icon: Calendar,
    valueFormat: 'YYYY-MM-DD',
    displayOptions: { day: 'numeric', month: 'short', year: 'numeric' },
    datePrefix: '',
  },
  // The pickers take a full date. This one has no daylight saving transition.
  time: {
    Icon: Clock,
    valueFormat: 'HH:mm',
    displayOptions: { hour: 'numeric', minute: '2-digit' },
    datePrefix: '2025-01-08T',
  },
} as const;

/** Opens the system's picker: a dialog on Android, and a calendar or wheels in a sheet on iOS. */
export function PhoneDateTimeInput({
  mode,
  label,
  value,
  onChange,
  min,
  max,
  invalid,
}: DateTimeInputProps): ReactElement {
  const { Icon, valueFormat, displayOptions, datePrefix } = MODES[mode];
  const theme = useTheme();
  const styles = useInputStyles();
  const [sheetValue, setSheetValue] = useState<Date>();

  const parseValue = (text: string): Date => dayjs(datePrefix + text).toDate();
  const displayText = value
    ? new Intl.DateTimeFormat(undefined, displayOptions).format(parseValue(value))
    : 'Choose';
  const pickerOptions = {
    mode,
    minimumDate: min ? parseValue(min) : undefined,
    maximumDate: max ? parseValue(max) : undefined,
  };

  function commitValue(date: Date | null): void {
    setSheetValue(undefined);
    onChange(date && dayjs(date).format(valueFormat));
  }

  function openPicker(): void {
    const initialValue = value ? parseValue(value) : dayjs().startOf('hour').toDate();
    if (Platform.OS === 'ios') return setSheetValue(initialValue);
    DateTimePickerAndroid.open({
      ...pickerOptions,
      value: initialValue,
      neutralButton: { label: 'Clear' },
      onNeutralButtonPress: () => commitValue(null),
      onValueChange: (_event, date) => commitValue(date),
    });
  }

  return (
    <>
      <Touchable aria-label={`${label}: ${displayText}`} onPress={openPicker}>
        <Row justify="space-between" style={[styles.box, invalid && styles.invalid]}>
          <Text muted={!value}>{displayText}</Text>
          <Icon size={20} color={theme.muted} />
        </Row>
      </Touchable>
      {sheetValue && (
        <Sheet
          title={label}
          onClose={() => setSheetValue(undefined)}
          footer={
            <>
              <Button label="Done" onPress={() => commitValue(sheetValue)} />
              <Button label="Clear" kind="plain" onPress={() => commitValue(null)} />
            </>
          }
        >
          <DateTimePicker
            {...pickerOptions}
            value={sheetValue}
            display={mode === 'date' ? 'inline' : 'spinner'}
            accentColor={theme.accent}
            onValueChange={(_event, date) => setSheetValue(date)}
          />
        </Sheet>
      )}
    </>
  );
}
