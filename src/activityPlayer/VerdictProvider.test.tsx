import { render, screen } from '@testing-library/react-native';
import { use, useLayoutEffect } from 'react';
import { FeedbackBadge, VerdictContext } from '@/activities/board/FeedbackBadge';
import { VerdictProvider } from './VerdictProvider';

function Stage({ version, commits }) {
  const hasVerdict = use(VerdictContext) !== null;
  useLayoutEffect(() => void commits.push({ version, hasVerdict }), [commits, version, hasVerdict]);
  return ['first', 'second'].map((id) => <FeedbackBadge key={id} targetId={id} />);
}

function collectCommits(outcome) {
  const commits = [];
  const createStage = (feedback, version) => (
    <VerdictProvider feedback={feedback} isExample={false}>
      <Stage version={version} commits={commits} />
    </VerdictProvider>
  );
  render(createStage(null, 1));
  screen.rerender(createStage({ outcome, targetId: 'second' }, 2));
  return commits.slice(1);
}

test.each([
  ['solved', 'Benar'],
  ['wrong', 'Coba lagi'],
])('the badge of a %s answer is committed before the rest of the stage', (outcome, label) => {
  expect(collectCommits(outcome)).toEqual([
    { version: 1, hasVerdict: true },
    { version: 2, hasVerdict: true },
  ]);
  expect(screen.getByTestId('answer-feedback')).toHaveAccessibleName(label);
});

test('a step after which input continues updates the stage in its first commit', () => {
  expect(collectCommits('correct')).toEqual([{ version: 2, hasVerdict: false }]);
});
