import type { StubLine } from '@kilowage/core';
import type { ReactElement } from 'react';
import { Column, Row, SplitRow } from '../../components/Layout';
import { Statistic } from '../../components/Statistic';
import { Tag } from '../../components/Tag';
import { Text } from '../../components/Text';
import { describeStubLine, STUB_STATUS_TONES } from '../../features/payStubs/describeStub';
import { useLocale } from '../../locales/LocaleContext';
import { spacing } from '../../theme/tokens';

export function ComparisonRow({ line }: { line: StubLine }): ReactElement {
  const { t } = useLocale();
  const { label, logged, paid, result, isEstimate } = describeStubLine(t, line);
  const tone = isEstimate && line.status !== 'matches' ? 'neutral' : STUB_STATUS_TONES[line.status];
  return (
    <Column gap="xs" testID="stub-line" style={{ paddingVertical: spacing.md }}>
      <SplitRow accessible>
        <Text variant="label">{label}</Text>
        <Tag tone={tone} label={result} />
      </SplitRow>
      <Row>
        <Statistic label={t(isEstimate ? 'payStub.estimated' : 'payStub.logged')} value={logged} />
        <Statistic label={t('payStub.onStub')} value={paid} />
      </Row>
    </Column>
  );
}
