import { LANGUAGE_ENDONYMS, LANGUAGES, type Language } from '@fanoos/screenplay';
import type { ReactElement } from 'react';

import { Chip, ChipGroup } from './Chip';

interface LanguagePickerProps {
  value: Language | null;
  onChange: (language: Language) => void;
}

export function LanguagePicker({ value, onChange }: LanguagePickerProps): ReactElement {
  return (
    <ChipGroup role="radiogroup">
      {LANGUAGES.map(language => (
        <Chip
          key={language}
          role="radio"
          label={LANGUAGE_ENDONYMS[language]}
          isSelected={language === value}
          onPress={() => onChange(language)}
        />
      ))}
    </ChipGroup>
  );
}
