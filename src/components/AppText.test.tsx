import { render, screen } from '@testing-library/react-native';
import { AppText } from './AppText';

test.each([
  ['childTitle', 'Halo, Raf\u200Cf\u200Ci'],
  ['body', 'Halo, Raffi'],
])('separates ligature pairs only in child text: %s', (variant, expectedText) => {
  const name = 'Raffi';
  render(<AppText variant={variant}>Halo, {name}</AppText>);
  expect(screen.getByText(expectedText)).toBeTruthy();
});
