import { HOME_SECTION_LABELS, type HomeSection } from '@grocer/core/stores/layout';
import type { ReactElement } from 'react';
import { useGo } from '../../navigation/use-go';
import { Skeleton } from '../../ui/Skeleton';
import { useRunningOffers } from '../offers/RunningOffersProvider';
import { CategoryTiles } from './CategoryTiles';
import { ProductCarousel } from './ProductCarousel';
import { type CollectionName, useCollection, useShopCategories, useShopProducts } from './queries';
import { type FilteredSection, SECTION_FILTERS } from './section-filters';
import { ShopSection } from './ShopSection';

export function LayoutSection({ section }: { section: HomeSection }): ReactElement | null {
  const { hasOffers } = useRunningOffers();
  if (section === 'offers' && !hasOffers) return null;
  if (section === 'categories') return <CategorySection />;
  if (section === 'popular')
    return <CollectionSection name="BestSellers" title={HOME_SECTION_LABELS.popular} />;
  return <FilteredProductSection section={section} />;
}

export function CollectionSection({ name, title }: { name: CollectionName; title: string }): ReactElement {
  const go = useGo();
  return <ProductCarousel title={title} query={useCollection(name)} onSeeAll={() => go.to(name)} />;
}

function FilteredProductSection({ section }: { section: FilteredSection }): ReactElement {
  const go = useGo();
  return (
    <ProductCarousel
      title={HOME_SECTION_LABELS[section]}
      query={useShopProducts(SECTION_FILTERS[section])}
      onSeeAll={() => go.to('Browse', { section })}
    />
  );
}

function CategorySection(): ReactElement | null {
  const go = useGo();
  const { data: categories, error } = useShopCategories();

  if (!categories && !error) return <Skeleton rows={1} height={272} />;
  if (!categories?.length) return null;
  return (
    <ShopSection title={HOME_SECTION_LABELS.categories} onSeeAll={() => go.to('ShopCategories')}>
      <CategoryTiles categories={categories} maxRows={2} />
    </ShopSection>
  );
}
