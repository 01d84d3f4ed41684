import { useState, type ReactNode } from 'react';
import { useLocale } from '../../context/LocaleContext';
import { Chip, type ChoiceProps } from './Chip';
import { OptionSheet } from './OptionSheet';

/** A chip that opens a list of options. Null is "all". */
export function FilterChip<Value>({ label, options, value, onChange }: ChoiceProps<Value | null>): ReactNode {
  const { t } = useLocale();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Chip
        label={options.find((option) => option.value === value)?.label ?? label}
        trailingIcon="chevron-down"
        isSelected={value !== null}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          label={label}
          options={[{ value: null, label: t('common.all') }, ...options]}
          value={value}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
