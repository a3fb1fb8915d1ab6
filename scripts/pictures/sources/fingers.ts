import { createDrawnSources } from '../objectDrawing';
import { drawGroup, drawPath, drawRect, drawStroke } from '../svgElements';

const SKIN = '#CF9C72';
const SKIN_LIGHT = '#DDAF88';
const SKIN_SHADE = '#A56C43';
const NAIL = '#F1D3BC';

/** Index finger to little finger; (`x`, `y`) is the knuckle. */
const FINGERS = [
  { x: 78, y: 66, length: 54, degrees: 13 },
  { x: 63, y: 63, length: 59, degrees: -3 },
  { x: 48, y: 66, length: 54, degrees: -18 },
  { x: 36, y: 73, length: 44, degrees: -35 },
];

type Finger = (typeof FINGERS)[number];

function drawRaisedFinger({ x, y, length, degrees }: Finger, color: string, width: number): string {
  return drawGroup({ x, y, rotation: degrees }, drawStroke(`M0 4V${8 - length}`, color, width));
}

function drawFoldedFinger({ x, y }: Finger): string {
  const pathData = `M${x} ${y + 2}l${(62 - x) / 7} 12`;
  return drawStroke(pathData, SKIN_SHADE, 16.5) + drawStroke(pathData, SKIN_LIGHT, 12.5);
}

function drawHand(raisedCount: number): string[] {
  const isThumbRaised = raisedCount > FINGERS.length;
  const palm = 'M31 72Q56 54 84 63L86 88Q86 104 75 111V118H44V111Q30 101 31 72Z';
  const raisedThumb = 'M76 100Q92 98 99 88T113 76';
  const foldedThumb = 'M80 97Q77 88 58 91';
  const drawSilhouette = (color: string, outlineWidth: number): string[] => [
    ...FINGERS.slice(0, raisedCount).map((finger) =>
      drawRaisedFinger(finger, color, 12.5 + outlineWidth),
    ),
    isThumbRaised ? drawStroke(raisedThumb, color, 14.5 + outlineWidth) : '',
    drawStroke(palm, color, outlineWidth),
    drawPath(palm, color),
  ];
  return [
    ...drawSilhouette(SKIN_SHADE, 4),
    ...drawSilhouette(SKIN, 0),
    ...FINGERS.slice(raisedCount).reverse().map(drawFoldedFinger),
    ...(isThumbRaised
      ? [drawStroke('M80 84Q66 88 64 102M42 82Q56 74 72 76', SKIN_SHADE, 2)]
      : [
          drawStroke(foldedThumb, SKIN_SHADE, 17),
          drawStroke(foldedThumb, SKIN, 13),
          drawStroke('M78 94Q77 102 70 105', SKIN, 13),
          drawRect(54, 87, 9, 7.5, NAIL, 3.5),
        ]),
    drawRect(38, 113, 43, 13, '#29A5E8', 5),
    drawRect(38, 113, 43, 5, '#7FD0F7', 2.5),
  ];
}

export default createDrawnSources({
  fingers_1: drawHand(1),
  fingers_2: drawHand(2),
  fingers_3: drawHand(3),
  fingers_4: drawHand(4),
  fingers_5: drawHand(5),
});
