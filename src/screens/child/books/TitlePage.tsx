import { useReducer } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { layOutPlayer } from '@/activityPlayer/playerLayout';
import type { PlayerEvent } from '@/activityPlayer/playerReducer';
import type { Step } from '@/activityPlayer/playerState';
import { useStepPlayback } from '@/activityPlayer/useStepPlayback';
import type { ReadingMode } from '@/books/readerReducer';
import { COVER_ASPECT_RATIO } from '@/books/shelfLayout';
import { AppText } from '@/components/AppText';
import { Glow } from '@/components/Glow';
import { RaisedButton } from '@/components/RaisedButton';
import { getRectStyle } from '@/components/rectStyle';
import { RoundButton } from '@/components/RoundButton';
import { useChildTargetSize } from '@/components/useChildTargetSize';
import { VisualView } from '@/components/visuals/VisualView';
import { createPicture } from '@/curriculum/common/visuals';
import { getLevelOfBook, isNarratedBook } from '@/data/books';
import type { BookDefinition } from '@/data/books/types';
import { createLineClip } from '@/data/narration/clips';
import { BOOK_LINES } from '@/data/narration/lines/books';
import { composeFigure } from '@/data/scenes/composeScene';
import { useIsForeground } from '@/hooks/useIsForeground';
import { useNarrator } from '@/hooks/useNarrator';
import { getLevelPalette } from '@/theme/books';
import { getTextSize } from '@/theme/textSize';
import { palettes, radii, spacing } from '@/theme/tokens';
import { ActivityBackground } from '../activity/ActivityBackground';
import { BookCover } from './BookCover';
import { ReaderHeader } from './ReaderHeader';

/** A body wider than this, relative to its height, has the buttons beside the cover. */
const MIN_WIDE_ASPECT_RATIO = 1.45;
const MODES = ['listen', 'readAlone'] as const;
const MODE_LABELS = { listen: 'Dibacakan', readAlone: 'Baca sendiri' };

interface TitlePageProps {
  book: BookDefinition;
  onStart: (mode: ReadingMode) => void;
  onExit: () => void;
}

function createIntroduction(book: BookDefinition): Step {
  const modeCues = isNarratedBook(book)
    ? []
    : MODES.map((mode) => ({ speech: [BOOK_LINES[mode]], targetId: mode }));
  return { cues: [{ speech: [createLineClip(book.title)] }, ...modeCues], minDurationMs: 0 };
}

/** Speaks the title, then names and lights each way to read the book. */
export function TitlePage({ book, onStart, onExit }: TitlePageProps) {
  const [step, dispatch] = useReducer(
    (_: Step | null, event: PlayerEvent) =>
      event.type === 'replayRequested' ? createIntroduction(book) : null,
    book,
    createIntroduction,
  );
  const namedMode = useStepPlayback(useIsForeground() ? step : null, useNarrator(), dispatch);
  const targetSize = useChildTargetSize();
  const { headerRect, stageRect, footerRect } = layOutPlayer(
    useWindowDimensions(),
    useSafeAreaInsets(),
  );
  const level = getLevelOfBook(book);
  const bodyRect = { ...stageRect, height: footerRect.y + footerRect.height - stageRect.y };
  const isWide = bodyRect.width > bodyRect.height * MIN_WIDE_ASPECT_RATIO;
  const buttonHeight = Math.min(
    bodyRect.height * (isWide ? 0.4 : 0.26),
    bodyRect.width * 0.42,
    250,
  );
  const coverHeight = bodyRect.height * (isWide ? 0.92 : 0.66);
  const coverWidth = Math.min(bodyRect.width * 0.92, coverHeight * COVER_ASPECT_RATIO);
  const buttonWidth = Math.min(buttonHeight * 1.3, (bodyRect.width - spacing.gutter) / 2);
  const playButtonSize = buttonHeight * 0.72;

  return (
    <ActivityBackground subjectId="baca">
      <ReaderHeader
        rect={headerRect}
        title={level.title}
        onExit={onExit}
        onReplay={() => dispatch({ type: 'replayRequested' })}
      />
      <View
        testID="book-title-page"
        style={[styles.body, isWide && styles.row, getRectStyle(bodyRect)]}
      >
        <BookCover book={book} palette={getLevelPalette(level.order)} width={coverWidth} />
        <View style={[styles.buttons, !isWide && styles.row, { minHeight: buttonHeight }]}>
          {isNarratedBook(book) ? (
            <>
              <Glow size={playButtonSize * 1.7} />
              <RoundButton
                testID="book-start-listen"
                icon="play"
                palette={palettes.highlight}
                scale={playButtonSize / targetSize}
                accessibilityLabel="Mulai membaca"
                onPress={() => onStart('listen')}
              />
            </>
          ) : (
            MODES.map((mode) => (
              <RaisedButton
                key={mode}
                testID={`book-start-${mode}`}
                accessibilityLabel={MODE_LABELS[mode]}
                palette={mode === namedMode ? palettes.highlight : palettes.neutral}
                radius={radii.card}
                depth={6}
                style={{ width: buttonWidth, height: buttonHeight }}
                onPress={() => onStart(mode)}
              >
                <VisualView
                  visual={
                    mode === 'listen'
                      ? createPicture('ui_listen')
                      : composeFigure({ character: 'sari', pose: 'read' })
                  }
                  width={buttonHeight}
                  height={buttonHeight * 0.66}
                />
                <AppText variant="childTitle" style={getTextSize(buttonHeight * 0.14)}>
                  {MODE_LABELS[mode]}
                </AppText>
              </RaisedButton>
            ))
          )}
        </View>
      </View>
    </ActivityBackground>
  );
}

const styles = StyleSheet.create({
  body: { alignItems: 'center', justifyContent: 'space-evenly' },
  row: { flexDirection: 'row' },
  buttons: { alignItems: 'center', justifyContent: 'center', gap: spacing.gutter },
});
