import { selectLanguage } from '@/store/slices/settings';
import { type Translator, translators } from '@/utils/translation';

import { useAppSelector } from './useStore';

export function useTranslator(): Translator {
  return translators[useAppSelector(selectLanguage)];
}
