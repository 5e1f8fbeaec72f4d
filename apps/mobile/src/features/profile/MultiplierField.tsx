import type { OvertimeKind } from '@kilowage/core';
import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { ErrorText } from '../../components/ErrorText';
import { useFieldInput, type FieldBinding } from '../../components/form/useFieldInput';
import { SplitRow } from '../../components/Layout';
import { Stepper } from '../../components/Stepper';
import { Text } from '../../components/Text';
import { useLocale } from '../../locales/LocaleContext';

interface MultiplierFieldProps<Values extends FieldValues, Output> extends FieldBinding<
  Values,
  Output
> {
  kind: OvertimeKind;
  /** Replaces the visible label where the kind is already named nearby. */
  title?: string;
}

export function MultiplierField<Values extends FieldValues, Output>({
  kind,
  title,
  ...binding
}: MultiplierFieldProps<Values, Output>): ReactElement {
  const { t } = useLocale();
  const { error, ...input } = useFieldInput(binding);
  const label = t('rates.kindMultiplier', { kind: t(`hourKinds.${kind}`) });
  return (
    <>
      <SplitRow>
        <Text>{title ?? label}</Text>
        <Stepper
          {...input}
          kind="multiplier"
          tone={kind}
          label={label}
          isInvalid={Boolean(error)}
        />
      </SplitRow>
      <ErrorText message={error} />
    </>
  );
}
