import type { ReactElement } from 'react';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import type { Option } from '../../ui/Chips';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import type { ImportStepProps } from './queries';
import { listDecimalMarkOptions, listSheetOptions } from './setting-options';

interface QuestionProps<Value> {
  fileName: string;
  question: string;
  hint: string;
  options: Option<Value>[];
  onAnswer: (value: Value) => Promise<void>;
}

export function SheetStep({ catalogImport: { fileName, layout }, actions }: ImportStepProps): ReactElement {
  return (
    <Question
      fileName={fileName}
      question="Which sheet should we import?"
      hint="For another sheet, import the same file again afterwards."
      options={listSheetOptions(layout)}
      onAnswer={(sheetName) => actions.update({ sheetName })}
    />
  );
}

export function DecimalMarkStep({
  catalogImport: { fileName, layout },
  actions,
}: ImportStepProps): ReactElement {
  return (
    <Question
      fileName={fileName}
      question={`What does ${layout.ambiguousNumber} mean in your file?`}
      hint="Countries write numbers differently. Your answer applies to every number written like this."
      options={listDecimalMarkOptions(layout)}
      onAnswer={(decimalMark) => actions.update({ decimalMark })}
    />
  );
}

function Question<Value>({
  fileName,
  question,
  hint,
  options,
  onAnswer,
}: QuestionProps<Value>): ReactElement {
  return (
    <Screen title="One question" subtitle={fileName}>
      <Card>
        <Text size="title">{question}</Text>
        <Text muted>{hint}</Text>
        {options.map(({ value, label }) => (
          <Button key={label} label={label} kind="secondary" writes onPress={() => onAnswer(value)} />
        ))}
      </Card>
    </Screen>
  );
}
