import {
  createDefaultProfile,
  getPayPeriod,
  isGoalForPeriod,
  MAX_DATE,
  planBackdatedRaise,
  type CalendarDate,
  type HourlyRates,
  type PayProfile,
  type PaySchedule,
} from '@kilowage/core';
import isDeepEqual from 'fast-deep-equal';
import type { RecordReader } from '../database/recordReader';
import type { EditPlan } from './editPlan';
import { createDayEdit, createGoalEdit, createProfileEdit } from './rowEdits';

export async function getProfile(records: RecordReader): Promise<PayProfile> {
  const profile = await records.findProfile();
  if (!profile) throw new Error('The payProfile row does not exist');
  return profile;
}

/** Writes the onboarding result, unless a profile has arrived meanwhile. */
export function planProfileCreation(profile: PayProfile, today: CalendarDate): EditPlan {
  return async ({ records }) => {
    if (await records.findProfile()) return [];
    return [
      {
        ...createProfileEdit(profile),
        isDefault: isDeepEqual(profile, createDefaultProfile(today)),
      },
    ];
  };
}

export function planProfileUpdate(updateProfile: (profile: PayProfile) => PayProfile): EditPlan {
  return async ({ records }) => [createProfileEdit(updateProfile(await getProfile(records)))];
}

/** Saves `rates` and applies them to the saved days from `startDate`. */
export function planRateChange(rates: HourlyRates, startDate: CalendarDate): EditPlan {
  return async ({ records }) => {
    const profile = { ...(await getProfile(records)), ...rates };
    const days = await records.listDays({ start: startDate, end: MAX_DATE });
    return [
      createProfileEdit(profile),
      ...planBackdatedRaise(profile, days).updatedDays.map(createDayEdit),
    ];
  };
}

/** Saves `schedule` and copies the current goal to the new current period. */
export function planScheduleChange(schedule: PaySchedule, today: CalendarDate): EditPlan {
  return async ({ records, generateUuid }) => {
    const profile = await getProfile(records);
    const edits = [createProfileEdit({ ...profile, ...schedule })];
    const oldPeriod = getPayPeriod(profile, today);
    const newPeriod = getPayPeriod(schedule, today);
    const goal = await records.findLatestGoal(oldPeriod.start);
    if (goal && isGoalForPeriod(goal, oldPeriod) && !isGoalForPeriod(goal, newPeriod)) {
      edits.push(
        createGoalEdit({
          ...goal,
          id: generateUuid(),
          periodStart: newPeriod.start,
          periodEnd: newPeriod.end,
        }),
      );
    }
    return edits;
  };
}
