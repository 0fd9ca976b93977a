import { selectLanguage } from '@/store/selectors/language';
import { type Translator, translators } from '@/utils/translation';

import { useAppSelector } from './useStore';

export function useTranslator(): Translator {
  return translators[useAppSelector(selectLanguage)];
}
