import { FACTORS } from '../support/parentLock';

/** Every screen that a child may reach. Any other screen, or a blank page, fails the test. */
const CHILD_SCREEN_IDS = [
  'welcome',
  'time-limit-screen',
  'child-picker',
  'child-home',
  'subject-map',
  'game-list',
  'bookshelf',
  'book-title-page',
  'book-text',
  'gallery',
  'activity-player',
  'activity-result',
  'session-end',
  'parent-lock',
];

/** Runs in the page, and defines `readFuzzSnapshot`. */
function defineProbe({ screenIds, factors, seed }) {
  const MAX_DOUBLE_TAP_INTERVAL_MS = 250;
  const doubleNavigations = [];
  let lastPress;

  // The app draws the seed of each attempt from Math.random.
  let randomState = seed;
  Math.random = () => {
    randomState = (Math.imul(randomState, 1664525) + 1013904223) >>> 0;
    return randomState / 2 ** 32;
  };

  const findVisibleElements = (selector, root = document) =>
    [...root.querySelectorAll(selector)].filter((element) => element.checkVisibility());
  const findByTestId = (testId) => findVisibleElements(`[data-testid="${testId}"]`)[0];
  const findDialog = () => findVisibleElements('[aria-modal="true"]').at(-1);
  const getScreenId = () => screenIds.find(findByTestId);

  function isLockAnswerCorrect() {
    const [first, second] = findByTestId('parent-lock-prompt').textContent.split(' kali ');
    return (
      Number(findByTestId('parent-lock-answer').textContent) === factors[first] * factors[second]
    );
  }

  function inspectClick(event) {
    const button = event.target.closest('button');
    if (!button) return;
    const buttonId = button.dataset.testid ?? button.ariaLabel;
    // Random digits are sometimes the correct answer, which is not a fault of the lock.
    if (buttonId === 'parent-lock-submit' && isLockAnswerCorrect()) event.stopPropagation();

    const point = `${event.clientX},${event.clientY}`;
    const screenId = button.closest('[aria-modal="true"]') ? 'dialog' : getScreenId();
    const press = { buttonId, point, screenId, time: performance.now() };
    if (
      lastPress?.point === point &&
      lastPress.screenId !== press.screenId &&
      press.time - lastPress.time < MAX_DOUBLE_TAP_INTERVAL_MS
    ) {
      doubleNavigations.push(`${lastPress.buttonId}, then ${buttonId}`);
    }
    lastPress = press;
  }

  /** The enabled buttons and stage targets whose center is in the window. */
  function getTargets() {
    const root = findDialog();
    return findVisibleElements('button:enabled, [data-testid="activity-stage"] [data-testid]', root)
      .map((element) => {
        const { x, y, width, height } = element.getBoundingClientRect();
        return { id: element.dataset.testid ?? '', point: [x + width / 2, y + height / 2] };
      })
      .filter(({ point: [x, y] }) => x > 0 && y > 0 && x < innerWidth && y < innerHeight);
  }

  window.addEventListener('click', inspectClick, { capture: true });
  // A phone app has neither pinch zoom nor the browser's swipe navigation.
  window.addEventListener('DOMContentLoaded', () =>
    Object.assign(document.documentElement.style, {
      touchAction: 'pan-x pan-y',
      overscrollBehavior: 'none',
    }),
  );
  window.readFuzzSnapshot = () =>
    JSON.stringify({
      screenId: getScreenId() ?? (findVisibleElements('[aria-label="Memuat"]')[0] && 'loading'),
      hasDialog: findDialog() !== undefined,
      targets: getTargets(),
      doubleNavigations,
      progressByChild: Object.fromEntries(
        Object.keys(localStorage)
          .filter((key) => /^kunang\.progress\.child\d$/.test(key))
          .map((key) => [key, JSON.parse(localStorage[key]).data]),
      ),
    });
}

export async function installProbe(page, seed) {
  await page.addInitScript(defineProbe, { screenIds: CHILD_SCREEN_IDS, factors: FACTORS, seed });
}

export async function readSnapshot(page) {
  return JSON.parse(await page.evaluate(() => window.readFuzzSnapshot()));
}
