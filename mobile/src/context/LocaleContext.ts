import type { Language } from '@muselet/domain';
import type { TFunction } from 'i18next';
import { createContext } from 'react';
import type { Formatters } from '../utils/formatters';
import { useRequiredContext } from './useRequiredContext';

export interface Locale {
  language: Language;
  t: TFunction;
  format: Formatters;
}

export interface LocaleSettings extends Locale {
  /** Null follows the device. */
  chosenLanguage: Language | null;
  chooseLanguage: (language: Language | null) => Promise<void>;
}

export const LocaleContext = createContext<LocaleSettings | null>(null);

export function useLocale(): LocaleSettings {
  return useRequiredContext(LocaleContext, 'LocaleContext');
}
