import { useWindowDimensions } from 'react-native';
import { MAX_PAGE_WIDTH, MAX_TEXT_SCALE } from 'src/theme';

/** How many columns of the given width fit a page. Larger text needs wider columns. */
export const useColumns = (columnWidth: number): number => {
  const { width, fontScale } = useWindowDimensions();
  const textScale = Math.min(Math.max(fontScale, 1), MAX_TEXT_SCALE);
  return Math.max(
    1,
    Math.floor(Math.min(width, MAX_PAGE_WIDTH) / (columnWidth * textScale)),
  );
};
