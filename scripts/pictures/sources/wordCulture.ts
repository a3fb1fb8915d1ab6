import { createDrawnSources, drawCircle, drawRect, drawStroke } from '../words/svgElements';

const XYLOPHONE_BAR_COLORS = ['#F44336', '#FF9800', '#FDD835', '#7CB342', '#29A5E8', '#9C5BD1'];

export default createDrawnSources({
  xilofon: [
    drawStroke('M7 24L121 42M7 82L121 64', '#A86B3C', 8),
    ...XYLOPHONE_BAR_COLORS.flatMap((color, index) => {
      const x = 10 + index * 18.4;
      const inset = index * 4.2;
      return [
        drawRect(x, 8 + inset, 16, 90 - 2 * inset, 6, color),
        drawStroke(`M${x + 4} ${34 + index * 2.9}V${70 - index * 2.9}`, '#FFFFFF66', 2.5),
        drawCircle(x + 8, 25.5 + index * 2.9, 2.6, '#FFF'),
        drawCircle(x + 8, 80.5 - index * 2.9, 2.6, '#FFF'),
      ];
    }),
    drawStroke('M38 121L106 91M118 121L60 103', '#D9A066', 4.5),
    drawCircle(108, 90, 8.5, '#E53935'),
    drawCircle(106, 87, 2.6, '#FF9E91'),
    drawCircle(56, 102, 8.5, '#E53935'),
    drawCircle(54, 99, 2.6, '#FF9E91'),
  ],
});
