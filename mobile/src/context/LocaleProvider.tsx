import { languageSchema, type Language } from '@muselet/domain';
import { useLocales } from 'expo-localization';
import { useEffect, useState, type ReactNode } from 'react';
import { getTranslator } from '../constants/translations/i18n';
import { createJsonStorage } from '../services/storage/jsonStorage';
import { createFormatters } from '../utils/formatters';
import { LocaleContext } from './LocaleContext';
import { useServices } from './ServicesContext';

const LANGUAGE_KEY = 'language';

export function LocaleProvider({ children }: { children: ReactNode }): ReactNode {
  const { storage } = useServices();
  const deviceLocales = useLocales();
  // Undefined until storage has been read.
  const [chosenLanguage, setChosenLanguage] = useState<Language | null>();

  useEffect(() => {
    createJsonStorage(storage)
      .read(LANGUAGE_KEY, languageSchema)
      .then(setChosenLanguage, () => setChosenLanguage(null));
  }, [storage]);

  async function chooseLanguage(language: Language | null): Promise<void> {
    setChosenLanguage(language);
    await createJsonStorage(storage).write(LANGUAGE_KEY, language);
  }

  if (chosenLanguage === undefined) return null;
  const [deviceLanguage] = deviceLocales.flatMap(
    ({ languageCode }) => languageSchema.safeParse(languageCode).data ?? [],
  );
  const language = chosenLanguage ?? deviceLanguage ?? 'en';
  const locale = {
    language,
    t: getTranslator(language),
    format: createFormatters(language),
    chosenLanguage,
    chooseLanguage,
  };
  return <LocaleContext value={locale}>{children}</LocaleContext>;
}
