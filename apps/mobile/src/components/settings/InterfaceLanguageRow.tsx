import { LANGUAGE_ENDONYMS, LANGUAGES, type Language } from '@fanoos/screenplay';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { MenuSheet } from '../ui/MenuSheet';

interface InterfaceLanguageRowProps {
  /** Null follows the device. */
  value: Language | null;
  onChange: (language: Language | null) => void;
}

export function InterfaceLanguageRow({ value, onChange }: InterfaceLanguageRowProps): ReactElement {
  const { t } = useTranslation('settings');
  const [isChoosing, setIsChoosing] = useState(false);
  const getLabel = (language: Language | null): string =>
    language ? LANGUAGE_ENDONYMS[language] : t('language.device');

  return (
    <>
      <ListRow
        icon="language-outline"
        title={t('language.title')}
        value={getLabel(value)}
        onPress={() => setIsChoosing(true)}
      />
      {isChoosing && (
        <MenuSheet
          title={t('language.title')}
          onClose={() => setIsChoosing(false)}
          items={[null, ...LANGUAGES].map(language => ({
            role: 'radio',
            title: getLabel(language),
            isChecked: language === value,
            trailing: language === value && <Icon name="checkmark" color="accentText" />,
            onPress: () => onChange(language),
          }))}
        />
      )}
    </>
  );
}
