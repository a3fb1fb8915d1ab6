import { View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { colors, palettes } from '@/theme/tokens';

export const SPEAKER_HINT_TEXT = 'Suara mati. Naikkan volume.';

/** A phone with a silenced speaker, and a plus sign at its volume key. */
export function SpeakerHint({ size }: { size: number }) {
  return (
    <View testID="speaker-hint" accessible role="img" aria-label="Suara mati">
      <Svg
        width={size}
        height={size}
        viewBox="0 0 48 48"
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        <Rect x={27} y={9} width={5} height={12} rx={2} fill={palettes.success.base} />
        <Rect x={1} y={1} width={28} height={46} rx={6} fill={colors.text} />
        <Rect x={3.5} y={5} width={23} height={37} rx={3} fill={colors.card} />
        <Path d="M7 20.5H11L18 15V33L11 27.5H7Z" fill={colors.text} stroke={colors.text} />
        <Path d="M21 20Q24 24 21 28" fill="none" stroke={colors.text} strokeWidth={1.8} />
        <Path d="M7 14L23 34" stroke={colors.card} strokeWidth={5} />
        <Path d="M7 14L23 34" stroke={colors.accentText} strokeWidth={2.8} />
        <Circle cx={40.5} cy={15} r={7.5} fill={palettes.success.base} />
        <Path d="M37 15H44M40.5 11.5V18.5" stroke={colors.card} strokeWidth={2.4} />
        <Path
          d="M40.5 40V27.5M36 32L40.5 27.5L45 32"
          fill="none"
          stroke={palettes.success.base}
          strokeWidth={3}
        />
      </Svg>
    </View>
  );
}
