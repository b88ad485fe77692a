import { ScrollView } from 'react-native';

import { fillField, renderApp } from '../../../dev/jest/renderApp';

jest.useFakeTimers();

it.each([
  ['inventory', 'Search by name or SKU'],
  ['schedules', 'Search schedules'],
  ['team', 'Search by name or e-mail'],
  ['assets/labels', 'Find assets to label'],
])('shows the search results of %s from their first row', async (path, searchLabel) => {
  await renderApp({ path });
  const scrollTo = jest.mocked(ScrollView.prototype.scrollTo).mockClear();

  await fillField(searchLabel, 'pump');

  expect(scrollTo).toHaveBeenCalledWith(expect.objectContaining({ y: 0, animated: false }));
});
