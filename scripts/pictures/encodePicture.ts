import sharp from 'sharp';
import type { PictureSource } from './pictureSource';

const DEFAULT_WIDTH = 384;
const LOSSY_QUALITY = 82;

/**
 * Returns the smaller of two WebP encodings. Flat art is smaller and sharper with a palette of 256
 * colors; lossy encoding is smaller for large gradients.
 */
export async function encodePicture({
  svg,
  width = DEFAULT_WIDTH,
}: PictureSource): Promise<Buffer> {
  const image = sharp(Buffer.from(svg)).resize({ width });
  const lossyWebp = await image.clone().webp({ quality: LOSSY_QUALITY }).toBuffer();
  // sharp has no quantizer for WebP output.
  const palettePng = await image.png({ palette: true, dither: 0, compressionLevel: 0 }).toBuffer();
  const paletteWebp = await sharp(palettePng).webp({ lossless: true }).toBuffer();
  return paletteWebp.length < lossyWebp.length ? paletteWebp : lossyWebp;
}
