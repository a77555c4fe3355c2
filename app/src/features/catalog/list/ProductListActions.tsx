import Boxes from 'lucide-react-native/icons/boxes';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import FileDown from 'lucide-react-native/icons/file-down';
import FileUp from 'lucide-react-native/icons/file-up';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Plus from 'lucide-react-native/icons/plus';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import Tags from 'lucide-react-native/icons/tags';
import { type ReactElement, useState } from 'react';
import { useStore } from '../../../data/current-store';
import { useGo } from '../../../navigation/use-go';
import { Button } from '../../../ui/Button';
import { RowGroup } from '../../../ui/Card';
import { IconTile } from '../../../ui/IconTile';
import { ListRow } from '../../../ui/ListRow';
import { Sheet } from '../../../ui/Sheet';
import { useProductLookup } from '../queries';
import { ScanSheet } from '../ScanSheet';

interface ProductListActionsProps {
  branchId: string;
  onOpenProduct: (productId: string) => void;
  onStartSelection: () => void;
}

export function ProductListActions({
  branchId,
  onOpenProduct,
  onStartSelection,
}: ProductListActionsProps): ReactElement {
  const go = useGo();
  const { role } = useStore();
  const lookUpProduct = useProductLookup();
  const [openSheet, setOpenSheet] = useState<'scan' | 'menu'>();
  const closeSheet = (): void => setOpenSheet(undefined);
  const ownerMenuItems = [
    {
      title: 'Import',
      subtitle: 'New products, prices or a count from a spreadsheet',
      icon: FileUp,
      onPress: () => go.to('Imports'),
    },
    {
      title: 'Export',
      subtitle: 'Every product, as a spreadsheet',
      icon: FileDown,
      onPress: () => go.to('Exports', { branchId }),
    },
  ];
  const menuItems = [
    {
      title: 'Change many at once',
      subtitle: 'Price, category, shown or hidden',
      icon: ListChecks,
      onPress: onStartSelection,
    },
    {
      title: 'Stock',
      subtitle: 'Goods in, counts, waste and use-by dates',
      icon: Boxes,
      onPress: () => go.to('Stock'),
    },
    {
      title: 'Categories',
      subtitle: 'The aisles of your shop',
      icon: Tags,
      onPress: () => go.to('Categories'),
    },
    ...(role === 'owner' ? ownerMenuItems : []),
  ];

  async function openScannedProduct(barcode: string): Promise<void> {
    const product = await lookUpProduct(barcode);
    if (product) onOpenProduct(product.id);
    else go.to('NewProduct', { barcode, branchId });
  }

  return (
    <>
      <Button
        label="More actions"
        kind="secondary"
        icon={Ellipsis}
        iconOnly
        opensSheet
        onPress={() => setOpenSheet('menu')}
      />
      <Button
        label="Scan a product"
        kind="secondary"
        icon={ScanBarcode}
        iconOnly
        opensSheet
        onPress={() => setOpenSheet('scan')}
      />
      <Button
        label="Add product"
        icon={Plus}
        iconOnly
        writes
        onPress={() => go.to('NewProduct', { branchId })}
      />
      {openSheet === 'scan' && (
        <ScanSheet title="Scan to find or add" onScan={openScannedProduct} onClose={closeSheet} />
      )}
      {openSheet === 'menu' && (
        <Sheet title="More actions" onClose={closeSheet}>
          <RowGroup>
            {menuItems.map(({ icon, onPress, ...labels }) => (
              <ListRow
                key={labels.title}
                {...labels}
                leading={<IconTile icon={icon} />}
                onPress={() => {
                  closeSheet();
                  onPress();
                }}
              />
            ))}
          </RowGroup>
        </Sheet>
      )}
    </>
  );
}
