import { addDays } from '@muselet/domain';
import { useState, type ReactNode } from 'react';
import { useLocale } from '../../context/LocaleContext';
import { useServices } from '../../context/ServicesContext';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useToday } from '../../hooks/useNow';
import { Centered, Chip, ChipBar, Screen, SearchField } from '../ui';
import { SalesList } from './SalesList';

const RECEIPT_NUMBER_MAX_DIGITS = 9;

export function SalesHistoryScreen(): ReactNode {
  const { t, format } = useLocale();
  const { DatePicker } = useServices();
  const today = useToday();
  const yesterday = addDays(today, -1);
  const [numberText, setNumberText] = useState('');
  const [day, setDay] = useState<string | null>(null);
  const [isPickingDay, setIsPickingDay] = useState(false);

  const number = Number(useDebouncedValue(numberText));
  const dayFilter = day === null ? {} : { businessDay: day };
  const isCustomDay = day !== null && day < yesterday;
  return (
    <Screen
      section="reports"
      title={t('sales.historyTitle')}
      search={
        <SearchField
          placeholder={t('sales.searchPlaceholder')}
          inputMode="numeric"
          query={numberText}
          onChange={(text) => setNumberText(text.replace(/\D/g, '').slice(0, RECEIPT_NUMBER_MAX_DIGITS))}
        />
      }
    >
      {number === 0 && (
        <Centered width="wide">
          <ChipBar>
            <Chip label={t('common.all')} isSelected={day === null} onPress={() => setDay(null)} />
            <Chip label={t('common.today')} isSelected={day === today} onPress={() => setDay(today)} />
            <Chip
              label={t('common.yesterday')}
              isSelected={day === yesterday}
              onPress={() => setDay(yesterday)}
            />
            <Chip
              label={isCustomDay ? format.date(day, 'medium') : t('common.date')}
              trailingIcon="calendar-outline"
              isSelected={isCustomDay}
              onPress={() => setIsPickingDay(true)}
            />
          </ChipBar>
        </Centered>
      )}
      <SalesList filter={number === 0 ? dayFilter : { number }} />
      {isPickingDay && (
        <DatePicker
          title={t('common.date')}
          date={day ?? today}
          maxDate={today}
          onSelect={setDay}
          onClose={() => setIsPickingDay(false)}
        />
      )}
    </Screen>
  );
}
