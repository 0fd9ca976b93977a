import { type ReactElement, useState } from 'react';

import { InfoRow } from '@/components/ui/InfoRow';
import { OptionSheet } from '@/components/ui/OptionSheet';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { useTranslator } from '@/hooks/useTranslator';
import { selectSettings, updateSettings } from '@/store/slices/settings';
import { type Language, LANGUAGES } from '@/utils/translation';

export function LanguageRow(): ReactElement {
  const dispatch = useAppDispatch();
  const { t } = useTranslator();
  const { language } = useAppSelector(selectSettings);
  const [isOpen, setIsOpen] = useState(false);
  const getLabel = (value: Language | null): string => t(`settings.languages.${value ?? 'system'}`);
  return (
    <>
      <InfoRow
        icon="translate"
        color="concert"
        title={t('settings.language')}
        subtitle={getLabel(language)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={t('settings.language')}
          options={[null, ...LANGUAGES].map((value) => ({ value, label: getLabel(value) }))}
          selectedValue={language}
          onSelect={(value) => dispatch(updateSettings({ language: value }))}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
