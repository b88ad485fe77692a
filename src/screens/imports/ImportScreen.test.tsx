import { act, screen } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';

import { buildImportJob } from '../../../dev/factories/imports';
import { FakeErrorResponse } from '../../../dev/fakes/FakeServer';
import { pressControl, renderApp, type RenderedApp } from '../../../dev/jest/renderApp';
import type { ImportJob } from '../../domain/imports/types';

jest.useFakeTimers();

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

const DATE_QUESTION: ImportJob['questions'][number] = {
  name: 'dateOrder',
  message: 'Which comes first?',
  options: [{ value: 'day_first', label: 'Day first' }],
  answer: null,
};

function renderImport(path: string, job = buildImportJob()): Promise<RenderedApp> {
  return renderApp({
    path,
    configureServer(server) {
      server.handleRoute('GET /imports', () => []);
      server.handleRoute('POST /imports', () => job);
      server.handleRoute('GET /imports/job-1', () => job);
    },
  });
}

async function chooseFile(size: number): Promise<void> {
  const asset = { uri: 'file:///assets.csv', name: 'assets.csv', size, lastModified: 0 };
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets: [asset] });
  await pressControl('Choose a file');
}

it('shows the columns of an uploaded file', async () => {
  await renderImport('import');

  await chooseFile(100);

  expect(await screen.findByText('2 of 2 matched')).toBeVisible();
});

it('names the size limit of a file that is too large', async () => {
  await renderImport('import');

  await chooseFile(60_000_000);

  expect(screen.getByText(/over 50 MB/)).toBeVisible();
});

it('disables the upload while offline', async () => {
  const { server } = await renderImport('import');

  await act(async () => server.setOnline(false));

  expect(screen.getByText('Import needs a connection')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Choose a file' })).toBeDisabled();
});

it('allows the preview only after the question is answered', async () => {
  const { server } = await renderImport(
    'import/job-1',
    buildImportJob({ status: 'needs_input', questions: [DATE_QUESTION] }),
  );
  const updateJob = jest.fn(() => buildImportJob());
  server.handleRoute('PATCH /imports/job-1', updateJob);
  expect(await screen.findByRole('button', { name: 'Preview import' })).toBeDisabled();

  await pressControl('Day first', 'radio');

  expect(updateJob).toHaveBeenCalledWith(expect.objectContaining({ body: { dateOrder: 'day_first' } }));
  expect(screen.getByRole('button', { name: 'Preview import' })).toBeEnabled();
});

it('names a rejected row with its number, column and cause', async () => {
  const errors = [{ rowNumber: 7, columnName: 'Machine', message: 'Name is missing.' }];
  await renderImport('import/job-1', buildImportJob({ errorCount: 1, errors }));

  await pressControl('Preview import');

  expect(screen.getByText('Row 7')).toBeVisible();
  expect(screen.getByText('Column “Machine”')).toBeVisible();
  expect(screen.getByText('Name is missing.')).toBeVisible();
});

it('polls a commit until it is done', async () => {
  const { server } = await renderImport('import/job-1');
  await pressControl('Preview import');
  server.handleRoute('POST /imports/job-1/commit', () =>
    buildImportJob({ status: 'running', progress: 0.4 }),
  );
  server.handleRoute('GET /imports/job-1', () => buildImportJob({ status: 'done' }));

  await pressControl('Import 2 rows');
  await pressControl('Import now');

  expect(await screen.findByText('2 rows imported')).toBeVisible();
});

it('shows a failed correction and recovers on retry', async () => {
  const { server } = await renderImport(
    'import/job-1',
    buildImportJob({ status: 'needs_input', questions: [DATE_QUESTION] }),
  );
  server.handleRoute('PATCH /imports/job-1', () => {
    throw new FakeErrorResponse(503, 'service_unavailable');
  });
  await pressControl('Day first', 'radio');

  await pressControl(/The server is busy/);

  expect(screen.getByRole('radio', { name: 'Day first' })).not.toBeChecked();
});
