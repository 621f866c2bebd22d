import React from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { CrashFallback } from './components/feedback/CrashFallback';
import { ToastProvider } from './components/feedback/ToastProvider';
import { DeviceContext, type DeviceServices } from './device/DeviceServices';
import { LanguageProvider } from './i18n/LanguageProvider';
import { RootNavigator } from './navigation/RootNavigator';
import type { HttpClient } from './services/httpClient';
import { AuthProvider } from './session/AuthProvider';
import { HttpClientContext } from './session/contexts';
import { ThemeProvider } from './theme';

interface AppProps {
  device: DeviceServices;
  httpClient: HttpClient;
}

export function App({ device, httpClient }: AppProps) {
  return (
    <DeviceContext value={device}>
      <HttpClientContext value={httpClient}>
        <GestureHandlerRootView>
          <SafeAreaProvider>
            <ThemeProvider>
              <LanguageProvider>
                <ErrorBoundary FallbackComponent={CrashFallback}>
                  <ToastProvider>
                    <AuthProvider>
                      <RootNavigator />
                    </AuthProvider>
                  </ToastProvider>
                </ErrorBoundary>
              </LanguageProvider>
            </ThemeProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </HttpClientContext>
    </DeviceContext>
  );
}
