import { View } from 'react-native';
import { VisualView } from '@/components/visuals/VisualView';
import { composeScene } from '@/data/scenes/composeScene';
import type { SceneDefinition } from '@/data/scenes/types';
import type { Size } from '@/types/geometry';

export function ScenePicture({ scene, width, height }: Size & { scene: SceneDefinition }) {
  return (
    <View style={{ overflow: 'hidden', borderRadius: Math.min(width / 20, 18) }}>
      <VisualView visual={composeScene(scene)} width={width} height={height} />
    </View>
  );
}
