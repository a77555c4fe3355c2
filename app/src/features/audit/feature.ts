import { OWNERS } from '@grocer/core/team/roles';
import FileClock from 'lucide-react-native/icons/file-clock';
import type { Feature } from '../../navigation/routes';

declare module '../../navigation/routes' {
  interface ScreenParams {
    AuditLog: undefined;
    AuditBatch: { actorId: string; at?: string };
  }
}

export const audit: Feature = {
  screens: [
    {
      name: 'AuditLog',
      title: 'Activity log',
      path: 'activity',
      roles: OWNERS,
      menu: {
        workspace: 'manage',
        section: 'Advanced',
        icon: FileClock,
        hint: 'Who changed prices, stock, money and roles',
      },
      load: async () => (await import('./AuditLogScreen')).AuditLogScreen,
    },
    {
      name: 'AuditBatch',
      title: 'Changes',
      path: 'activity/:actorId',
      roles: OWNERS,
      load: async () => (await import('./AuditBatchScreen')).AuditBatchScreen,
    },
  ],
};
