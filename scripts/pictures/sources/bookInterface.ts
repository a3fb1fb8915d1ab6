import { createDrawnSources, drawIcon } from '../objectDrawing';
import { BLUE, GREEN, RED, YELLOW } from '../story/palette';
import { drawCircle, drawGroup, drawRect, drawStroke } from '../svgElements';

/** A standing book, with the origin at its bottom left corner. */
function drawSpine(x: number, height: number, color: string, rotation = 0): string {
  return drawGroup(
    { x, y: 106, rotation },
    drawRect(0, -height, 24, height, color, 4),
    drawStroke(`M6 ${12 - height}H18M6-12H18`, '#FFFFFFCC', 4),
    drawCircle(12, -height / 2, 5, '#FFFFFFCC'),
  );
}

export default createDrawnSources({
  ui_bookshelf: [
    drawSpine(6, 86, RED),
    drawSpine(32, 72, YELLOW),
    drawSpine(58, 94, BLUE),
    drawSpine(99, 74, GREEN, -13),
    drawRect(0, 104, 128, 16, '#A9713A', 6),
    drawRect(0, 104, 128, 10, '#C8965A', 5),
  ],
  ui_listen: [
    drawIcon('ear-medium-skin-tone', 82, 64, 104),
    drawStroke('M34 48Q24 64 34 80M18 34Q0 64 18 94', BLUE, 7),
  ],
});
