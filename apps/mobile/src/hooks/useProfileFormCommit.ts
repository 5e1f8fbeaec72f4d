import { useState } from 'react';
import type { EditPlan } from '../services/records/editPlan';
import { useAccount, useProfile } from './storeContexts';

/** Commits a form's plan. A pulled profile change that it overwrites is kept as a conflict. */
export function useProfileFormCommit(): (plan: EditPlan) => Promise<void> {
  const { commitEdits } = useAccount();
  const [expectedData] = useState(useProfile());
  return (plan) =>
    commitEdits(async (context) =>
      (await plan(context)).map((edit) =>
        edit.entity === 'payProfile' ? { ...edit, expectedData } : edit,
      ),
    );
}
