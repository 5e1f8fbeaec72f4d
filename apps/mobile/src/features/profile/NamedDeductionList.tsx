import { MAX_NAMED_DEDUCTIONS, type NamedDeduction } from '@kilowage/core';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { Button } from '../../components/Button';
import { Caption } from '../../components/Caption';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { useListEditor } from '../../hooks/useListEditor';
import { describeValidationError } from '../../locales/describeValidationError';
import { useLocale } from '../../locales/LocaleContext';
import type { DeductionsForm } from './deductionsForm';
import { describeDeductionValue } from './describeProfile';
import { NamedDeductionSheet } from './NamedDeductionSheet';

export function NamedDeductionList({ control }: Pick<DeductionsForm, 'control'>): ReactElement {
  const { t } = useLocale();
  const { value: deductions = [], onChange } = useController({
    control,
    name: 'namedDeductions',
  }).field;
  const { editor, openEditor } = useListEditor<NamedDeduction>((getUpdatedItems) =>
    onChange(getUpdatedItems(deductions)),
  );
  return (
    <>
      {deductions.length > 0 && (
        <ListCard>
          {deductions.map((deduction) => (
            <ListRow
              key={deduction.id}
              title={deduction.name}
              subtitle={describeDeductionValue(t, deduction)}
              onPress={() => openEditor(deduction)}
            />
          ))}
        </ListCard>
      )}
      {deductions.length < MAX_NAMED_DEDUCTIONS ? (
        <Button
          variant="link"
          icon="add"
          label={t('deductions.addNamed')}
          onPress={() => openEditor(null)}
        />
      ) : (
        <Caption align="center">{describeValidationError(t, 'too_many_deductions')}</Caption>
      )}
      {editor && <NamedDeductionSheet {...editor} />}
    </>
  );
}
