import { brandColor } from '@grocer/core/stores/store';
import Check from 'lucide-react-native/icons/check';
import { type ReactElement, useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { z } from 'zod';
import { Button } from '../../ui/Button';
import type { Option } from '../../ui/Chips';
import { Field } from '../../ui/form/Field';
import { FormSheet } from '../../ui/form/FormSheet';
import { TextField } from '../../ui/form/TextField';
import { type FieldProps, useField } from '../../ui/form/use-field';
import { useForm } from '../../ui/form/use-form';
import { Row } from '../../ui/Stack';
import { themeFor, useTheme } from '../../ui/theme';
import { size } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';

/** Fits six swatches, so that the twelve presets make two even rows. */
const PALETTE_WIDTH = 320;

const PRESETS: Option<string>[] = [
  { value: '#1f7a4d', label: 'Green' },
  { value: '#5f7a1f', label: 'Olive' },
  { value: '#0f766e', label: 'Teal' },
  { value: '#1d5fc4', label: 'Blue' },
  { value: '#1d3557', label: 'Navy' },
  { value: '#6d3fa9', label: 'Purple' },
  { value: '#b4235a', label: 'Berry' },
  { value: '#c62f24', label: 'Red' },
  { value: '#c2520c', label: 'Orange' },
  { value: '#f2b705', label: 'Yellow' },
  { value: '#7a4a2b', label: 'Brown' },
  { value: '#2f2f33', label: 'Charcoal' },
];

const customColor = z.object({
  code: z
    .string()
    .trim()
    .regex(/^#?[\da-f]{6}$/i, 'Enter six letters and digits, like #1F7A4D.')
    .transform((code) => code.replace(/^#?/, '#'))
    .pipe(brandColor),
});

export function ColorField<Values extends FieldValues>({
  form,
  name,
  label,
  hint,
}: FieldProps<Values>): ReactElement {
  const { value, onChange, error } = useField(form, name);
  const { outline } = useTheme();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isPreset = PRESETS.some((preset) => preset.value === value);
  const options = isPreset ? PRESETS : [...PRESETS, { value, label: 'Your own colour' }];

  return (
    <Field label={label} hint={hint} error={error}>
      <Row role="radiogroup" aria-label={label} wrap style={{ maxWidth: PALETTE_WIDTH }}>
        {options.map((option) => (
          <Touchable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={option.value === value}
            onPress={() => onChange(option.value)}
            style={[styles.swatch, { backgroundColor: option.value, borderColor: outline }]}
          >
            {option.value === value && <Check size={22} color={themeFor(value, false).onPrimary} />}
          </Touchable>
        ))}
      </Row>
      <Button label="Use your own colour" kind="plain" opensSheet onPress={() => setIsSheetOpen(true)} />
      {isSheetOpen && (
        <CustomColorSheet color={value} onChange={onChange} onClose={() => setIsSheetOpen(false)} />
      )}
    </Field>
  );
}

interface CustomColorSheetProps {
  color: string;
  onChange: (color: string) => void;
  onClose: () => void;
}

function CustomColorSheet({ color, onChange, onClose }: CustomColorSheetProps): ReactElement {
  const form = useForm({
    schema: customColor,
    defaults: { code: color.toUpperCase() },
    async onSubmit({ code }) {
      onChange(code);
      onClose();
    },
  });
  return (
    <FormSheet
      title="Your own colour"
      form={form}
      submit={{ label: 'Use this colour', writes: false }}
      onClose={onClose}
    >
      <TextField
        form={form}
        name="code"
        label="Colour code"
        hint="Whoever made your sign or logo will have it."
        autoCapitalize="characters"
        autoCorrect={false}
        selectTextOnFocus
        autoFocus
      />
    </FormSheet>
  );
}

const styles = StyleSheet.create({
  swatch: {
    width: size.target,
    height: size.target,
    borderRadius: size.target / 2,
    borderWidth: StyleSheet.hairlineWidth,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
