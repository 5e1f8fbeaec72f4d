import {
  filterDifferingLines,
  formatCurrency,
  type StubComparison,
  type StubField,
  type StubLine,
  type StubStatus,
} from '@kilowage/core';
import type { MessageProps } from '../../components/MessageCard';
import type { Translate } from '../../locales/messages';
import { formatHours } from '../../locales/units';
import type { Tone } from '../../theme/palette';

export const STUB_STATUS_TONES: Readonly<Record<StubStatus, Tone>> = {
  matches: 'success',
  short: 'danger',
  over: 'warning',
};

function explainComparison(
  t: Translate,
  { payLines, hoursLines, reclassifiedHours }: StubComparison,
): string {
  const sentences = filterDifferingLines(payLines)
    .filter(({ field }) => !(reclassifiedHours && field === 'grossEarnings'))
    .map(({ field, status, difference }) =>
      t(`payStub.${field === 'nonTaxable' ? 'nonTaxableDifference' : 'grossDifference'}`, {
        difference: t(`payStub.difference.${status}`, { amount: formatCurrency(difference.abs()) }),
      }),
    );
  if (reclassifiedHours) {
    const { hours, loggedKind, paidKind } = reclassifiedHours;
    sentences.unshift(
      t('payStub.reclassified', {
        count: hours.toNumber(),
        loggedKind: t(`hourKinds.${loggedKind}`),
        paidKind: t(`hourKinds.${paidKind}`),
      }),
    );
  } else if (filterDifferingLines(hoursLines).length > 0) {
    sentences.push(t('payStub.hoursDiffer'));
  }
  return sentences.join(' ') || t('payStub.paidAsLogged');
}

export function describeStubResult(t: Translate, comparison: StubComparison): MessageProps {
  const { status, difference } = comparison;
  return {
    icon: status === 'matches' ? 'checkmark-circle' : 'receipt',
    tone: STUB_STATUS_TONES[status],
    title: t(`payStub.result.${status}`, { amount: formatCurrency(difference.abs()) }),
    message: explainComparison(t, comparison),
  };
}

interface StubFieldFormat {
  label: string;
  isHours?: boolean;
  /** Withholding and net pay: a difference there is not a shortage. */
  isEstimate?: boolean;
}

function getFieldFormat(t: Translate, field: StubField): StubFieldFormat {
  switch (field) {
    case 'reg':
    case 'ot1':
    case 'ot2':
      return { label: t('common.kindHours', { kind: t(`hourKinds.${field}`) }), isHours: true };
    case 'grossEarnings':
    case 'nonTaxable':
    case 'netPay':
      return { label: t(`payStub.fields.${field}`), isEstimate: field === 'netPay' };
    default:
      return { label: t(`deductionKinds.${field}`), isEstimate: true };
  }
}

export function describeStubLine(
  t: Translate,
  line: StubLine,
): StubFieldFormat & Record<'logged' | 'paid' | 'result', string> {
  const format = getFieldFormat(t, line.field);
  const formatValue = format.isHours ? formatHours : formatCurrency;
  const resultKey =
    `payStub.${format.isEstimate ? 'estimateDifference' : 'difference'}.${line.status}` as const;
  return {
    ...format,
    logged: formatValue(line.logged),
    paid: formatValue(line.paid),
    result: t(resultKey, { amount: formatValue(line.difference.abs()) }),
  };
}
