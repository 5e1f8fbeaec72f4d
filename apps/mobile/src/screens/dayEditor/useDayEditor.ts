import {
  createRateSnapshot,
  type CalendarDate,
  type DayLog,
  type DayLogData,
} from '@kilowage/core';
import { useState, type RefObject } from 'react';
import { useSchemaForm } from '../../components/form/useSchemaForm';
import { useAccount, useAppStores, useProfile } from '../../hooks/storeContexts';
import { copyDay, planDaySave } from '../../services/records/dayEdits';
import { hasSameData } from '../../services/records/rowContent';
import {
  createEmptyDayValues,
  dayFormSchema,
  toDayFormValues,
  type DayForm,
  type DayFormValues,
} from './dayForm';
import type { DayFormGuardHandle } from './DayFormGuard';

export interface EditorTarget {
  date: CalendarDate;
  /** Null while `date` has no log. */
  savedDay: DayLog | null;
}

interface SaveOptions {
  /** Moves the day. */
  date?: CalendarDate;
  repeatDates?: readonly CalendarDate[];
}

export interface DayEditorState extends EditorTarget {
  form: DayForm;
  leaveScreen(): void;
  changeDate(date: CalendarDate): Promise<void>;
  /** Takes the hours, extras and rate set of `source` at current rates, and keeps the form's note. */
  copyFromDay(source: DayLog): void;
  /** Validates, saves and leaves the screen. Resolves to whether the form was valid. */
  saveDay(options?: SaveOptions): Promise<boolean>;
}

export function useDayEditor(
  initialTarget: EditorTarget,
  guardRef: RefObject<DayFormGuardHandle | null>,
): DayEditorState {
  const profile = useProfile();
  const { commitEdits, readRecords } = useAccount();
  const { generateUuid } = useAppStores().services;
  const getFormValues = (day: DayLog | null): DayFormValues =>
    day ? toDayFormValues(day) : createEmptyDayValues(profile, generateUuid());
  const [{ date, savedDay }, setTarget] = useState(initialTarget);
  const [initialValues] = useState(() => getFormValues(savedDay));
  const form = useSchemaForm(dayFormSchema, initialValues, 'onChange');
  const leaveScreen = (): void => guardRef.current?.leaveScreen();

  async function writeDay(data: DayLogData, options?: SaveOptions): Promise<void> {
    // The values are compared, because `isDirty` follows an edit only after validation and a render.
    if (savedDay && !options && hasSameData(form.getValues(), toDayFormValues(savedDay))) return;
    const day = { ...savedDay, ...data, date: options?.date ?? date };
    await commitEdits(planDaySave({ day, openedDay: savedDay, repeatDates: options?.repeatDates }));
  }

  return {
    date,
    savedDay,
    form,
    leaveScreen,

    async changeDate(newDate) {
      const target = {
        date: newDate,
        savedDay: await readRecords((records) => records.findDay(newDate)),
      };
      if (newDate === date) return;
      // The input of a new day follows it to any date without a log.
      if (!savedDay && !target.savedDay) return setTarget(target);
      guardRef.current?.confirmDiscard(() => {
        setTarget(target);
        form.reset(getFormValues(target.savedDay));
      });
    },

    copyFromDay(source) {
      const { id, note } = form.getValues();
      const { rateSetId, mileageRate } = source.rateSnapshot;
      const rateSnapshot = createRateSnapshot(profile, { rateSetId, mileageRate });
      const values = { ...toDayFormValues(copyDay(source, generateUuid)), id, note, rateSnapshot };
      form.reset(values, { keepDefaultValues: true });
    },

    async saveDay(options) {
      let isValid = false;
      await form.handleSubmit(async (data) => {
        await writeDay(data, options);
        isValid = true;
        leaveScreen();
      })();
      return isValid;
    },
  };
}
