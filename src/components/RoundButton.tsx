import { palettes, radii, type Palette } from '@/theme/tokens';
import { ChildIcon, type ChildIconName } from './ChildIcon';
import { RaisedButton, type RaisedButtonProps } from './RaisedButton';
import { useChildTargetSize } from './useChildTargetSize';

interface RoundButtonProps extends Pick<
  RaisedButtonProps,
  'accessibilityLabel' | 'onPress' | 'disabled' | 'testID' | 'style'
> {
  icon: ChildIconName;
  palette?: Palette;
  /** Multiple of the minimum child target size. */
  scale?: number;
}

/** The icon button of child screens. */
export function RoundButton({
  icon,
  palette = palettes.neutral,
  scale = 1,
  style,
  ...buttonProps
}: RoundButtonProps) {
  const size = useChildTargetSize() * scale;
  const depth = Math.round(size / 16);
  return (
    <RaisedButton
      palette={palette}
      radius={radii.full}
      depth={depth}
      style={[{ width: size, height: size + depth }, style]}
      {...buttonProps}
    >
      <ChildIcon name={icon} size={size * 0.55} color={palette.text} />
    </RaisedButton>
  );
}
