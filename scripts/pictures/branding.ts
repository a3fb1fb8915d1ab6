import { mkdir } from 'node:fs/promises';
import sharp from 'sharp';
import { drawWordmark } from './lettering';
import { drawMascot, drawMascotStencil, MASCOT_SIZE } from './mascot';
import { wrapSvg } from './pictureSource';
import {
  defineRadialGradient,
  defineVerticalGradient,
  drawCircle,
  drawGroup,
  drawRect,
  drawSparkle,
} from './svgElements';

const OUTPUT_DIRECTORY = 'assets/branding';
const SIZE = 1024;
const CENTER = SIZE / 2;
/** Android may mask an adaptive icon to a circle of 61% of its width. */
const ADAPTIVE_SCALE = 2.35;

function centerMascot(mascot: string, scale: number, y = CENTER): string {
  return drawGroup(
    { x: CENTER, y, scale },
    drawGroup({ x: -MASCOT_SIZE / 2 - 5, y: -MASCOT_SIZE / 2 }, mascot),
  );
}

/** A night sky, whose details shrink towards the middle with `scale`. */
function drawBackground(scale: number): string {
  return [
    defineVerticalGradient('night', '#0E2A55', '#0F5C74'),
    defineRadialGradient('aura', '#7DF0D8', '#4FD6C8B3', '#2BB5C000'),
    drawRect(0, 0, SIZE, SIZE, 'url(#night)'),
    drawGroup(
      { x: CENTER, y: CENTER, scale },
      drawCircle(0, 20, 600, 'url(#aura)'),
      drawSparkle(-380, -270, 42, '#FFD84D'),
      drawSparkle(370, -330, 30, '#FFD84D'),
      drawSparkle(330, 360, 38, '#FFD84D'),
      drawCircle(-420, -110, 11, '#FFF3B8'),
      drawCircle(420, -220, 9, '#FFF3B8'),
    ),
  ].join('');
}

/** Writes the icons and the splash image that app.json names. */
export async function renderBranding(): Promise<void> {
  const bodies = {
    icon: drawBackground(1) + centerMascot(drawMascot('wave'), 3.75),
    adaptive_foreground: centerMascot(drawMascot('wave'), ADAPTIVE_SCALE),
    adaptive_background: drawBackground(0.62),
    adaptive_monochrome: centerMascot(drawMascotStencil(), ADAPTIVE_SCALE),
    // Android 12 masks the splash image to a circle, so the corners stay empty.
    splash:
      centerMascot(drawMascot('wave'), 2.5, 350) +
      drawGroup({ x: CENTER, y: 760, scale: 1.4 }, drawWordmark()),
  };
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  for (const [name, body] of Object.entries(bodies)) {
    const image = sharp(Buffer.from(wrapSvg(body, SIZE)));
    // The App Store refuses an icon with an alpha channel.
    if (name === 'icon') image.removeAlpha();
    await image.png({ compressionLevel: 9 }).toFile(`${OUTPUT_DIRECTORY}/${name}.png`);
  }
}
