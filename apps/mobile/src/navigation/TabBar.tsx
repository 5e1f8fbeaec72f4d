import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { BlurView } from 'expo-blur';
import type { ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { Icon } from '../components/Icon';
import { Row } from '../components/Layout';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { useLocale } from '../locales/LocaleContext';
import { useTheme } from '../theme/ThemeContext';
import { contentWidthStyle, radius, TAB_BAR_HEIGHT } from '../theme/tokens';

const TAB_ICONS = {
  Dashboard: 'flash',
  Log: 'calendar',
  History: 'bar-chart',
  Settings: 'settings',
} as const;
export type TabName = keyof typeof TAB_ICONS;

/** iOS has no accessibility trait for `tab`, so VoiceOver would not announce a control. */
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { t } = useLocale();
  const theme = useTheme();
  const { tint, border } = theme.tones.goal;
  // Android blurs only a dedicated target view, at a cost to scrolling, so its bar is opaque.
  const backgroundColor = Platform.OS === 'android' ? theme.surface : theme.translucentSurface;
  return (
    <View role="navigation" style={styles.container}>
      <BlurView
        intensity={70}
        tint={theme.isDark ? 'dark' : 'light'}
        style={StyleSheet.absoluteFill}
      />
      <View
        style={{
          backgroundColor,
          borderTopWidth: 1,
          borderColor: theme.border,
          paddingBottom: insets.bottom,
        }}
      >
        <Row role="tablist" align="stretch" style={styles.tabs}>
          {state.routes.map(({ key, name }, index) => {
            const tabName = name as TabName;
            const isSelected = index === state.index;
            const tone = isSelected ? 'goal' : 'neutral';
            return (
              <Touchable
                key={key}
                role={TAB_ROLE}
                aria-label={t(`tabs.${tabName}`)}
                aria-selected={isSelected}
                onPress={() => navigation.navigate(name)}
                style={styles.tab}
              >
                <View
                  style={[
                    styles.icon,
                    isSelected && { backgroundColor: tint, borderColor: border },
                  ]}
                >
                  <Icon
                    name={isSelected ? TAB_ICONS[tabName] : `${TAB_ICONS[tabName]}-outline`}
                    tone={tone}
                    size={22}
                  />
                </View>
                <Text variant="small" isCompact weight="semibold" tone={tone}>
                  {t(`tabs.${tabName}`)}
                </Text>
              </Touchable>
            );
          })}
        </Row>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', left: 0, right: 0, bottom: 0 },
  tabs: { ...contentWidthStyle, height: TAB_BAR_HEIGHT - 1, gap: 0 },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 2 },
  icon: {
    width: 48,
    height: 34,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
    borderWidth: 1.5,
    borderColor: 'transparent',
  },
});
