import { createLineClip } from '../clips';
import { CALL_PARENT_UTTERANCE } from './system';

export const WELCOME_UTTERANCE = [createLineClip('Halo! Aku Kunang.'), ...CALL_PARENT_UTTERANCE];
