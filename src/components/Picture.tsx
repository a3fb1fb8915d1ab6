import { Image, type ImageProps } from 'expo-image';
import type { PictureKey } from '@/data/pictureKeys.generated';
import { PICTURE_MODULES } from './pictureModules.generated';

interface PictureProps extends Pick<
  ImageProps,
  'style' | 'tintColor' | 'contentFit' | 'contentPosition'
> {
  pictureKey: PictureKey;
  /** Width and height; omit it to size the picture through `style`. */
  size?: number;
}

/** A decorative bundled picture. The control that contains it carries the accessibility label. */
export function Picture({ pictureKey, size, style, ...imageProps }: PictureProps) {
  return (
    <Image
      source={PICTURE_MODULES[pictureKey]?.()}
      contentFit="contain"
      // The default policy decodes on every mount, and copies bundled files to the disk cache.
      cachePolicy="memory"
      accessibilityLabel=""
      accessible={false}
      draggable={false}
      style={[{ width: size, height: size }, style]}
      {...imageProps}
    />
  );
}
