import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useLayoutEffect, useRef, useState } from 'react';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { getBookActivityId } from '@/books/bookUnits';
import { getShelfScrollTarget, layOutShelf, type ShelfRowLayout } from '@/books/shelfLayout';
import { useIsFirstFrame } from '@/components/useIsFirstFrame';
import { getUnitOfActivity } from '@/curriculum/catalog';
import { getAllBooks } from '@/data/books';
import type { BookDefinition } from '@/data/books/types';
import { createLineClip } from '@/data/narration/clips';
import { BOOK_LINES } from '@/data/narration/lines/books';
import { CHOOSE_ACTIVITY_CLIP } from '@/data/narration/lines/map';
import { useLockedContent } from '@/hooks/useLockedContent';
import { useNarrationOnFocus } from '@/hooks/useNarrationOnFocus';
import { useNarrator } from '@/hooks/useNarrator';
import { useProgress } from '@/hooks/useProgress';
import { useTierAccess } from '@/hooks/useTierAccess';
import { findNextUnit } from '@/progress/nextUnit';
import { getActivityStars } from '@/progress/stars';
import { getLevelPalette, shelfColors } from '@/theme/books';
import { subjectPalettes } from '@/theme/tokens';
import { getElement } from '@/utils/array';
import { ShelfBook } from './books/ShelfBook';
import { ShelfRow } from './books/ShelfRow';
import { MapHeader, useMapHeaderHeight } from './map/MapHeader';

function getUnitOfBook(book: BookDefinition) {
  return getUnitOfActivity(getBookActivityId(book));
}

export function BookshelfScreen() {
  const navigation = useNavigation();
  const narrator = useNarrator();
  const progress = useProgress();
  const canAccessTier = useTierAccess();
  const requestUnlock = useLockedContent();
  const windowSize = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const isFirstFrame = useIsFirstFrame();
  const headerHeight = useMapHeaderHeight();
  useNarrationOnFocus([BOOK_LINES.shelf, CHOOSE_ACTIVITY_CLIP]);

  const layout = layOutShelf(windowSize, Math.max(insets.left, insets.right));
  const openBooks = getAllBooks().filter((book) => canAccessTier(book.tier));
  const nextUnit = findNextUnit(progress, openBooks.map(getUnitOfBook));
  const isNextBook = (book: BookDefinition) => getUnitOfBook(book) === nextUnit;
  const nextRowIndex = layout.rows.findIndex((row) => row.books.some(isNextBook));
  const listHeight = windowSize.height - headerHeight - insets.bottom;
  const target = getShelfScrollTarget(layout, nextRowIndex, listHeight);
  const [initialTarget] = useState(target);
  const listRef = useRef<FlatList<ShelfRowLayout>>(null);
  const appliedOffsetRef = useRef<number>(null);
  const isFocused = useIsFocused();

  useLayoutEffect(() => {
    // A child who only looked into a book returns to the same scroll position.
    if (!isFocused || appliedOffsetRef.current === target.offset) return;
    appliedOffsetRef.current = target.offset;
    listRef.current?.scrollToOffset({ offset: target.offset, animated: false });
  }, [isFocused, target.offset]);

  function openBook(book: BookDefinition) {
    if (!openBooks.includes(book)) return requestUnlock(getUnitOfBook(book));
    narrator.playEffect('tap');
    navigation.navigate('Book', { slug: book.slug });
  }

  return (
    <View style={styles.page} testID="bookshelf">
      <MapHeader
        title="Rak Buku"
        palette={subjectPalettes.baca}
        backDestination="map"
        hasCaption
        testIDPrefix="bookshelf"
      />
      <FlatList
        ref={listRef}
        aria-busy={isFirstFrame}
        data={layout.rows}
        renderItem={({ item: row }) => (
          <ShelfRow row={row} layout={layout}>
            {row.books.map((book) => (
              <ShelfBook
                key={book.slug}
                book={book}
                palette={getLevelPalette(row.level.order)}
                width={layout.coverWidth}
                boardHeight={layout.boardHeight}
                starCount={getActivityStars(progress, getBookActivityId(book))}
                isLocked={!openBooks.includes(book)}
                isNext={isNextBook(book)}
                showsPicture={!isFirstFrame || isNextBook(book)}
                onOpen={() => openBook(book)}
                onSpeakTitle={() => void narrator.playUtterance([createLineClip(book.title)])}
              />
            ))}
          </ShelfRow>
        )}
        getItemLayout={(_, index) => {
          const { offset, height } = getElement(layout.rows, index);
          return { index, offset, length: height };
        }}
        contentOffset={{ x: 0, y: initialTarget.offset }}
        initialScrollIndex={initialTarget.firstRowIndex}
        initialNumToRender={initialTarget.visibleRowCount}
        maxToRenderPerBatch={1}
        windowSize={isFirstFrame ? 1 : 5}
        contentContainerStyle={{ paddingBottom: insets.bottom }}
        bounces={false}
        showsVerticalScrollIndicator={false}
      />
    </View>
  );
}

const styles = StyleSheet.create({ page: { flex: 1, backgroundColor: shelfColors.edge } });
