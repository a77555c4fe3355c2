export interface DateTimeInputProps {
  mode: 'date' | 'time';
  /** The accessible name. */
  label: string;
  /** YYYY-MM-DD or HH:mm, by `mode`; null when empty. */
  value: string | null;
  onChange: (value: string | null) => void;
  /** The earliest selectable date. */
  min?: string | undefined;
  /** The latest selectable date. */
  max?: string | undefined;
  invalid: boolean;
}
