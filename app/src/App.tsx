import type { ReactElement } from 'react';
import { useColorScheme } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { ConnectionProvider } from './data/connection';
import { SessionProvider } from './data/session';
import { MonitorProvider } from './features/monitoring/MonitorProvider';
import { Root } from './navigation/Root';
import { ShopVisitProvider } from './navigation/shop-visit';
import { type AppPorts, PortsContext } from './ports/ports';
import { DarkModeContext } from './ui/theme';
import { Toasts } from './ui/Toasts';

export function App({ ports }: { ports: AppPorts }): ReactElement {
  return (
    <PortsContext value={ports}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <DarkModeContext value={useColorScheme() === 'dark'}>
          <ConnectionProvider>
            <MonitorProvider>
              <ShopVisitProvider>
                <SessionProvider>
                  <Root />
                </SessionProvider>
              </ShopVisitProvider>
            </MonitorProvider>
            <Toasts />
          </ConnectionProvider>
        </DarkModeContext>
      </SafeAreaProvider>
    </PortsContext>
  );
}
