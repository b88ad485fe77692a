import { createApiClient } from './apiClient';

function downloadFileOfType(contentType: string) {
  const api = createApiClient({
    serverUrl: '',
    adapter: async (config) => ({
      status: 200,
      statusText: '',
      headers: { 'content-type': contentType },
      config,
      data: new ArrayBuffer(8),
    }),
  });
  return api.http.get('/exports/organisation', { responseType: 'arraybuffer' });
}

it('treats a Wi-Fi sign-in page in place of a file as a network error', async () => {
  await expect(downloadFileOfType('text/html; charset=utf-8')).rejects.toMatchObject({
    body: { code: 'network_error' },
  });
});

it('accepts a CSV file', async () => {
  await expect(downloadFileOfType('text/csv; charset=utf-8')).resolves.toMatchObject({ status: 200 });
});
