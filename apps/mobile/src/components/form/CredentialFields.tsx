import { MIN_PASSWORD_LENGTH } from '@kilowage/core';
import { useState, type ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useLocale } from '../../locales/LocaleContext';
import { spacing, TOUCH_TARGET_SIZE } from '../../theme/tokens';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';
import { FormTextField, type FormTextFieldProps } from './FormTextField';

const VERBATIM_INPUT = { autoCapitalize: 'none', autoCorrect: false } as const;

export function FormEmailField<Values extends FieldValues, Output>(
  props: Omit<FormTextFieldProps<Values, Output>, 'label'>,
): ReactElement {
  const { t } = useLocale();
  return (
    <FormTextField
      {...VERBATIM_INPUT}
      label={t('auth.email')}
      inputMode="email"
      autoComplete="email"
      textContentType="username"
      enterKeyHint="next"
      {...props}
    />
  );
}

export function FormPasswordField<Values extends FieldValues, Output>({
  isNew,
  ...props
}: FormTextFieldProps<Values, Output> & { isNew?: boolean }): ReactElement {
  const { t } = useLocale();
  const [isVisible, setIsVisible] = useState(false);
  return (
    <FormTextField
      {...VERBATIM_INPUT}
      secureTextEntry={!isVisible}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      hint={isNew ? t('auth.passwordHint', { limit: MIN_PASSWORD_LENGTH }) : undefined}
      accessory={
        <Touchable
          aria-label={t(isVisible ? 'auth.hidePassword' : 'auth.showPassword')}
          onPress={() => setIsVisible(!isVisible)}
          style={{
            width: TOUCH_TARGET_SIZE,
            height: TOUCH_TARGET_SIZE,
            marginRight: -spacing.sm,
            alignItems: 'center',
            justifyContent: 'center',
          }}
        >
          <Icon name={isVisible ? 'eye-off-outline' : 'eye-outline'} />
        </Touchable>
      }
      {...props}
    />
  );
}
