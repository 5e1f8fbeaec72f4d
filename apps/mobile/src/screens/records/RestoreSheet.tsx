import { formatDecimal, toCalendarDate } from '@kilowage/core';
import { useState, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Caption } from '../../components/Caption';
import { SectionLabel } from '../../components/SectionLabel';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { useShowToast } from '../../components/Toast';
import { ActionButton } from '../../features/forms/ActionButton';
import { useAccount } from '../../hooks/storeContexts';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useLocale } from '../../locales/LocaleContext';
import {
  countRestoredRows,
  planRestore,
  RESTORE_SIDES,
  type RestorePreview,
} from '../../services/backup/restorePlan';
import { DifferenceList } from './DifferenceList';
import { RestoreCounts } from './RestoreCounts';

export interface OpenedBackup {
  createdAt: string;
  preview: RestorePreview;
}

export function RestoreSheet({
  createdAt,
  preview,
  onClose,
}: OpenedBackup & { onClose(): void }): ReactElement {
  const { t, formatDate, formatTime } = useLocale();
  const { commitEdits } = useAccount();
  const showToast = useShowToast();
  const { differences, defaultWinner } = preview;
  const [winner, setWinner] = useState(defaultWinner);
  const count = countRestoredRows(preview, winner);
  const countValues = { count, total: formatDecimal(count) };
  const restoreAction = useAsyncAction(async () => {
    await commitEdits(planRestore(preview, winner));
    onClose();
    showToast({ message: t('restore.done', countValues) });
  });

  return (
    <Sheet
      title={t('restore.title')}
      onClose={() => !restoreAction.isPending && onClose()}
      footer={
        count > 0 ? (
          <ActionButton action={restoreAction} label={t('restore.submit', countValues)} />
        ) : (
          <Button variant="secondary" label={t('restore.changeNothing')} onPress={onClose} />
        )
      }
    >
      <Caption>
        {t('restore.createdAt', {
          date: formatDate(toCalendarDate(new Date(createdAt)), 'dayWithYear'),
          time: formatTime(createdAt),
        })}
      </Caption>
      <RestoreCounts preview={preview} />
      {differences.length > 0 && (
        <>
          <SectionLabel label={t('restore.winner')} />
          <SegmentedControl
            label={t('restore.winner')}
            options={RESTORE_SIDES.map((side) => ({
              value: side,
              label: t(`restore.sides.${side}`),
            }))}
            value={winner}
            onChange={setWinner}
          />
          <DifferenceList differences={differences} winner={winner} />
        </>
      )}
      {count === 0 && differences.length === 0 ? (
        <Text>{t('restore.nothingNew')}</Text>
      ) : (
        <Caption>{t('restore.footnote')}</Caption>
      )}
    </Sheet>
  );
}
