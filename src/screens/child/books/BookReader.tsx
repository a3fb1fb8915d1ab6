import { useReducer } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { layOutPlayer } from '@/activityPlayer/playerLayout';
import { useAttemptReport } from '@/activityPlayer/useAttemptReport';
import { getBookActivityId } from '@/books/bookUnits';
import { layOutPage } from '@/books/pageLayout';
import {
  createReaderState,
  getInstruction,
  reduceReader,
  type ReaderEvent,
  type ReadingMode,
} from '@/books/readerReducer';
import { useReadAlong } from '@/books/useReadAlong';
import { NarrationCaption } from '@/components/NarrationCaption';
import { getRectStyle } from '@/components/rectStyle';
import { useChildTargetSize } from '@/components/useChildTargetSize';
import { getUnitOfActivity } from '@/curriculum/catalog';
import type { BookDefinition } from '@/data/books/types';
import { useIsForeground } from '@/hooks/useIsForeground';
import { useNarrationStatus } from '@/hooks/useNarrationStatus';
import { useNarrator } from '@/hooks/useNarrator';
import { useServices } from '@/hooks/useServices';
import { useStores } from '@/hooks/useStores';
import { colors, radii, shadows, spacing } from '@/theme/tokens';
import type { AttemptTime } from '@/types/attempt';
import { getElement } from '@/utils/array';
import { ActivityBackground } from '../activity/ActivityBackground';
import { PageControls } from './PageControls';
import { PageText } from './PageText';
import { ReaderHeader } from './ReaderHeader';
import { ScenePicture } from './ScenePicture';
import { TargetWordButton } from './TargetWordButton';

interface BookReaderProps {
  book: BookDefinition;
  mode: ReadingMode;
  /** The attempt stays open: the questions complete it. */
  onFinish: (readingTime: AttemptTime) => void;
  onExit: () => void;
}

export function BookReader({ book, mode, onFinish, onExit }: BookReaderProps) {
  const [state, dispatch] = useReducer(reduceReader, book.pages, (pages) =>
    createReaderState(pages, mode),
  );
  const { pageIndex, phase, speech } = state;
  const progressStore = useStores().progress;
  const isForeground = useIsForeground();
  const { isMuted, isAudioMissing } = useNarrationStatus();
  const spokenWordIndex = useReadAlong(isForeground ? speech : null, useNarrator(), dispatch);
  const activityId = getBookActivityId(book);
  const unit = getUnitOfActivity(activityId);
  const recordInteraction = useAttemptReport(
    { activityId, correct: 0, wrong: 0, confusions: [], completed: phase === 'finished' },
    {
      clock: useServices().clock,
      isForeground,
      onCheckpoint: (result) => progressStore.getState().saveCheckpoint(result, unit),
      onAttemptEnd(result) {
        if (result.completed) onFinish(result);
        else progressStore.getState().recordAttempt(result, unit);
      },
    },
  );
  const targetSize = useChildTargetSize();
  const { headerRect, stageRect, footerRect } = layOutPlayer(
    useWindowDimensions(),
    useSafeAreaInsets(),
  );
  const { pictureRect, text, targetWordRect } = layOutPage(book, stageRect, targetSize);
  const page = getElement(book.pages, pageIndex);
  const instruction = getInstruction(state);

  function handleInput(event: ReaderEvent) {
    recordInteraction();
    dispatch(event);
  }

  return (
    <ActivityBackground subjectId="baca">
      <ReaderHeader
        rect={headerRect}
        title={book.title}
        onExit={onExit}
        onReplay={() => handleInput({ type: 'replayRequested' })}
      />
      <View
        key={pageIndex}
        testID={`book-page-${pageIndex}`}
        style={[styles.page, getRectStyle(stageRect)]}
      >
        <View style={getRectStyle(pictureRect)}>
          <ScenePicture scene={page} width={pictureRect.width} height={pictureRect.height} />
          {instruction && (isMuted || isAudioMissing) && (
            <NarrationCaption text={instruction.text} isMuted={false} style={styles.caption} />
          )}
        </View>
        <PageText
          text={page.text}
          layout={text}
          spokenWordIndex={spokenWordIndex}
          onPressWord={
            page.targetWord
              ? undefined
              : (wordIndex) => handleInput({ type: 'wordTapped', wordIndex })
          }
        />
        {page.targetWord && targetWordRect && (
          <TargetWordButton
            word={page.targetWord}
            rect={targetWordRect}
            isAwaitingTap={phase === 'awaitingTap'}
            isConfirmed={phase === 'pageRead'}
            onPress={() => handleInput({ type: 'targetWordTapped' })}
          />
        )}
      </View>
      <PageControls
        rect={footerRect}
        pageIndex={pageIndex}
        pageCount={book.pages.length}
        isNextSuggested={phase === 'pageRead' && speech?.kind !== 'targetWord'}
        onRequestPage={(index) => handleInput({ type: 'pageRequested', pageIndex: index })}
      />
    </ActivityBackground>
  );
}

const styles = StyleSheet.create({
  page: { borderRadius: radii.card, backgroundColor: colors.card, boxShadow: shadows.card },
  caption: { position: 'absolute', bottom: 0, paddingVertical: spacing.tiny },
});
