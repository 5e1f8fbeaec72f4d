import { WITHHOLDING_KINDS, type WithholdingKind } from '@kilowage/core';
import type { ReactElement } from 'react';
import { Column, Row } from '../../components/Layout';

/** Lays out one field for each withholding, two to a row. */
export function WithholdingGrid({
  renderField,
}: {
  renderField(kind: WithholdingKind): ReactElement;
}): ReactElement {
  return (
    <Row wrap gap="md" align="flex-start">
      {WITHHOLDING_KINDS.map((kind) => (
        <Column key={kind} style={{ flexGrow: 1, flexBasis: '40%' }}>
          {renderField(kind)}
        </Column>
      ))}
    </Row>
  );
}
