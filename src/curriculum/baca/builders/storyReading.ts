import { createLineClip } from '@/data/narration/clips';
import type { ActivityContent } from '@/types/activity';
import type { ChoiceItem } from '@/types/items/choice';
import type { Card } from '@/types/items/item';
import { getElement } from '@/utils/array';
import { createPictureCard, createPrintedWordCard } from '../../common/cards';
import { createPicture, createText } from '../../common/visuals';
import type { Story, StoryPage } from '../texts/stories';
import { addFixedCaption, createTextStrip } from './printVisuals';
import { createSentenceCard } from './sentenceReading';
import { createIllustratedText, createSquareScene } from './sentenceVisuals';

const READ_LINE = createLineClip('Baca ceritanya.');

function createPageCard({ text, scene }: StoryPage): Card {
  return createSentenceCard(text, createSquareScene(scene));
}

/** The narrator reads the page only after the answer. */
function createQuestionItem(page: StoryPage, createCard: (word: string) => Card): ChoiceItem {
  const [answer, ...distractors] = page.options;
  return {
    prompt: [READ_LINE, createLineClip(page.question)],
    explanation: [createLineClip(page.text)],
    stimulus: createIllustratedText(page.scene, page.text),
    answer: createCard(answer),
    distractors: distractors.map(createCard),
  };
}

/** One item per page, in reading order. */
function buildPagedStory(
  { pages }: Story,
  createItem: (page: StoryPage, pageIndex: number) => ChoiceItem,
): ActivityContent {
  return {
    type: 'choice',
    thumbnail: createSquareScene(getElement(pages, 0).scene),
    isOrdered: true,
    skipsExample: true,
    items: pages.map(createItem),
  };
}

export function buildStoryQuestions(story: Story): ActivityContent {
  return buildPagedStory(story, (page) => createQuestionItem(page, createPrintedWordCard));
}

/** The distractor is the page at the same distance from the other end of the story. */
export function buildStoryIllustration(story: Story): ActivityContent {
  return buildPagedStory(story, (page, pageIndex) => ({
    prompt: [READ_LINE, createLineClip('Mana gambarnya?')],
    stimulus: createTextStrip(page.text, 28),
    answer: createPageCard(page),
    distractors: [createPageCard(getElement(story.pages, story.pages.length - 1 - pageIndex))],
  }));
}

export function buildStoryCompletion(story: Story): ActivityContent {
  return buildPagedStory(story, (page) => {
    const item = createQuestionItem(page, createPrintedWordCard);
    return {
      ...item,
      prompt: [READ_LINE, createLineClip('Kata apa yang hilang?')],
      stimulus: createIllustratedText(page.scene, page.text.replace(item.answer.value, '___')),
      solvedStimulus: item.stimulus,
    };
  });
}

/** Read a summary and put its three pictures in order. */
export function buildStoryOrdering(stories: readonly Story[]): ActivityContent {
  const items = stories.map(({ pages, summary }) => ({
    variant: 'ordering' as const,
    prompt: [READ_LINE, createLineClip('Urutkan gambarnya.')],
    stimulus: createTextStrip(summary.text, 31),
    cards: summary.pageIndexes.map((index) => createPageCard(getElement(pages, index))),
  }));
  const { visual } = getElement(getElement(items, 0).cards, 0);
  return {
    type: 'sequence',
    thumbnail: addFixedCaption(visual, createText('1 2 3')),
    itemCount: items.length,
    skipsExample: true,
    items,
  };
}

/** The whole story without pictures; the page that holds the answer appears afterwards. */
export function buildWholeStoryQuestions(stories: readonly Story[]): ActivityContent {
  return {
    type: 'choice',
    thumbnail: createPicture('buku'),
    items: stories.flatMap(({ pages }) =>
      pages.map((page) => {
        const item = createQuestionItem(page, createPictureCard);
        const storyText = pages.map(({ text }) => text).join(' ');
        return { ...item, stimulus: createText(storyText), solvedStimulus: item.stimulus };
      }),
    ),
  };
}
