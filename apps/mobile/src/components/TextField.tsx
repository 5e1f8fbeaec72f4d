import type { ReactElement } from 'react';
import { Caption } from './Caption';
import { ErrorText } from './ErrorText';
import { InputBox, type InputBoxProps } from './InputBox';
import { Column } from './Layout';

export interface TextFieldProps extends Omit<InputBoxProps, 'isInvalid'> {
  /** For a field whose label is already visible nearby. */
  isLabelHidden?: boolean;
  hint?: string;
  error?: string;
}

export function TextField({ isLabelHidden, hint, error, ...props }: TextFieldProps): ReactElement {
  return (
    <Column style={{ gap: 6 }}>
      {!isLabelHidden && (
        <Caption aria-hidden weight="semibold">
          {props.label}
        </Caption>
      )}
      <InputBox {...props} isInvalid={Boolean(error)} />
      <ErrorText message={error} />
      {hint !== undefined && !error && <Caption>{hint}</Caption>}
    </Column>
  );
}
