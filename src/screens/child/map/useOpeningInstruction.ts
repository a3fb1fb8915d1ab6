import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { LOCKED_UTTERANCE, NEXT_STEP_CLIP } from '@/data/narration/lines/map';
import { useKelas1Status } from '@/hooks/useKelas1Status';
import type { SubjectId } from '@/types/catalog';
import type { Utterance } from '@/types/narration';

/** "Ask a grown-up" after a tap on a padlocked tile, but not on each return from an activity. */
export function useOpeningInstruction(subjectId: SubjectId): Utterance {
  const navigation = useNavigation();
  const kelas1Status = useKelas1Status();
  const [isFromLockedTile, setIsFromLockedTile] = useState(
    subjectId === 'kelas1' && kelas1Status === 'locked',
  );
  useEffect(() => navigation.addListener('blur', () => setIsFromLockedTile(false)), [navigation]);
  return isFromLockedTile ? LOCKED_UTTERANCE : [NEXT_STEP_CLIP];
}
