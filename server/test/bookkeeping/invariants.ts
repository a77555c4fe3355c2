import { findSiteViolations } from '@grocer/dev/fixtures/invariants';
import { site } from '../support/site';

export const findViolations = (storeId: string) => findSiteViolations(site, storeId);
