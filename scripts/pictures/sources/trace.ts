import type { PatternId } from '@/data/glyphs/patterns';
import { getSceneRect } from '@/data/glyphs/strokeTemplates';
import { wrapSvg, type PictureSource } from '../pictureSource';
import { drawCircle, drawGroup, drawSparkle } from '../svgElements';
import { PATTERN_SCENES } from '../trace/patternScenes';
import { drawBand, drawMeadow, drawWater, scatterDetail } from '../trace/scenery';

const WIDTH = 720;

const sceneSources = Object.entries(PATTERN_SCENES).map(([patternId, elements]): PictureSource => {
  const { x, y, width, height } = getSceneRect(patternId as PatternId);
  return {
    key: `trace_${patternId.replace(/[A-Z]/g, '_$&').toLowerCase()}`,
    svg: wrapSvg(drawGroup({ x: -x, y: -y }, ...elements.flat()), width, height),
    width: WIDTH,
  };
});

const TERRAINS = {
  meadow: drawMeadow(-10),
  sea: drawWater(-10),
  beach:
    drawBand(-10, '#FBE3AE', '#F3CF88') +
    scatterDetail(
      -10,
      (x, y) => drawCircle(x, y, 1, '#D9AC5E') + drawCircle(x + 3, y + 2, 0.6, '#D9AC5E'),
    ),
  space:
    drawBand(-10, '#2C2F6E', '#4B3F94') +
    scatterDetail(-10, (x, y) => drawSparkle(x, y, 1.8, '#FFFFFFCC')),
};

const terrainSources = Object.entries(TERRAINS).map(([name, body]): PictureSource => ({
  key: `trace_terrain_${name}`,
  svg: wrapSvg(body, 115),
  width: WIDTH,
}));

export default [...sceneSources, ...terrainSources];
