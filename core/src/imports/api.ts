import { z } from 'zod';
import { download, endpoint, nothing } from '../endpoint';
import { id } from '../fields';
import { pageOf } from '../page';
import { OWNERS } from '../team/roles';
import { catalogImport, importSettings, importSummary, MAX_IMPORT_BYTES } from './catalog-import';

export const importsApi = {
  create: endpoint({
    summary: 'Upload a CSV, TSV or XLSX file of products and preview it. The catalog does not change yet',
    method: 'POST',
    path: '/stores/:storeId/imports',
    access: OWNERS,
    expensive: true,
    multipart: true,
    maxBodyBytes: MAX_IMPORT_BYTES,
    input: z.object({ file: z.file('Choose a file.'), branchId: id.optional() }),
    output: catalogImport,
  }),
  list: endpoint({
    summary: 'List the ten latest imports',
    method: 'GET',
    path: '/stores/:storeId/imports',
    access: OWNERS,
    input: nothing,
    output: pageOf(importSummary),
  }),
  get: endpoint({
    summary: "Get an import's preview, progress or result",
    method: 'GET',
    path: '/stores/:storeId/imports/:importId',
    access: OWNERS,
    input: nothing,
    output: catalogImport,
  }),
  update: endpoint({
    summary: 'Change how the file is read, and preview it again',
    method: 'PATCH',
    path: '/stores/:storeId/imports/:importId',
    access: OWNERS,
    expensive: true,
    longRunning: true,
    input: importSettings.partial(),
    output: catalogImport,
  }),
  apply: endpoint({
    summary: 'Start an import that is ready, or resume one that failed',
    method: 'POST',
    path: '/stores/:storeId/imports/:importId/apply',
    access: OWNERS,
    input: z.object({ fetchImages: z.boolean().optional() }),
    output: catalogImport,
  }),
  exportProblems: endpoint({
    summary: 'Download the rows that have a problem, as a CSV file that can be corrected and imported',
    method: 'GET',
    path: '/stores/:storeId/imports/:importId/problems',
    access: OWNERS,
    input: nothing,
    output: download,
  }),
};
