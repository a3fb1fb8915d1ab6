import { StyleSheet, View } from 'react-native';
import { SvgXml } from 'react-native-svg';
import { colors, shadows } from '@/theme/tokens';
import type { PageDefinition, PageOptions } from '@/types/worksheets';
import { PAPER_SIZE, PRINT_AREA } from '@/worksheets/paper';
import { renderPageSvg } from '@/worksheets/renderPage';

interface PageViewProps {
  page: PageDefinition;
  options: PageOptions;
  /** The width of the paper. */
  width: number;
}

/** A sheet of A4 as it prints. */
export function PageView({ page, options, width }: PageViewProps) {
  const scale = width / PAPER_SIZE.width;
  return (
    <View aria-hidden style={[styles.paper, { width, height: PAPER_SIZE.height * scale }]}>
      <SvgXml
        xml={renderPageSvg(page, options)}
        width={PRINT_AREA.width * scale}
        height={PRINT_AREA.height * scale}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  paper: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 4,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
    boxShadow: shadows.tile,
    pointerEvents: 'none',
  },
});
