import { createDrawnSources, drawNotoIcon, drawPath } from '../words/svgElements';

export default createDrawnSources({
  qila: [
    drawPath('M26 125Q26 91 64 90Q102 91 102 125Z', '#AB47BC'),
    drawPath('M55 80H73V94L64 103L55 94Z', '#A56C43'),
    drawPath('M64 102Q50 116 44 95L55 90ZM64 102Q78 116 84 95L73 90Z', '#FFF3E0'),
    drawNotoIcon('girl-medium-skin-tone', 15, 0, 98),
  ],
});
