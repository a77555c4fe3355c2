import type { DatadogSettings } from '@grocer/core/monitoring/api';
import type { Role } from '@grocer/core/team/roles';

/** Reports errors by itself once started. It must never receive a name, an address or other free text. */
export interface Monitor {
  setTags: (tags: { storeId: string; role: Role }) => void;
  clearTags: () => void;
  startView: (routeName: string) => void;
}

export type StartMonitor = (settings: DatadogSettings) => Promise<Monitor>;
