import type { StoryPage } from '@/data/kelas1/stories';
import { composeScene } from '@/data/scenes/composeScene';
import type { Card, Slide } from '@/types/items/item';
import type { OrderingItem } from '@/types/items/sequence';
import { composeSpeech, createSlide } from '../../common/speech';
import { createSpokenCard } from './options';

export function createPageSlide(page: StoryPage): Slide {
  return createSlide(composeScene(page), page.sentence);
}

export function createPageCard(page: StoryPage): Card {
  return createSpokenCard(page.sentence, composeScene(page));
}

export function createPageOrderItem(pages: readonly StoryPage[]): OrderingItem {
  return {
    variant: 'ordering',
    prompt: composeSpeech('Urutkan gambarnya. Apa yang terjadi lebih dulu?'),
    cards: pages.map(createPageCard),
  };
}
