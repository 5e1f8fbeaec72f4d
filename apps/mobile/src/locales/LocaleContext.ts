import { createContext, useContext } from 'react';
import { createLocale, type Locale } from './createLocale';

export const LocaleContext = createContext<Locale>(createLocale('en'));

export function useLocale(): Locale {
  return useContext(LocaleContext);
}
