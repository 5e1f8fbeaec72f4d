import { useState, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { OptionList } from '../../components/OptionList';
import { Sheet } from '../../components/Sheet';
import { useLocale } from '../../locales/LocaleContext';

interface YearPickerProps {
  year: number;
  years: readonly number[];
  onChange(year: number): void;
}

export function YearPicker({ year, years, onChange }: YearPickerProps): ReactElement {
  const { t } = useLocale();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button
        variant="tinted"
        label={String(year)}
        accessibilityLabel={t('history.yearButton', { year })}
        trailingIcon="chevron-down"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={t('history.chooseYear')} onClose={() => setIsOpen(false)}>
          <OptionList
            label={t('history.chooseYear')}
            options={years.map((value) => ({ value, label: String(value) }))}
            value={year}
            onChange={(value) => {
              setIsOpen(false);
              onChange(value);
            }}
          />
        </Sheet>
      )}
    </>
  );
}
