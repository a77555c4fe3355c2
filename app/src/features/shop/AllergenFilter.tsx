import type { Allergen } from '@grocer/core/catalog/allergens';
import WheatOff from 'lucide-react-native/icons/wheat-off';
import { type ReactElement, useState } from 'react';
import { Button } from '../../ui/Button';
import { chipStyles, MultiChips } from '../../ui/Chips';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { ALLERGEN_OPTIONS } from '../catalog/allergen-options';
import { useExcludedAllergens } from './queries';

export function AllergenFilter(): ReactElement {
  const theme = useTheme();
  const [allergens = [], updateAllergens] = useExcludedAllergens();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isActive = allergens.length > 0;
  const { color, ...surface } = isActive
    ? { color: theme.accent, backgroundColor: theme.accentTint, borderColor: theme.accent }
    : { color: theme.text, backgroundColor: theme.surface, borderColor: theme.border };

  async function applySelection(selection: Allergen[]): Promise<void> {
    setIsSheetOpen(false);
    await updateAllergens(() => selection);
  }

  return (
    <>
      <Touchable
        opensSheet
        onPress={() => setIsSheetOpen(true)}
        style={[chipStyles.chip, surface, { flexShrink: 1 }]}
      >
        <WheatOff size={16} color={color} />
        <Text size="small" bold color={color} numberOfLines={1}>
          {isActive ? `No ${allergens.join(', ')}` : 'Allergens'}
        </Text>
      </Touchable>
      {isSheetOpen && (
        <AllergenSheet
          initialSelection={allergens}
          onApply={applySelection}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

interface AllergenSheetProps {
  initialSelection: Allergen[];
  onApply: (selection: Allergen[]) => Promise<void>;
  onClose: () => void;
}

function AllergenSheet({ initialSelection, onApply, onClose }: AllergenSheetProps): ReactElement {
  const [selection, setSelection] = useState(initialSelection);

  return (
    <Sheet
      title="Hide products with"
      onClose={onClose}
      footer={<Button label="Show products" onPress={() => onApply(selection)} />}
    >
      <MultiChips label="Allergens" options={ALLERGEN_OPTIONS} value={selection} onChange={setSelection} />
      <Text size="small" muted>
        This goes by what the shop has entered for each product. Always check the label.
      </Text>
    </Sheet>
  );
}
