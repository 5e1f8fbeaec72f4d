import type { ReactElement } from 'react';
import { CONTROL_HEIGHT } from '../theme/tokens';
import { Caption } from './Caption';
import { Icon } from './Icon';
import { Row, SplitRow } from './Layout';
import { ListCard } from './ListCard';
import type { SelectionProps } from './selection';
import { Text } from './Text';
import { Touchable } from './Touchable';

export function OptionList<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: SelectionProps<Value>): ReactElement {
  return (
    <ListCard role="radiogroup" aria-label={label}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
          >
            <Row style={{ minHeight: CONTROL_HEIGHT }}>
              <SplitRow flex>
                <Text variant={isSelected ? 'label' : 'body'}>{option.label}</Text>
                {option.detail !== undefined && <Caption>{option.detail}</Caption>}
              </SplitRow>
              <Icon
                name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
                tone={isSelected ? 'accent' : 'neutral'}
                size={24}
              />
            </Row>
          </Touchable>
        );
      })}
    </ListCard>
  );
}
