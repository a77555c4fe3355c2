import { auditApi } from '@grocer/core/audit/api';
import type { Feature } from '../../feature';
import { route } from '../../http/route';
import { listAuditLog } from './list-audit-log';

export const audit: Feature = { routes: [route(auditApi.list, listAuditLog)] };
