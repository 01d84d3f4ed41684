import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import dayjs from 'dayjs';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { Button } from '../../components/ui/Button';
import { Sheet } from '../../components/ui/Sheet';
import { useLocale } from '../../context/LocaleContext';
import { useAccent } from '../../context/SectionContext';
import { ignoreError } from '../appError';
import type { DatePickerProps } from '../services';

interface PlatformPickerProps extends Pick<DatePickerProps, 'title' | 'onClose'> {
  initialDate: Date;
  maximumDate: Date;
  onConfirm: (date: Date) => void;
}

/** Opens the dialog once. The library's component would reset it to its `value` whenever a callback changes. */
function AndroidDateDialog({ initialDate, maximumDate, onConfirm, onClose }: PlatformPickerProps): ReactNode {
  const confirmDate = useEffectEvent(onConfirm);
  const closePicker = useEffectEvent(onClose);
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode: 'date',
      value: initialDate,
      maximumDate,
      onValueChange: (_event, date) => confirmDate(date),
      onDismiss: () => closePicker(),
      onError: () => closePicker(),
    }),
  );
  useEffect(() => {
    openDialog();
    return () => {
      DateTimePickerAndroid.dismiss('date').catch(ignoreError);
    };
  }, []);
  return null;
}

/** The calendar's month and year wheels also change its value, so only the button confirms it. */
function IosDateSheet({
  title,
  initialDate,
  maximumDate,
  onConfirm,
  onClose,
}: PlatformPickerProps): ReactNode {
  const { t, language } = useLocale();
  const accent = useAccent();
  const [selectedDate, setSelectedDate] = useState(initialDate);
  return (
    <Sheet title={title} onClose={onClose}>
      <DateTimePicker
        mode="date"
        display="inline"
        value={selectedDate}
        maximumDate={maximumDate}
        onValueChange={(_event, date) => setSelectedDate(date)}
        locale={language}
        accentColor={accent.main}
        themeVariant="light"
        style={styles.calendar}
      />
      <Button label={t('common.done')} onPress={() => onConfirm(selectedDate)} />
    </Sheet>
  );
}

const PlatformPicker = Platform.OS === 'android' ? AndroidDateDialog : IosDateSheet;

export function NativeDatePicker({ title, date, maxDate, onSelect, onClose }: DatePickerProps): ReactNode {
  return (
    <PlatformPicker
      title={title}
      initialDate={dayjs(date).toDate()}
      maximumDate={dayjs(maxDate).endOf('day').toDate()}
      onConfirm={(selectedDate) => {
        onSelect(dayjs(selectedDate).format('YYYY-MM-DD'));
        onClose();
      }}
      onClose={onClose}
    />
  );
}

const styles = StyleSheet.create({ calendar: { alignSelf: 'center' } });
