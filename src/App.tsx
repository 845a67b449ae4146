import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactElement } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';

import { StartupGate } from './components/app/StartupGate';
import { ThemeProvider } from './components/app/ThemeProvider';
import { PressFilterContext } from './hooks/useRepeatedPressFilter';
import { ServicesContext } from './hooks/useServices';
import { createAppStore } from './redux/createAppStore';
import { startApp } from './redux/lifecycle/startApp';
import { createPressFilter } from './services/input/pressFilter';
import type { Services } from './services/types';

/** `services` is read once, on mount. */
export function App({ services }: { services: Services }): ReactElement {
  const [store] = useState(() => createAppStore(services));
  const [pressFilter] = useState(() => createPressFilter(services.clock));

  useEffect(() => store.dispatch(startApp()), [store]);

  return (
    <ServicesContext value={services}>
      <Provider store={store}>
        <PressFilterContext value={pressFilter}>
          <SafeAreaProvider>
            <ThemeProvider>
              <StatusBar style="auto" />
              <StartupGate />
            </ThemeProvider>
          </SafeAreaProvider>
        </PressFilterContext>
      </Provider>
    </ServicesContext>
  );
}
