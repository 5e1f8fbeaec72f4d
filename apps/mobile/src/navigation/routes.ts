import type { CalendarDate, DateRange, StubWithholdings } from '@kilowage/core';
import { useNavigation } from '@react-navigation/native';
import type { StackNavigationProp, StackScreenProps } from '@react-navigation/stack';

export type RootRoutes = {
  SignIn: undefined;
  SignUp: { email: string };
  ResetPassword: { email: string };
  FirstSync: undefined;
  Onboarding: undefined;
  Tabs: undefined;
  DayEditor: { date: CalendarDate };
  Goal: undefined;
  PeriodDetail: { period: DateRange };
  YearDetail: { year: number };
  PayStub: { period: DateRange };
  Rates: undefined;
  RateSets: undefined;
  /** `stub` opens the pay stub calculator with its amounts. */
  Deductions: { stub: StubWithholdings } | undefined;
  Schedule: undefined;
  MileageRate: undefined;
  Sync: undefined;
  Records: undefined;
  Appearance: undefined;
  Account: undefined;
  ChangePassword: undefined;
  RecoveryCode: undefined;
  DeleteAccount: undefined;
  About: undefined;
};

export type ScreenProps<Route extends keyof RootRoutes> = StackScreenProps<RootRoutes, Route>;

export function useRootNavigation(): StackNavigationProp<RootRoutes> {
  return useNavigation<StackNavigationProp<RootRoutes>>();
}
