import { stepDecimalInput, type SteppedDecimalKind } from '@kilowage/core';
import { useEffect, useLayoutEffect, useRef, useState, type ReactElement } from 'react';
import { useLocale } from '../locales/LocaleContext';
import type { Tone } from '../theme/palette';
import { IconButton } from './IconButton';
import { InputBox, type InputBoxProps } from './InputBox';
import { Row } from './Layout';

const REPEAT_DELAY_MS = 350;
const REPEAT_INTERVAL_MS = 110;

interface StepButtonProps {
  direction: 1 | -1;
  label: string;
  tone: Tone;
  onStep(direction: 1 | -1): void;
}

function StepButton({ direction, label, tone, onStep }: StepButtonProps): ReactElement {
  const { t } = useLocale();
  const [isRepeating, setIsRepeating] = useState(false);

  useEffect(() => {
    if (!isRepeating) return undefined;
    const intervalId = setInterval(() => onStep(direction), REPEAT_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [isRepeating, direction, onStep]);

  return (
    <IconButton
      icon={direction > 0 ? 'add' : 'remove'}
      label={t(direction > 0 ? 'common.increase' : 'common.decrease', { label })}
      tone={tone}
      delayLongPress={REPEAT_DELAY_MS}
      onPress={() => onStep(direction)}
      onLongPress={() => {
        onStep(direction);
        setIsRepeating(true);
      }}
      onPressOut={() => setIsRepeating(false)}
    />
  );
}

interface StepperProps extends Pick<InputBoxProps, 'label' | 'ref' | 'isInvalid' | 'onBlur'> {
  kind: SteppedDecimalKind;
  tone: Tone;
  value: string;
  onChangeText(text: string): void;
}

/** A typeable number between two round buttons that repeat while held. */
export function Stepper({
  kind,
  tone,
  label,
  value,
  onChangeText,
  ...inputProps
}: StepperProps): ReactElement {
  // Reading the value through a ref keeps the buttons from rendering on each step.
  const valueRef = useRef(value);
  useLayoutEffect(() => {
    valueRef.current = value;
  });
  const stepValue = (direction: 1 | -1): void =>
    onChangeText(stepDecimalInput(valueRef.current, kind, direction));

  return (
    <Row style={{ gap: 6 }}>
      <StepButton direction={-1} label={label} tone={tone} onStep={stepValue} />
      <InputBox
        {...inputProps}
        variant="stepper"
        label={label}
        value={value}
        onChangeText={onChangeText}
      />
      <StepButton direction={1} label={label} tone={tone} onStep={stepValue} />
    </Row>
  );
}
