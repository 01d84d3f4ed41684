import DateTimePicker from '@react-native-community/datetimepicker';
import dayjs from 'dayjs';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { Sheet } from '../../components/ui/Sheet';
import { useLocale } from '../../context/LocaleContext';
import { useAccent } from '../../context/SectionContext';
import type { DatePickerProps } from '../services';

/** Android shows its own dialog while the picker is mounted. On iOS the picker is an inline calendar. */
export function NativeDatePicker({ title, date, maxDate, onSelect, onClose }: DatePickerProps): ReactNode {
  const { language } = useLocale();
  const accent = useAccent();
  const pickerProps = {
    value: dayjs(date).toDate(),
    maximumDate: dayjs(maxDate).endOf('day').toDate(),
    onValueChange: (_event: unknown, selectedDate: Date): void => {
      onSelect(dayjs(selectedDate).format('YYYY-MM-DD'));
      onClose();
    },
  };

  if (Platform.OS === 'android') return <DateTimePicker {...pickerProps} mode="date" onDismiss={onClose} />;
  return (
    <Sheet title={title} onClose={onClose}>
      <DateTimePicker
        {...pickerProps}
        mode="date"
        display="inline"
        locale={language}
        accentColor={accent.main}
        themeVariant="light"
      />
    </Sheet>
  );
}
