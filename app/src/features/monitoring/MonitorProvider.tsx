import type { Output } from '@grocer/core/endpoint';
import { monitoringApi } from '@grocer/core/monitoring/api';
import { createContext, type ReactElement, type ReactNode, useEffect, useRef, useState } from 'react';
import { useConnection } from '../../data/connection';
import { sendRequest } from '../../data/send';
import type { Monitor } from '../../ports/monitor';
import { type AppPorts, usePorts } from '../../ports/ports';

/** The view for sign-in and the other screens outside a store. RUM drops events that have no view. */
export const NO_STORE_VIEW = 'NoStore';

export const MonitorContext = createContext<Monitor | undefined>(undefined);

/** Starts monitoring in the background. `children` never wait for it, and a failure is retried on reconnect. */
export function MonitorProvider({ children }: { children: ReactNode }): ReactElement {
  const ports = usePorts();
  const { online } = useConnection();
  const [monitor, setMonitor] = useState<Monitor>();
  const isRequested = useRef(false);

  useEffect(() => {
    if (!online || isRequested.current) return;
    isRequested.current = true;
    startMonitorIfConfigured(ports).then(setMonitor, () => {
      isRequested.current = false;
    });
  }, [online, ports]);

  return <MonitorContext value={monitor}>{children}</MonitorContext>;
}

async function startMonitorIfConfigured({ serverUrl, startMonitor }: AppPorts): Promise<Monitor | undefined> {
  const { getSettings } = monitoringApi;
  const { datadog } = (await sendRequest(serverUrl, getSettings, {}, {})) as Output<typeof getSettings>;
  if (!datadog) return undefined;
  const monitor = await startMonitor(datadog);
  monitor.startView(NO_STORE_VIEW);
  return monitor;
}
