import type { Allergen } from '@grocer/core/catalog/allergens';
import { describeNewAllergens } from '@grocer/core/picking/substitutes';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { Banner } from '../../ui/Banner';

interface AllergenWarningProps {
  newAllergens: Allergen[];
  replacedName: string;
}

export function AllergenWarning({ newAllergens, replacedName }: AllergenWarningProps): ReactElement | null {
  if (newAllergens.length === 0) return null;
  return (
    <Banner
      tone="red"
      icon={TriangleAlert}
      title="Allergen warning"
      detail={describeNewAllergens(newAllergens, replacedName)}
    />
  );
}
