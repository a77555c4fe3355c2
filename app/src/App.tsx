import type { ReactElement } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { ConnectionProvider } from './data/connection';
import { SessionProvider } from './data/session';
import { MonitorProvider } from './features/monitoring/MonitorProvider';
import { Root } from './navigation/Root';
import { type AppPorts, PortsContext } from './ports/ports';
import { Toasts } from './ui/Toasts';

export function App({ ports }: { ports: AppPorts }): ReactElement {
  return (
    <PortsContext value={ports}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ConnectionProvider>
          <MonitorProvider>
            <SessionProvider>
              <Root />
            </SessionProvider>
          </MonitorProvider>
          <Toasts />
        </ConnectionProvider>
      </SafeAreaProvider>
    </PortsContext>
  );
}
