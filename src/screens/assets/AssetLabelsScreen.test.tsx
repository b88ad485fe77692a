import { screen } from '@testing-library/react-native';

import { renderApp } from '../../../dev/jest/renderApp';

jest.useFakeTimers();

it('offers to create an asset when there is none to label', async () => {
  await renderApp({ path: 'assets/labels' });

  expect(await screen.findByRole('button', { name: 'Create an asset' })).toBeOnTheScreen();
  expect(screen.queryByText('No matches')).toBeNull();
});
