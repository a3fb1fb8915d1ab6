import { createLineClip, createNumberClip, createWordClip } from '@/data/narration/clips';
import type { DotPicture, DotsItem } from '@/types/items/dots';
import { getElement } from '@/utils/array';

/** `numbers` labels the dots of `picture` in joining order, so it may descend or start anywhere. */
export function createDotsItem(picture: DotPicture, numbers: readonly number[]): DotsItem {
  const firstNumber = getElement(numbers, 0);
  const isDescending = getElement(numbers, 1) < firstNumber;
  return {
    picture,
    numbers,
    prompt: [
      createLineClip(
        isDescending ? 'Sambungkan titiknya sambil menghitung mundur.' : 'Sambungkan titiknya.',
      ),
      createLineClip('Mulai dari'),
      createNumberClip(firstNumber),
    ],
    explanation: [createLineClip('Wah, jadi gambar'), createWordClip(picture.name)],
  };
}
