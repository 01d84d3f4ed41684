import { dateSchema } from '@muselet/domain';
import { Button, Sheet } from '@muselet/mobile/src/components/ui';
import { COLORS, FONTS, RADIUS, SPACING } from '@muselet/mobile/src/constants/theme';
import { useLocale } from '@muselet/mobile/src/context/LocaleContext';
import type { DatePickerProps } from '@muselet/mobile/src/services/services';
import { useState, type ReactNode } from 'react';

export function BrowserDatePicker({ title, date, maxDate, onSelect, onClose }: DatePickerProps): ReactNode {
  const { t } = useLocale();
  const [value, setValue] = useState(date);

  function confirmDate(): void {
    onSelect(value);
    onClose();
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <input
        type="date"
        aria-label={title}
        defaultValue={date}
        max={maxDate}
        onChange={(event) => setValue(event.target.value)}
        style={INPUT_STYLE}
      />
      <Button
        label={t('common.done')}
        isDisabled={!dateSchema.safeParse(value).success || value > maxDate}
        onPress={confirmDate}
      />
    </Sheet>
  );
}

const INPUT_STYLE = {
  padding: SPACING.md,
  border: `1px solid ${COLORS.fieldBorder}`,
  borderRadius: RADIUS.md,
  font: `16px ${FONTS.regular}`,
};
