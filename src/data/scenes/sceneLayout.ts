export const SCENE_WIDTH = 480;
export const SCENE_HEIGHT = 360;
/** Where the ground meets the wall or the distance in every background. */
export const FLOOR_LINE_Y = 260;
