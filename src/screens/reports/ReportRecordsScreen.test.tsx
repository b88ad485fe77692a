import { screen } from '@testing-library/react-native';

import { renderApp } from '../../../dev/jest/renderApp';

jest.useFakeTimers();

it.each(['reports/unknown?startDate=2026-01-01&endDate=2026-03-31', 'reports/cost'])(
  'shows that %s is not a report',
  async (path) => {
    await renderApp({ path });

    expect(await screen.findByText('Report not found')).toBeOnTheScreen();
  },
);
