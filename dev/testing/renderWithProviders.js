import { NavigationContainer } from '@react-navigation/native';
import { render } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { DeviceContext } from '../../src/Context/DeviceContext';
import { i18n } from '../../src/Locales/i18n';
import { AppThemeProvider } from '../../src/Themes/AppThemeProvider';
import { createFakeDevice } from '../fakes';

/** Renders a component that needs the theme, translations and navigation, but no session. */
export const renderWithProviders = (
  element,
  { device = createFakeDevice() } = {},
) =>
  render(
    <DeviceContext value={device}>
      <I18nextProvider i18n={i18n}>
        <AppThemeProvider>
          <NavigationContainer>{element}</NavigationContainer>
        </AppThemeProvider>
      </I18nextProvider>
    </DeviceContext>,
  );
