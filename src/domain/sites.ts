import { object } from 'yup';

import { createNameSchema } from './validation';

export const siteSchema = object({ name: createNameSchema('Enter the site’s name') });
