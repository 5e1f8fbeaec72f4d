import { filterDifferingLines } from '@kilowage/core';
import { useState, type ReactElement } from 'react';
import { BackHeader } from '../../components/BackHeader';
import { Button } from '../../components/Button';
import { Caption } from '../../components/Caption';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { MessageCard } from '../../components/MessageCard';
import { Row } from '../../components/Layout';
import { ListCard } from '../../components/ListCard';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { SectionLabel } from '../../components/SectionLabel';
import { describeStubResult } from '../../features/payStubs/describeStub';
import { useAccount } from '../../hooks/storeContexts';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useDateLabels } from '../../hooks/useDateLabels';
import { useLocale } from '../../locales/LocaleContext';
import { useRootNavigation } from '../../navigation/routes';
import type { CheckedStub } from '../../services/records/recordQueries';
import { createPayStubEdit, createTombstone } from '../../services/records/rowEdits';
import { ComparisonRow } from './ComparisonRow';

export function StubResult({
  period,
  stub,
  comparison,
  onEdit,
}: CheckedStub & { onEdit(): void }): ReactElement {
  const { t } = useLocale();
  const { formatPeriod } = useDateLabels();
  const { commitEdits } = useAccount();
  const navigation = useRootNavigation();
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false);
  const estimateLines = [...comparison.withholdingLines, ...comparison.netLines];
  const removeAction = useAsyncAction(async () => {
    await commitEdits(() => [createTombstone(createPayStubEdit(stub))]);
    setIsConfirmingRemoval(false);
    navigation.goBack();
  });

  return (
    <Screen
      header={
        <BackHeader
          title={t('payStub.title')}
          trailing={<Caption weight="semibold">{formatPeriod(period)}</Caption>}
        />
      }
      footer={
        <Row wrap>
          <Button
            flex
            variant="tinted"
            tone="danger"
            icon="trash-outline"
            label={t('payStub.remove')}
            onPress={() => setIsConfirmingRemoval(true)}
          />
          <Button
            flex
            variant="tinted"
            icon="create-outline"
            label={t('payStub.edit')}
            onPress={onEdit}
          />
        </Row>
      }
    >
      <MessageCard {...describeStubResult(t, comparison)} />
      <ListCard>
        {[...comparison.payLines, ...comparison.hoursLines].map((line) => (
          <ComparisonRow key={line.field} line={line} />
        ))}
      </ListCard>
      {estimateLines.length > 0 && (
        <>
          <SectionLabel label={t('payStub.withholdingSection')} />
          <ListCard>
            {estimateLines.map((line) => (
              <ComparisonRow key={line.field} line={line} />
            ))}
          </ListCard>
        </>
      )}
      {filterDifferingLines(comparison.withholdingLines).length > 0 && (
        <Notice
          icon="calculator"
          tone="accent"
          title={t('payStub.withholdingDiffers')}
          message={t('payStub.withholdingHint')}
          action={{
            label: t('payStub.usePercentages'),
            onPress: () => navigation.navigate('Deductions', { stub }),
          }}
        />
      )}
      <Caption align="center">{t('payStub.toleranceFootnote')}</Caption>
      {isConfirmingRemoval && (
        <ConfirmDialog
          icon="trash"
          title={t('payStub.removeTitle')}
          message={t('payStub.removeMessage')}
          confirmLabel={t('common.remove')}
          error={removeAction.errorMessage}
          onConfirm={removeAction.runAction}
          onCancel={() => setIsConfirmingRemoval(false)}
        />
      )}
    </Screen>
  );
}
