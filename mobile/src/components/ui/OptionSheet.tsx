import type { ReactNode } from 'react';
import { ListCard } from './Card';
import type { ChoiceProps, Option } from './Chip';
import { ListRow } from './ListRow';
import { Sheet } from './Sheet';

/** A choice among many options. It closes when one is chosen. */
export function OptionSheet<Value>({
  label,
  options,
  value,
  onChange,
  onClose,
}: ChoiceProps<Value> & { onClose: () => void }): ReactNode {
  function chooseOption(option: Option<Value>): void {
    onClose();
    onChange(option.value);
  }

  return (
    <Sheet title={label} onClose={onClose}>
      <ListCard>
        {options.map((option) => (
          <ListRow
            key={String(option.value)}
            title={option.label}
            isSelected={option.value === value}
            onPress={() => chooseOption(option)}
          />
        ))}
      </ListCard>
    </Sheet>
  );
}
