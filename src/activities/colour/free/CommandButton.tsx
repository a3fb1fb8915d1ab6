import { ChildIcon, type ChildIconName } from '@/components/ChildIcon';
import { DISABLED_OPACITY, radii, type Palette } from '@/theme/tokens';
import { CARD_BORDER_WIDTH, getCardDepth } from '../../board/cardMetrics';
import { TargetView, type TargetViewProps } from '../../board/TargetView';

interface CommandButtonProps extends Omit<TargetViewProps, 'style' | 'children'> {
  icon: ChildIconName;
  palette: Palette;
  isEnabled: boolean;
}

/** A raised icon button that the board's gesture operates. */
export function CommandButton({ icon, palette, isEnabled, ...targetProps }: CommandButtonProps) {
  const { rect } = targetProps;
  return (
    <TargetView
      {...targetProps}
      style={{
        opacity: isEnabled ? 1 : DISABLED_OPACITY,
        backgroundColor: palette.base,
        borderColor: palette.edge,
        borderRadius: radii.full,
        borderWidth: CARD_BORDER_WIDTH,
        borderBottomWidth: getCardDepth(rect),
      }}
    >
      <ChildIcon name={icon} size={(rect.width + rect.height) * 0.27} color={palette.text} />
    </TargetView>
  );
}
