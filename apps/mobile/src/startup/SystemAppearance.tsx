import { NavigationBar } from 'expo-navigation-bar';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement } from 'react';
import { Appearance, Platform } from 'react-native';
import type { DevicePreferences } from '../services/database/devicePreferences';
import { useTheme } from '../theme/ThemeContext';

/** Applies the theme to what the system draws: its bars, dialogs and share sheet. */
export function SystemAppearance({
  appearance,
}: Pick<DevicePreferences, 'appearance'>): ReactElement {
  const barStyle = useTheme().isDark ? 'light' : 'dark';

  useEffect(() => {
    // react-native-web has no `setColorScheme`.
    if (Platform.OS === 'web') return;
    Appearance.setColorScheme(appearance === 'automatic' ? 'unspecified' : appearance);
  }, [appearance]);

  return (
    <>
      <StatusBar style={barStyle} />
      <NavigationBar style={barStyle} />
    </>
  );
}
