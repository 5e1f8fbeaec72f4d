import { createStackNavigator } from '@react-navigation/stack';
import type { ReactElement } from 'react';
import { Easing, Platform } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { AccountScreen } from '../screens/account/AccountScreen';
import { ChangePasswordScreen } from '../screens/account/ChangePasswordScreen';
import { DeleteAccountScreen } from '../screens/account/DeleteAccountScreen';
import { RecoveryCodeScreen } from '../screens/account/RecoveryCodeScreen';
import { ResetPasswordScreen } from '../screens/auth/ResetPasswordScreen';
import { SignInScreen } from '../screens/auth/SignInScreen';
import { SignUpScreen } from '../screens/auth/SignUpScreen';
import { DayEditorScreen } from '../screens/dayEditor/DayEditorScreen';
import { GoalScreen } from '../screens/goal/GoalScreen';
import { FirstSyncScreen } from '../screens/onboarding/FirstSyncScreen';
import { OnboardingScreen } from '../screens/onboarding/OnboardingScreen';
import { DeductionsScreen } from '../screens/payProfile/DeductionsScreen';
import { MileageRateScreen } from '../screens/payProfile/MileageRateScreen';
import { RateSetsScreen } from '../screens/payProfile/RateSetsScreen';
import { RatesScreen } from '../screens/payProfile/RatesScreen';
import { ScheduleScreen } from '../screens/payProfile/ScheduleScreen';
import { PayStubScreen } from '../screens/payStub/PayStubScreen';
import { PeriodDetailScreen } from '../screens/periodDetail/PeriodDetailScreen';
import { YearDetailScreen } from '../screens/periodDetail/YearDetailScreen';
import { RecordsScreen } from '../screens/records/RecordsScreen';
import { AboutScreen } from '../screens/settings/AboutScreen';
import { AppearanceScreen } from '../screens/settings/AppearanceScreen';
import { SyncScreen } from '../screens/settings/SyncScreen';
import { MOTION_DURATION_MS } from '../theme/tokens';
import type { RootRoutes } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createStackNavigator<RootRoutes>();

const SCREENS_BY_STAGE = {
  signedOut: (
    <>
      <Stack.Screen name="SignIn" component={SignInScreen} />
      <Stack.Screen name="SignUp" component={SignUpScreen} />
      <Stack.Screen name="ResetPassword" component={ResetPasswordScreen} />
    </>
  ),
  firstSync: <Stack.Screen name="FirstSync" component={FirstSyncScreen} />,
  onboarding: <Stack.Screen name="Onboarding" component={OnboardingScreen} />,
  ready: (
    <>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen name="DayEditor" component={DayEditorScreen} />
      <Stack.Screen name="Goal" component={GoalScreen} />
      <Stack.Screen name="PeriodDetail" component={PeriodDetailScreen} />
      <Stack.Screen name="YearDetail" component={YearDetailScreen} />
      <Stack.Screen name="PayStub" component={PayStubScreen} />
      <Stack.Screen name="Rates" component={RatesScreen} />
      <Stack.Screen name="RateSets" component={RateSetsScreen} />
      <Stack.Screen name="Deductions" component={DeductionsScreen} />
      <Stack.Screen name="Schedule" component={ScheduleScreen} />
      <Stack.Screen name="MileageRate" component={MileageRateScreen} />
      <Stack.Screen name="Sync" component={SyncScreen} />
      <Stack.Screen name="Records" component={RecordsScreen} />
      <Stack.Screen name="Appearance" component={AppearanceScreen} />
      <Stack.Screen name="About" component={AboutScreen} />
      <Stack.Screen name="Account" component={AccountScreen} />
      <Stack.Screen name="ChangePassword" component={ChangePasswordScreen} />
      <Stack.Screen name="RecoveryCode" component={RecoveryCodeScreen} />
      <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
    </>
  ),
};
export type AppStage = keyof typeof SCREENS_BY_STAGE;

const TRANSITION = {
  animation: 'timing',
  config: { duration: MOTION_DURATION_MS, easing: Easing.out(Easing.cubic) },
} as const;

export function RootNavigator({ stage }: { stage: AppStage }): ReactElement {
  const isMotionReduced = useReducedMotion();
  return (
    <Stack.Navigator
      screenOptions={{
        headerShown: false,
        // Without a bounded height, a list renders every row.
        cardStyle: { flex: 1 },
        animation: isMotionReduced ? 'none' : 'slide_from_right',
        // By default, turning the animation off also turns the iOS back swipe off.
        gestureEnabled: Platform.OS === 'ios',
        transitionSpec: { open: TRANSITION, close: TRANSITION },
      }}
    >
      {SCREENS_BY_STAGE[stage]}
    </Stack.Navigator>
  );
}
