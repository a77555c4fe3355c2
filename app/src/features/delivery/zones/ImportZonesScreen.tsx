import { deliveryApi } from '@grocer/core/delivery/api';
import type { ZoneFilePreview } from '@grocer/core/delivery/zone';
import { Refusal } from '@grocer/core/refusal';
import FileUp from 'lucide-react-native/icons/file-up';
import { type ReactElement, useState } from 'react';
import { useAction } from '../../../data/use-action';
import { usePorts } from '../../../ports/ports';
import { Banner } from '../../../ui/Banner';
import { Button } from '../../../ui/Button';
import { EmptyState } from '../../../ui/EmptyState';
import { Screen } from '../../../ui/Screen';
import { ImportZonesForm } from './ImportZonesForm';

interface FileResult {
  fileName: string;
  preview?: ZoneFilePreview;
  error?: string;
}

export function ImportZonesScreen(): ReactElement {
  const { pickFile } = usePorts();
  const previewZoneFile = useAction(deliveryApi.previewZoneFile);
  const [result, setResult] = useState<FileResult>();

  async function chooseFile(): Promise<void> {
    const file = await pickFile({ extensions: ['.geojson', '.json', '.kml', '.kmz'] });
    if (!file) return;
    try {
      setResult({ fileName: file.name, preview: await previewZoneFile({ file: file.upload }) });
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      setResult({ fileName: file.name, error: error.message });
    }
  }

  if (result?.preview) {
    return (
      <ImportZonesForm
        fileName={result.fileName}
        preview={result.preview}
        onDiscard={() => setResult(undefined)}
      />
    );
  }
  return (
    <Screen title="Import zones">
      {result && <Banner tone="red" title={`We couldn't read ${result.fileName}`} detail={result.error} />}
      <EmptyState
        icon={FileUp}
        title="Bring in a map file"
        detail="Use a KML file from Google My Maps or Google Earth, or a GeoJSON file. You'll see the areas before anything is saved."
        action={<Button label="Choose a file" writes onPress={chooseFile} />}
      />
    </Screen>
  );
}
