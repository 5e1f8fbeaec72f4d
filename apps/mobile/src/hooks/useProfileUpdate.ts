import type { PayProfile } from '@kilowage/core';
import { planProfileUpdate } from '../services/records/profileEdits';
import { useAccount } from './storeContexts';

/** The callback receives the stored profile, so fields that a sync changed meanwhile are kept. */
export function useProfileUpdate(): (
  getUpdatedProfile: (profile: PayProfile) => PayProfile,
) => Promise<void> {
  const { commitEdits } = useAccount();
  return (getUpdatedProfile) => commitEdits(planProfileUpdate(getUpdatedProfile));
}
