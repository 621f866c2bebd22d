import React, { type PropsWithChildren } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { CrashFallback } from './components/feedback/CrashFallback';
import { ToastProvider } from './components/feedback/ToastProvider';
import { DeviceContext, type DeviceServices } from './device/DeviceServices';
import { ProductSourceContext } from './hooks/useAlternatives';
import { LanguageProvider } from './i18n/LanguageProvider';
import { RootNavigator } from './navigation/RootNavigator';
import type { HttpClient } from './services/httpClient';
import type { ProductSource } from './services/productSource';
import { AuthProvider } from './session/AuthProvider';
import { HttpClientContext } from './session/contexts';
import { SharedTextProvider } from './session/SharedTextProvider';
import { ThemeProvider } from './theme';

interface AppProps {
  device: DeviceServices;
  httpClient: HttpClient;
  productSource: ProductSource;
}

export function App({ device, httpClient, productSource }: AppProps) {
  return (
    <DeviceContext value={device}>
      <HttpClientContext value={httpClient}>
        <ProductSourceContext value={productSource}>
          <InterfaceProviders>
            <AuthProvider>
              <SharedTextProvider>
                <RootNavigator />
              </SharedTextProvider>
            </AuthProvider>
          </InterfaceProviders>
        </ProductSourceContext>
      </HttpClientContext>
    </DeviceContext>
  );
}

function InterfaceProviders({ children }: PropsWithChildren) {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <ThemeProvider>
          <LanguageProvider>
            <ErrorBoundary FallbackComponent={CrashFallback}>
              <ToastProvider>{children}</ToastProvider>
            </ErrorBoundary>
          </LanguageProvider>
        </ThemeProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
