// Run as a child process, because Jest ignores a change of TZ in its own process.
// Each argument is a comma-separated list of completion times; prints the streak after each list.
import { applyAttempt } from '@/progress/applyAttempt';
import { EMPTY_PROGRESS } from '@/progress/progressDocument';
import { createAttemptResult, SAMPLE_UNIT } from './progressFixtures';

function calculateStreak(timestamps: string): number {
  let progress = EMPTY_PROGRESS;
  for (const timestamp of timestamps.split(',')) {
    ({ progress } = applyAttempt(
      progress,
      createAttemptResult(),
      SAMPLE_UNIT,
      Date.parse(timestamp),
    ));
  }
  return progress.streak.current;
}

console.log(JSON.stringify(process.argv.slice(2).map(calculateStreak)));
