import { type Allergen, ALLERGENS } from '@grocer/core/catalog/allergens';
import type { ReactElement } from 'react';
import { Chip } from '../../ui/Chips';
import { Row } from '../../ui/Stack';

interface AllergenChipsProps {
  value: Allergen[];
  onChange: (allergens: Allergen[]) => void;
}

export function AllergenChips({ value, onChange }: AllergenChipsProps): ReactElement {
  function toggleAllergen(allergen: Allergen): void {
    onChange(value.includes(allergen) ? value.filter((other) => other !== allergen) : [...value, allergen]);
  }
  return (
    <Row wrap role="group" aria-label="Allergens">
      {ALLERGENS.map((allergen) => (
        <Chip
          key={allergen}
          label={allergen.charAt(0).toUpperCase() + allergen.slice(1)}
          selected={value.includes(allergen)}
          onPress={() => toggleAllergen(allergen)}
        />
      ))}
    </Row>
  );
}
