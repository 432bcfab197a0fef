import { useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as ReduxProvider } from 'react-redux';
import { ErrorBoundary } from './src/Components/ErrorBoundary';
import { ToastHost } from './src/Components/Toasts';
import { DeviceContext } from './src/Context/DeviceContext';
import { SessionContext } from './src/Context/SessionContext';
import { startApp } from './src/Controllers/startApp';
import { i18n } from './src/Locales/i18n';
import { AccountScope } from './src/Navigation/AccountScope';
import { AppNavigator } from './src/Navigation/AppNavigator';
import { AppThemeProvider } from './src/Themes/AppThemeProvider';

/** @param {{device: object, apiUrl: string}} props The entry point's device services and API address. */
export const App = ({ device, apiUrl }) => {
  const [{ store, sessionController }] = useState(() =>
    startApp({ device, apiUrl }),
  );
  return (
    <DeviceContext value={device}>
      <ReduxProvider store={store}>
        <SessionContext value={sessionController}>
          <I18nextProvider i18n={i18n}>
            <GestureHandlerRootView>
              <SafeAreaProvider>
                <KeyboardProvider>
                  <AppThemeProvider>
                    <AccountScope>
                      <ErrorBoundary>
                        <AppNavigator />
                      </ErrorBoundary>
                    </AccountScope>
                    <ToastHost />
                  </AppThemeProvider>
                </KeyboardProvider>
              </SafeAreaProvider>
            </GestureHandlerRootView>
          </I18nextProvider>
        </SessionContext>
      </ReduxProvider>
    </DeviceContext>
  );
};
