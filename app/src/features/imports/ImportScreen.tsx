import { type ReactElement, useState } from 'react';
import { Loaded } from '../../ui/Loaded';
import { Screen } from '../../ui/Screen';
import { MappingStep } from './MappingStep';
import { PreviewStep } from './PreviewStep';
import { ProgressStep } from './ProgressStep';
import { useImport } from './queries';
import { DecimalMarkStep, SheetStep } from './QuestionSteps';

export function ImportScreen({ importId }: { importId: string }): ReactElement {
  const { query, actions } = useImport(importId);
  const [isEditingMapping, setIsEditingMapping] = useState(false);
  if (!query.data) {
    return (
      <Screen title="Import">
        <Loaded query={query} />
      </Screen>
    );
  }

  const { state, layout } = query.data;
  const props = { catalogImport: query.data, actions };
  if (state !== 'needs_input' && state !== 'ready') return <ProgressStep {...props} />;
  if (layout.missingSetting === 'sheetName') return <SheetStep {...props} />;
  if (layout.missingSetting === 'decimalMark') return <DecimalMarkStep {...props} />;
  if (layout.missingSetting === 'mapping' || isEditingMapping) {
    return <MappingStep key={layout.sheetName} {...props} onClose={() => setIsEditingMapping(false)} />;
  }
  return <PreviewStep {...props} onEditMapping={() => setIsEditingMapping(true)} />;
}
