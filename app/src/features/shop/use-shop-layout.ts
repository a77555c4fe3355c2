import { useWindowDimensions } from 'react-native';
import { useStore } from '../../data/current-store';
import { RAIL_WIDTH } from '../../navigation/NavBar';
import { useIsTablet } from '../../ui/theme';
import { size, space } from '../../ui/tokens';

export const CART_PANEL_WIDTH = 380;
const MIN_WIDTH_WITH_CART_PANEL = 1200;
const PRODUCT_WIDTHS = { grid: 180, list: 440 };

export function useHasCartPanel(): boolean {
  return useWindowDimensions().width >= MIN_WIDTH_WITH_CART_PANEL;
}

/** How many columns of about `targetWidth` fit between the rail and the cart panel. Large text means fewer. */
export function useColumnCount(targetWidth: number): number {
  const { width, fontScale } = useWindowDimensions();
  const railWidth = useIsTablet() ? RAIL_WIDTH : 0;
  const panelWidth = useHasCartPanel() ? CART_PANEL_WIDTH : 0;
  const contentWidth = Math.min(size.pageWidth, width - railWidth - panelWidth) - 2 * space.md;
  return Math.max(1, Math.round(contentWidth / (targetWidth * fontScale)));
}

export function useProductColumnCount(): number {
  return useColumnCount(PRODUCT_WIDTHS[useStore().store.layout.productView]);
}
