import { act, renderHook } from '@testing-library/react-native';
import { useReducer } from 'react';
import { createReaderState, reduceReader } from './readerReducer';
import { useReadAlong } from './useReadAlong';

jest.mock('./wordTimings.generated', () => ({
  WORD_START_FRACTIONS: { line_ada_roti_ada_keju: [0, 0.2, 0.5, 0.8] },
}));

const PAGE = { text: 'ada roti ada keju', background: 'field', elements: [] };

function renderReader(pages, mode = 'listen') {
  const requests = [];
  const narrator = {
    playUtterance: (utterance, reportPosition) =>
      new Promise((resolve) =>
        requests.push({ texts: utterance.map(({ text }) => text), reportPosition, resolve }),
      ),
    cancelUtterance: jest.fn(),
    playEffect: jest.fn(),
  };
  const { result, rerender } = renderHook(
    (isForeground) => {
      const [state, dispatch] = useReducer(reduceReader, createReaderState(pages, mode));
      const wordIndex = useReadAlong(isForeground ? state.speech : null, narrator, dispatch);
      return { phase: state.phase, wordIndex, dispatch };
    },
    { initialProps: true },
  );
  return {
    result,
    requests,
    narrator,
    setForeground: rerender,
    dispatchEvent: (event) => act(() => result.current.dispatch(event)),
    finishSpeech: (index = -1) => act(async () => requests.at(index).resolve(true)),
  };
}

const advanceTime = (durationMs) => act(() => jest.advanceTimersByTime(durationMs));

beforeEach(() => jest.useFakeTimers());

test('the highlight waits for the clip to start, then follows its position', async () => {
  const { result, requests, finishSpeech } = renderReader([PAGE]);
  advanceTime(1000);
  expect(result.current.wordIndex).toBe(0);
  requests[0].reportPosition(100, 2000);
  advanceTime(300);
  expect(result.current.wordIndex).toBe(1);
  requests[0].reportPosition(1700, 2000);
  advanceTime(5);
  expect(result.current.wordIndex).toBe(3);
  await finishSpeech();
  expect(result.current).toMatchObject({ phase: 'pageRead', wordIndex: undefined });
});

test('the page stops in the background and restarts at its first word', () => {
  const { result, requests, narrator, setForeground } = renderReader([PAGE]);
  requests[0].reportPosition(1100, 2000);
  advanceTime(5);
  setForeground(false);
  expect(narrator.cancelUtterance).toHaveBeenCalledTimes(1);
  advanceTime(5000);
  setForeground(true);
  expect(requests).toHaveLength(2);
  expect(result.current.wordIndex).toBe(0);
});

test('a child who reads alone hears only the instruction and what is tapped', () => {
  const { result, requests, dispatchEvent } = renderReader([PAGE, PAGE], 'readAlone');
  dispatchEvent({ type: 'pageRequested', pageIndex: 1 });
  dispatchEvent({ type: 'wordTapped', wordIndex: 3 });
  expect(result.current.wordIndex).toBe(3);
  dispatchEvent({ type: 'replayRequested' });
  expect(requests.slice(1).map(({ texts }) => texts)).toEqual([['keju'], [PAGE.text]]);
});

test('a narrated page speaks its target word only after a tap', async () => {
  const { result, requests, dispatchEvent, finishSpeech } = renderReader([
    { ...PAGE, targetWord: 'ubi' },
  ]);
  await finishSpeech();
  await finishSpeech();
  expect(result.current.phase).toBe('awaitingTap');
  dispatchEvent({ type: 'targetWordTapped' });
  expect(requests.map(({ texts }) => texts)).toEqual([
    [PAGE.text],
    ['Baca, lalu sentuh!'],
    ['u', 'bi', 'ubi'],
  ]);
});

test('the end of an earlier clip does not end the current page', async () => {
  const { result, dispatchEvent, finishSpeech } = renderReader([PAGE, PAGE]);
  dispatchEvent({ type: 'pageRequested', pageIndex: 1 });
  await finishSpeech(0);
  expect(result.current.phase).toBe('narrating');
});
