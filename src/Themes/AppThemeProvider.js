import { ThemeProvider } from '@rneui/themed';
import { useMemo } from 'react';
import { useColorScheme } from 'react-native';
import { useDevice } from '../Context/DeviceContext';
import { buildTheme } from './theme';

export const AppThemeProvider = ({ children }) => {
  const mode = useColorScheme() === 'dark' ? 'dark' : 'light';
  const fontScale = useDevice().display.useFontScale();
  const theme = useMemo(() => buildTheme(mode, fontScale), [mode, fontScale]);
  return <ThemeProvider theme={theme}>{children}</ThemeProvider>;
};
