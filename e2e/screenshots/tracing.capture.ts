import { test } from '../support/fixtures';
import { openTulisActivity } from '../support/openTulisActivity';
import { captureScreen } from './captureScreen';

for (const [name, activityId] of Object.entries({
  pattern: 'tulis.lines.road',
  letter: 'tulis.vowels.glyph-a',
  word: 'tulis.words.toys',
  roads: 'tulis.paths.three-roads',
  maze: 'tulis.mazes.size-6',
})) {
  test(`tracing: ${name}`, async ({ page }) => {
    await openTulisActivity(page, activityId);
    await captureScreen(page, `trace-${name}`);
  });
}
