import { getPayPeriod, type CalendarDate, type DateRange, type PayProfile } from '@kilowage/core';
import { createContext, useContext, useMemo, type Context } from 'react';
import { useStore } from 'zustand';
import type { Account } from '../stores/account';
import type { AppStores } from '../stores/appStores';
import type { RecordState } from '../stores/recordStore';
import type { SessionState } from '../stores/sessionStore';
import type { SyncState } from '../stores/syncStore';

export const AppStoresContext = createContext<AppStores | null>(null);
export const AccountContext = createContext<Account | null>(null);
export const ProfileContext = createContext<PayProfile | null>(null);

function useRequiredContext<Value>(context: Context<Value | null>, contextName: string): Value {
  const value = useContext(context);
  if (value === null) throw new Error(`${contextName} has no provider`);
  return value;
}

export function useAppStores(): AppStores {
  return useRequiredContext(AppStoresContext, 'AppStoresContext');
}

export function useAccount(): Account {
  return useRequiredContext(AccountContext, 'AccountContext');
}

export function useProfile(): PayProfile {
  return useRequiredContext(ProfileContext, 'ProfileContext');
}

export function useSessionStore<Slice>(selector: (state: SessionState) => Slice): Slice {
  return useStore(useAppStores().sessionStore, selector);
}

export function useRecordStore<Slice>(selector: (state: RecordState) => Slice): Slice {
  return useStore(useAccount().recordStore, selector);
}

export function useSyncStore<Slice>(selector: (state: SyncState) => Slice): Slice {
  return useStore(useAccount().syncStore, selector);
}

export function useToday(): CalendarDate {
  return useStore(useAppStores().todayStore, ({ today }) => today);
}

export function useCurrentPeriod(): DateRange {
  const profile = useProfile();
  const today = useToday();
  return useMemo(() => getPayPeriod(profile, today), [profile, today]);
}
