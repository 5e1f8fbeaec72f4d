import { HOUR_KINDS } from '@kilowage/core';
import { useRef, type ReactElement } from 'react';
import { BackHeader } from '../../components/BackHeader';
import { FormTextField } from '../../components/form/FormTextField';
import { Screen } from '../../components/Screen';
import { useLocale } from '../../locales/LocaleContext';
import { CopyDayButton } from './CopyDayButton';
import { DateSelector } from './DateSelector';
import { DayActions } from './DayActions';
import { DayFormGuard, type DayFormGuardHandle } from './DayFormGuard';
import { DayRatesSection } from './DayRatesSection';
import { ExtrasCard } from './ExtrasCard';
import { HoursCard } from './HoursCard';
import { PayPreviewFooter } from './PayPreviewFooter';
import { RateSetChips } from './RateSetChips';
import { useDayEditor, type EditorTarget } from './useDayEditor';

export function DayEditor({ initialTarget }: { initialTarget: EditorTarget }): ReactElement {
  const { t } = useLocale();
  const guardRef = useRef<DayFormGuardHandle>(null);
  const editor = useDayEditor(initialTarget, guardRef);
  const { control } = editor.form;
  const title = t(editor.savedDay ? 'dayEditor.editTitle' : 'dayEditor.newTitle');
  return (
    <Screen
      header={
        <BackHeader
          isModal
          title={title}
          trailing={<CopyDayButton date={editor.date} onCopy={editor.copyFromDay} />}
        />
      }
      footer={<PayPreviewFooter editor={editor} />}
    >
      <DateSelector date={editor.date} changeDate={editor.changeDate} />
      <RateSetChips control={control} savedSnapshot={editor.savedDay?.rateSnapshot} />
      {HOUR_KINDS.map((kind) => (
        <HoursCard key={kind} control={control} kind={kind} />
      ))}
      <DayRatesSection control={control} />
      <ExtrasCard control={control} date={editor.date} />
      <FormTextField
        control={control}
        name="note"
        label={t('dayEditor.note')}
        placeholder={t('dayEditor.note')}
        isLabelHidden
        multiline
      />
      <DayActions editor={editor} />
      <DayFormGuard ref={guardRef} control={control} />
    </Screen>
  );
}
