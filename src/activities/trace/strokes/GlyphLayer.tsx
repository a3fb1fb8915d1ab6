import { Path } from 'react-native-svg';
import { getGlyph } from '@/data/glyphs/font';
import { WRITING_LINES } from '@/data/glyphs/glyph';
import { getGlyphBox } from '@/data/glyphs/strokeTemplates';
import { formatMove, formatSmoothPolyline, transformPath } from '@/geometry/path';
import { colors, radii, subjectPalettes } from '@/theme/tokens';
import { createGuideDots } from '@/tracing/strokeGuides';
import { StageCanvas } from '../StageCanvas';
import { convertToStage } from '../traceBox';
import { INK_WIDTH, type StrokeLayout } from './strokeLayout';
import {
  getGlyphId,
  getGuideLevel,
  getInkColor,
  getRemainingStrokes,
  type StrokeState,
} from './strokeRules';

// Lengths in box units.
const TRACK_WIDTH = 0.1;
const TRACK_BORDER_WIDTH = 0.007;
const DOT_SIZE = 0.02;
const WRITING_LINE_WIDTH = 0.006;

const WRITING_LINE_STYLES = [
  { y: WRITING_LINES.ascender, color: subjectPalettes.kelas1.base },
  { y: WRITING_LINES.xHeight, color: subjectPalettes.kelas1.base, isDashed: true },
  { y: WRITING_LINES.baseline, color: colors.accentText },
  { y: WRITING_LINES.descender, color: subjectPalettes.kelas1.base },
];

/** The writing lines, the glyph's track and guide dots, and the accepted ink. */
export function GlyphLayer({ state, layout }: { state: StrokeState; layout: StrokeLayout }) {
  const { item, glyphIndex, strokeIndex, partialInk } = state;
  const { boxRect, panelRect } = layout;
  const side = boxRect.width;
  const glyphId = getGlyphId(state);
  const glyphBox = getGlyphBox(glyphId);
  const scale = side / glyphBox.width;
  const origin = [boxRect.x - glyphBox.x * scale, boxRect.y - glyphBox.y * scale] as const;
  const strokePaths = getGlyph(glyphId).strokePaths.map((path) =>
    transformPath(path, scale, origin),
  );
  const trackPath = strokePaths.slice(strokeIndex).join('');
  const guideLevel = getGuideLevel(state);
  const trackWidth = (guideLevel === 'faint' ? INK_WIDTH : TRACK_WIDTH) * side;
  const inkColor = getInkColor(item, glyphIndex, strokeIndex);
  const isText = item.variant === 'text';
  const writingLines = (isText ? WRITING_LINE_STYLES : [])
    .map((line) => ({ ...line, y: origin[1] + line.y * scale }))
    .filter(
      ({ y }) => y > panelRect.y + radii.card && y < panelRect.y + panelRect.height - radii.card,
    );
  const dotPath = createGuideDots(getRemainingStrokes(state)[0] ?? [])
    .map((point) => `${formatMove(convertToStage(point, boxRect))}h0.1`)
    .join('');

  return (
    <StageCanvas size={layout.stageSize}>
      {writingLines.map(({ y, color, isDashed }) => (
        <Path
          key={y}
          d={`M${panelRect.x} ${y}h${panelRect.width}`}
          stroke={color}
          strokeOpacity={0.4}
          strokeLinecap="butt"
          strokeWidth={WRITING_LINE_WIDTH * side}
          strokeDasharray={isDashed ? [DOT_SIZE * side, DOT_SIZE * side] : undefined}
        />
      ))}
      {guideLevel !== 'faint' && (
        <Path
          d={trackPath}
          stroke={inkColor}
          strokeOpacity={0.55}
          strokeWidth={trackWidth + 2 * TRACK_BORDER_WIDTH * side}
        />
      )}
      <Path d={trackPath} stroke={colors.card} strokeWidth={trackWidth} />
      {isText && (
        <Path d={trackPath} stroke={inkColor} strokeOpacity={0.17} strokeWidth={trackWidth} />
      )}
      {guideLevel !== 'faint' && (
        <Path d={dotPath} stroke={colors.textSecondary} strokeWidth={DOT_SIZE * side} />
      )}
      {strokePaths.slice(0, strokeIndex).map((path, index) => (
        <Path
          key={path}
          testID="trace-accepted-stroke"
          d={path}
          stroke={getInkColor(item, glyphIndex, index)}
          strokeWidth={(isText ? TRACK_WIDTH : INK_WIDTH) * side}
        />
      ))}
      {partialInk.length > 0 && (
        <Path
          testID="trace-partial-ink"
          d={formatSmoothPolyline(partialInk.map((point) => convertToStage(point, boxRect)))}
          stroke={inkColor}
          strokeWidth={INK_WIDTH * side}
        />
      )}
    </StageCanvas>
  );
}
