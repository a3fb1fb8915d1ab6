import svgpath from 'svgpath';
import { getDistance } from '@/geometry/polyline';
import { getGuideDots } from './glyphGuides';
import { drawLettering, fitTracingText, repeatLettering } from './lettering';

test('the relative path of repeated letters puts every dot on its guide', () => {
  const pitch = 31.7;
  const lettering = fitTracingText('B', 20);
  const markup = drawLettering(repeatLettering(lettering, 3, pitch), ['dots'], [0, 0]);
  const drawnDots = [];
  svgpath(markup.match(/ d="([^"]*)"/)[1])
    .abs()
    .iterate(([command, x, y]) => void (command === 'M' && drawnDots.push([x, y])));

  const expectedDots = [0, 1, 2].flatMap((copyIndex) => {
    const offsetX = lettering.layout.glyphs[0].x + (copyIndex * pitch) / lettering.scale;
    return getGuideDots('B', 9)
      .flat()
      .map(([x, y]) => [x + offsetX, y]);
  });
  expect(drawnDots).toHaveLength(expectedDots.length);
  const errors = drawnDots.map((dot, index) => getDistance(dot, expectedDots[index]));
  expect(Math.max(...errors)).toBeLessThan(0.15);
});
