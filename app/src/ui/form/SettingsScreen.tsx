import type { ReactElement, ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { Section } from '../Card';
import { LeaveGuard } from './LeaveGuard';
import { SubmitButton } from './SubmitButton';
import type { Form } from './use-form';
import { Screen } from '../Screen';
import { Row, Stack } from '../Stack';
import { useIsTablet } from '../theme';
import { size } from '../tokens';

interface SettingsScreenProps<Values extends FieldValues> {
  title: string;
  form: Form<Values>;
  /** Shown beside the fields on a tablet, and below them on a phone. */
  preview?: ReactNode;
  children: ReactNode;
}

export function SettingsScreen<Values extends FieldValues>({
  title,
  form,
  preview,
  children,
}: SettingsScreenProps<Values>): ReactElement {
  const isTwoColumn = useIsTablet() && Boolean(preview);
  const saveButton = <SubmitButton form={form} label="Save" />;
  const previewSection = preview ? <Section title="Preview">{preview}</Section> : null;

  return (
    <Screen title={title} width={isTwoColumn ? 'page' : 'form'} footer={!isTwoColumn && saveButton}>
      {isTwoColumn ? (
        <Row gap="xl" align="flex-start">
          <Stack fill gap="xl" style={styles.fields}>
            {children}
            {saveButton}
          </Stack>
          <View style={styles.preview}>{previewSection}</View>
        </Row>
      ) : (
        <>
          {children}
          {previewSection}
        </>
      )}
      <LeaveGuard form={form} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  fields: { maxWidth: size.formWidth },
  preview: { width: '42%', maxWidth: 390 },
});
