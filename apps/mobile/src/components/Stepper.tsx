import { stepDecimalInput, type SteppedDecimalKind } from '@kilowage/core';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { useLocale } from '../locales/LocaleContext';
import type { Tone } from '../theme/palette';
import { IconButton } from './IconButton';
import { InputBox, type InputBoxProps } from './InputBox';
import { Row } from './Layout';

const REPEAT_DELAY_MS = 350;
const REPEAT_INTERVAL_MS = 110;

interface StepperProps extends Pick<InputBoxProps, 'label' | 'ref' | 'isInvalid' | 'onBlur'> {
  kind: SteppedDecimalKind;
  tone: Tone;
  value: string;
  onChangeText(text: string): void;
}

/** A typeable number between two round buttons that repeat while held. */
export function Stepper({ kind, tone, ...inputProps }: StepperProps): ReactElement {
  const { t } = useLocale();
  const { label, value, onChangeText } = inputProps;
  const [repeatDirection, setRepeatDirection] = useState<1 | -1 | null>(null);
  const stepValue = (direction: 1 | -1): void =>
    onChangeText(stepDecimalInput(value, kind, direction));
  const repeatStep = useEffectEvent(stepValue);

  useEffect(() => {
    if (repeatDirection === null) return undefined;
    repeatStep(repeatDirection);
    const intervalId = setInterval(() => repeatStep(repeatDirection), REPEAT_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [repeatDirection]);

  const renderButton = (direction: 1 | -1): ReactElement => (
    <IconButton
      icon={direction > 0 ? 'add' : 'remove'}
      label={t(direction > 0 ? 'common.increase' : 'common.decrease', { label })}
      tone={tone}
      delayLongPress={REPEAT_DELAY_MS}
      onPress={() => stepValue(direction)}
      onLongPress={() => setRepeatDirection(direction)}
      onPressOut={() => setRepeatDirection(null)}
    />
  );

  return (
    <Row style={{ gap: 6 }}>
      {renderButton(-1)}
      <InputBox {...inputProps} variant="stepper" />
      {renderButton(1)}
    </Row>
  );
}
