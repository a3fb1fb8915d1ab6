/** `point` points to the viewer's right. */
export type MascotPose = 'idle' | 'wave' | 'point' | 'cheer' | 'think' | 'encourage' | 'sleep';
