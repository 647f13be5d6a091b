import { StatusBar } from 'expo-status-bar';
import { useEffect, useMemo, type FC, type PropsWithChildren } from 'react';
import { useColorScheme } from 'react-native';
import { DefaultTheme, ThemeProvider as PaperThemeProvider } from 'react-native-paper';
import { DARK_COLORS, LIGHT_COLORS } from '../constants';
import { ColorsContext } from '../hooks/useTheme';
import { getAppServices } from '../services/appServices';
import { useAppearanceStore } from '../stores/appearanceStore';

export const ThemeProvider: FC<PropsWithChildren> = ({ children }) => {
  const preference = useAppearanceStore((state) => state.preference);
  const systemScheme = useColorScheme();
  const isDark = (preference === 'system' ? systemScheme : preference) === 'dark';
  const colors = isDark ? DARK_COLORS : LIGHT_COLORS;
  // Importing MD3LightTheme or MD3DarkTheme would bundle all of Paper: its Babel plugin does not map them.
  const paperTheme = useMemo(
    () => ({ ...DefaultTheme, dark: isDark, colors: { ...DefaultTheme.colors, ...colors } }),
    [isDark, colors],
  );
  useEffect(() => {
    getAppServices().setNativeColorScheme(preference === 'system' ? 'unspecified' : preference);
  }, [preference]);

  return (
    <ColorsContext value={colors}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      <PaperThemeProvider theme={paperTheme}>{children}</PaperThemeProvider>
    </ColorsContext>
  );
};
