import type { ApiClient } from './apiClient';
import { UserFacingError } from './describeError';
import type { CopilotQuestion, CopilotRequest } from '../types/copilot';

const FIRST_POLL_DELAY_MS = 150;
const MAX_POLL_DELAY_MS = 1000;

/** Creates a Copilot request and polls until it is done. The server ends a request that takes too long. */
export async function requestAnswer(
  api: ApiClient,
  question: CopilotQuestion,
  signal: AbortSignal,
): Promise<CopilotRequest> {
  let request = await api.sendRequest('post', '/copilot/requests', { body: question, signal });
  for (let pollCount = 1; request.status === 'pending'; pollCount += 1) {
    const delayMs = Math.min(pollCount * FIRST_POLL_DELAY_MS, MAX_POLL_DELAY_MS);
    await new Promise((resolve) => setTimeout(resolve, delayMs));
    request = await api.sendRequest('get', '/copilot/requests/{id}', { path: { id: request.id }, signal });
  }
  if (request.status === 'error') throw new UserFacingError('Copilot could not finish this answer.');
  return request;
}
