import { importsApi } from '@grocer/core/imports/api';
import type { Feature } from '../../feature';
import { route } from '../../http/route';
import { applyImport } from './apply-import';
import { createImport } from './create-import';
import { deleteOldImports } from './delete-old-imports';
import { exportProblems } from './export-problems';
import { fetchProductImages } from './fetch-images';
import { getImport } from './get-import';
import { listImports } from './list-imports';
import { startImport } from './start-import';
import { updateImport } from './update-import';

export const imports: Feature = {
  routes: [
    route(importsApi.create, createImport),
    route(importsApi.list, listImports),
    route(importsApi.get, getImport),
    route(importsApi.update, updateImport),
    route(importsApi.apply, startImport),
    route(importsApi.exportProblems, exportProblems),
  ],
  jobs: [applyImport, fetchProductImages],
  sweeps: [deleteOldImports],
};
