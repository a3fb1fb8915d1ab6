import { createFullProgress, WIDEST_NAME } from '../support/childFixtures';
import { expect, test } from '../support/fixtures';
import { createProgress } from '../support/openActivity';
import { startWithChildren } from '../support/storage';
import { captureScreen } from './captureScreen';

test('two children, of whom one cannot be read from storage', async ({ page }) => {
  const progress = createProgress(['baca.vowels.listen', 'baca.vowels.aiu']);
  await startWithChildren(page, [{ name: 'Sari', progress }, { name: 'Muhammad Rizky Putra' }]);
  await expect(page.getByTestId('child-picker')).toBeVisible();
  await captureScreen(page, 'picker-two');
  await page.getByTestId('child-tile-child1').tap();
  await expect(page.getByTestId('child-home')).toBeVisible();
  await captureScreen(page, 'home');

  await page.getByTestId('switch-child').tap();
  await page.evaluate(() => {
    Storage.prototype.getItem = () => {
      throw new Error('Simulated read failure');
    };
  });
  await page.getByTestId('child-tile-child2').tap();
  await expect(page.getByRole('dialog')).toBeVisible();
  await captureScreen(page, 'picker-error');
});

test('the widest name after three years', async ({ page }) => {
  const child = { name: WIDEST_NAME, progress: createFullProgress() };
  await startWithChildren(page, [child, { name: 'Mawarwangi' }, { name: 'Muhammadw' }], ['kelas1']);
  await expect(page.getByTestId('child-picker')).toBeVisible();
  await captureScreen(page, 'picker-widest-name');
  await page.getByTestId('child-tile-child1').tap();
  await expect(page.getByTestId('child-home')).toBeVisible();
  await captureScreen(page, 'home-full');
});
