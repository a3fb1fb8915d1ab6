import { useWindowDimensions } from 'react-native';
import { sizes, spacing } from '@/theme/tokens';

export const TILE_GAP = spacing.inner;

/** The width of a parent screen's content, and the equal tiles that fill it. */
export function useTileGrid() {
  const { width } = useWindowDimensions();
  const contentWidth = Math.min(width, sizes.parentContentWidth) - 2 * spacing.gutter;
  const columnCount = width < sizes.tabletWidth ? 2 : 3;
  return {
    contentWidth,
    columnCount,
    tileWidth: Math.floor((contentWidth + TILE_GAP) / columnCount - TILE_GAP),
  };
}
