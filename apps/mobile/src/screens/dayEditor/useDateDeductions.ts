import {
  getDeductionSettings,
  getPayPeriod,
  type CalendarDate,
  type DeductionSettings,
} from '@kilowage/core';
import { useMemo } from 'react';
import { useProfile } from '../../hooks/storeContexts';

/** The deductions of the pay period that contains `date`. */
export function useDateDeductions(date: CalendarDate): DeductionSettings {
  const profile = useProfile();
  return useMemo(() => getDeductionSettings(profile, getPayPeriod(profile, date)), [profile, date]);
}
