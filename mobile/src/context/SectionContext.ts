import { createContext, useContext } from 'react';
import { SECTION_ACCENTS, TONE_ACCENTS, type Accent, type Section, type Tone } from '../constants/theme';

export const SectionContext = createContext<Section>('register');

export function useAccent(tone: Tone = 'accent'): Accent {
  const section = useContext(SectionContext);
  return tone === 'accent' ? SECTION_ACCENTS[section] : TONE_ACCENTS[tone];
}
