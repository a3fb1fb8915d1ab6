import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { getBookActivityId } from '@/books/bookUnits';
import type { ReadingMode } from '@/books/readerReducer';
import { useDoubleTapGuard } from '@/components/DoubleTapGuard';
import { getBook } from '@/data/books';
import { useIsTimeLimitReached } from '@/hooks/useIsTimeLimitReached';
import type { Attempt } from '@/progress/progressDocument';
import type { AttemptTime } from '@/types/attempt';
import type { ScreenProps } from '@/types/navigation';
import { ActivityAttempt } from './activity/ActivityAttempt';
import { ActivityResult } from './activity/ActivityResult';
import { SystemBackGuard } from './activity/SystemBackGuard';
import { BookReader } from './books/BookReader';
import { TitlePage } from './books/TitlePage';

type BookStep =
  | { name: 'title' }
  | { name: 'pages'; mode: ReadingMode }
  | { name: 'questions'; readingTime: AttemptTime }
  | { name: 'result'; attempt: Attempt };

export function BookScreen({ route }: ScreenProps<'Book'>) {
  const { goBack } = useNavigation();
  const isTimeLimitReached = useIsTimeLimitReached();
  const [step, setStep] = useState<BookStep>({ name: 'title' });
  const book = getBook(route.params.slug);
  useDoubleTapGuard(step.name);

  switch (step.name) {
    case 'title':
      return (
        <TitlePage
          book={book}
          onStart={(mode) => setStep({ name: 'pages', mode })}
          onExit={goBack}
        />
      );
    case 'pages':
      return (
        <>
          <BookReader
            book={book}
            mode={step.mode}
            onFinish={(readingTime) => setStep({ name: 'questions', readingTime })}
            onExit={goBack}
          />
          <SystemBackGuard />
        </>
      );
    case 'questions':
      return (
        <ActivityAttempt
          activityId={getBookActivityId(book)}
          initialTime={step.readingTime}
          onFinish={(attempt) => setStep({ name: 'result', attempt })}
          onExit={goBack}
        />
      );
    case 'result':
      return (
        <ActivityResult
          attempt={step.attempt}
          onContinue={goBack}
          onRepeat={isTimeLimitReached ? undefined : () => setStep({ name: 'title' })}
        />
      );
  }
}
