import {
  createHitAreas,
  findTouchedRegionIndex,
  findVisibleRegionIndex,
} from '@/data/coloringPictures/regionHitTest';
import { getDotDiameter, getDotPoints, getOutlinePath } from '@/data/dotPictures/dotGeometry';
import { samplePath } from '@/geometry/path';
import { createCirclePolygon } from '@/geometry/polygon';
import { getDistance, getEndPoint } from '@/geometry/polyline';
import type { ColoringPicture } from '@/types/items/colour';
import type { DotPicture } from '@/types/items/dots';
import { getElement } from '@/utils/array';

// In line art units, around a region's touchPoint.
const MIN_VISIBLE_RADIUS = 3.5;
const MIN_TOUCH_RADIUS = 8;

/** Labels are inside the discs, which scale with the picture, so the result holds at every size. */
export function auditDotPicture(picture: DotPicture): string[] {
  const points = getDotPoints(picture);
  const faults = points.flatMap((point, index) =>
    points.flatMap((otherPoint, otherIndex) =>
      otherIndex > index && getDistance(point, otherPoint) <= getDotDiameter(points.length)
        ? [`dots ${index + 1} and ${otherIndex + 1} overlap`]
        : [],
    ),
  );
  const endPoint = getEndPoint(samplePath(getOutlinePath(picture), 10));
  if (getDistance(endPoint, getElement(points, 0)) > 0) faults.push('outline is not closed');
  return faults.map((fault) => `${picture.slug}: ${fault}`);
}

/** `pictureWidth` is the picture's width in pixels on the smallest screen. */
export function auditColoringPicture(picture: ColoringPicture, pictureWidth: number): string[] {
  const hitAreas = createHitAreas(picture);
  return picture.regions.flatMap(({ id, d, touchPoint }, index) => {
    const containsCircle = (radius: number, findIndex: typeof findTouchedRegionIndex) =>
      createCirclePolygon(touchPoint, radius).every(
        (point) => findIndex(hitAreas, point, pictureWidth) === index,
      );
    const faults = [];
    if (!/^(M[^MmZz]+Z)+$/.test(d)) faults.push('has a subpath that is not M…Z');
    if (!containsCircle(MIN_VISIBLE_RADIUS, findVisibleRegionIndex)) {
      faults.push(`has a visible radius under ${MIN_VISIBLE_RADIUS}`);
    }
    if (!containsCircle(MIN_TOUCH_RADIUS, findTouchedRegionIndex)) {
      faults.push(`has a touch radius under ${MIN_TOUCH_RADIUS}`);
    }
    return faults.map((fault) => `${picture.slug}: region ${id} ${fault}`);
  });
}
