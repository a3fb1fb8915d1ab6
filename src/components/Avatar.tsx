import type { AvatarId } from '@/data/avatars';
import { Picture } from './Picture';

export function Avatar({ avatarId, size }: { avatarId: AvatarId; size: number }) {
  return <Picture pictureKey={`avatar_${avatarId}`} size={size} />;
}
