import { screen } from '@testing-library/react-native';

import { buildWorkRequest } from '../../../dev/factories/planning';
import { FakeErrorResponse } from '../../../dev/fakes/FakeServer';
import { pressControl, renderApp } from '../../../dev/jest/renderApp';

jest.useFakeTimers();

function openRequest() {
  return renderApp({ records: { workRequests: [buildWorkRequest()] }, path: 'requests/request-1' });
}

it("suggests the request's first sentence as the title", async () => {
  await openRequest();

  await pressControl('Approve');

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Water on the floor');
});

it('says so when another manager has answered first', async () => {
  const { server } = await openRequest();
  server.handleRoute('POST /work-requests/request-1/decline', () => {
    throw new FakeErrorResponse(409, 'request_already_decided');
  });

  await pressControl('Decline');
  await pressControl('Decline request');

  expect(screen.getByText('Another manager has already answered this request.')).toBeOnTheScreen();
});
