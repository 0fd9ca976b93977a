import type { Settings } from '@/store/slices/settings';
import type { Language } from '@/utils/translation';

export interface LanguageState {
  settings: Settings;
  deviceLanguage: Language;
}

export function selectLanguage(state: LanguageState): Language {
  return state.settings.language ?? state.deviceLanguage;
}
