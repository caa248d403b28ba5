import { screen } from '@testing-library/react-native';
import { renderApp } from '../../../testing/renderApp';

test('About shows the signage disclaimer', async () => {
  const { user } = await renderApp({ stack: [{ name: 'Settings' }] });

  await user.press(screen.getByRole('button', { name: /About Pullthru/ }));

  expect(screen.getByText('Posted signs come first')).toBeOnTheScreen();
});

test.each([
  [/OpenStreetMap contributors/, 'https://www.openstreetmap.org/copyright'],
  [/Terms of Use/, 'http://127.0.0.1/terms'],
  [/Privacy Policy/, 'http://127.0.0.1/privacy'],
])('the link %s opens %s', async (name, url) => {
  const { user } = await renderApp({ stack: [{ name: 'About' }] });

  await user.press(screen.getByRole('link', { name }));

  expect(screen.getByText(`Page at ${url}`)).toBeOnTheScreen();
});
