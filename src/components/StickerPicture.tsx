import { View } from 'react-native';
import type { StickerId } from '@/data/stickers';
import { colors } from '@/theme/tokens';
import { Picture } from './Picture';

/** The share of a sticker's size that its border and shadow take on each side. */
const BORDER_RATIO = 12 / 128;
const SILHOUETTE_OPACITY = 0.24;

interface StickerPictureProps {
  stickerId: StickerId;
  size: number;
  isSilhouette?: boolean;
}

export function StickerPicture({ stickerId, size, isSilhouette }: StickerPictureProps) {
  if (!isSilhouette) return <Picture pictureKey={`sticker_${stickerId}`} size={size} />;
  const padding = size * BORDER_RATIO;
  return (
    <View style={{ padding, opacity: SILHOUETTE_OPACITY }}>
      <Picture pictureKey={stickerId} size={size - 2 * padding} tintColor={colors.text} />
    </View>
  );
}
