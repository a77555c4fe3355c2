import { importsApi } from '@grocer/core/imports/api';
import { MAX_IMPORT_BYTES, MAX_IMPORT_ROWS } from '@grocer/core/imports/catalog-import';
import { Refusal } from '@grocer/core/refusal';
import { plural } from '@grocer/core/words';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileUp from 'lucide-react-native/icons/file-up';
import Store from 'lucide-react-native/icons/store';
import Tag from 'lucide-react-native/icons/tag';
import { type ReactElement, useState } from 'react';
import { useAction } from '../../data/use-action';
import { useGo } from '../../navigation/use-go';
import type { PickedFile } from '../../ports/pick-file';
import { usePorts } from '../../ports/ports';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { RowGroup, Section } from '../../ui/Card';
import { IconTile } from '../../ui/IconTile';
import { ListRow } from '../../ui/ListRow';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { useTask } from '../../ui/use-task';
import { useStockBranch } from '../catalog/StockBranch';
import { RecentImports } from './RecentImports';

// Includes .xls, so that the server can explain how to convert it.
const EXTENSIONS = ['.csv', '.tsv', '.txt', '.xlsx', '.xls'];
const SOURCES = [
  {
    icon: FileSpreadsheet,
    title: 'Your own spreadsheet',
    subtitle: 'Three columns are enough: Name, Price and Stock.',
  },
  {
    icon: Store,
    title: 'Shopify, WooCommerce, Square or Loyverse',
    subtitle: 'Use their product export just as it is.',
  },
  {
    icon: Tag,
    title: 'New prices, or a stock count',
    subtitle: 'A SKU or barcode, and only the columns that change.',
  },
];

export function ImportsScreen(): ReactElement {
  const go = useGo();
  const { pickFile } = usePorts();
  const branchId = useStockBranch(undefined).id;
  const createImport = useAction(importsApi.create, ['imports']);
  const [refusal, setRefusal] = useState<{ fileName: string; message: string }>();

  const [uploadFile, isUploading] = useTask(async (file: PickedFile) => {
    setRefusal(undefined);
    try {
      const { id } = await createImport({ file: file.upload, branchId });
      go.to('Import', { importId: id });
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      setRefusal({ fileName: file.name, message: error.message });
    }
  });

  async function chooseFile(): Promise<void> {
    const file = await pickFile({ extensions: EXTENSIONS });
    if (file) uploadFile(file);
  }

  return (
    <Screen
      title="Import products"
      subtitle="You'll see a preview first."
      toolbar={
        refusal && (
          <Banner tone="red" title={`We couldn't read ${refusal.fileName}`} detail={refusal.message} />
        )
      }
      footer={
        <Button
          label={isUploading ? 'Reading your file…' : 'Choose a file'}
          icon={FileUp}
          busy={isUploading}
          disabled={isUploading}
          writes
          onPress={chooseFile}
        />
      }
    >
      <Section title="What you can bring in">
        <RowGroup>
          {SOURCES.map(({ icon, ...labels }) => (
            <ListRow key={labels.title} {...labels} leading={<IconTile icon={icon} />} />
          ))}
        </RowGroup>
        <Text size="small" muted>
          {`XLSX, CSV or TSV, up to ${plural(MAX_IMPORT_ROWS, 'row')} or ${MAX_IMPORT_BYTES / 1e6} MB.`}
        </Text>
      </Section>
      <RecentImports />
    </Screen>
  );
}
