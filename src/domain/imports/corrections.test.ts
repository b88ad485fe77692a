import { buildColumnOptions, listIgnoredHeaders, predictCorrection } from './corrections';
import { buildImportJob } from '../../../dev/factories/imports';

const job = buildImportJob();

it('frees the previous field of a column that is mapped to another field', () => {
  expect(buildColumnOptions(job, 'Tag', 'name')).toEqual({ columnMapping: { name: 'Tag', code: null } });
});

it('shows a column as ignored before the server has checked the correction', () => {
  const predictedJob = predictCorrection(job, buildColumnOptions(job, 'Tag', undefined));

  expect(listIgnoredHeaders(predictedJob)).toEqual(['Tag']);
});
