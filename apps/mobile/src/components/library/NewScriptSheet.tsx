import { SPACING } from '@fanoos/design-tokens';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAppDispatch } from '../../hooks/useAppStore';
import { useInterfaceLanguage } from '../../hooks/useInterfaceLanguage';
import { createBlankScript, showStorageError } from '../../stores/library/libraryThunks';
import { validateTitle } from '../../stores/library/scriptTitle';
import { Button } from '../ui/Button';
import { LanguagePicker } from '../ui/LanguagePicker';
import { ListGroup } from '../ui/ListGroup';
import { SectionLabel } from '../ui/SectionLabel';
import { Sheet } from '../ui/Sheet';
import { TextField } from '../ui/TextField';
import { ToggleRow } from '../ui/ToggleRow';
import { BilingualPreview } from './BilingualPreview';

export function NewScriptSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation('library');
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const [title, setTitle] = useState('');
  const [language, setLanguage] = useState(useInterfaceLanguage());
  const [bilingual, setBilingual] = useState(false);
  const [status, setStatus] = useState<'editing' | 'submitted' | 'creating'>('editing');
  const titleError = validateTitle(title.trim());

  const submitForm = async (): Promise<void> => {
    if (status === 'creating') return;
    if (titleError) return setStatus('submitted');
    setStatus('creating');
    try {
      const scriptId = await dispatch(
        createBlankScript({ title: title.trim(), language, bilingual }),
      );
      onClose();
      navigation.navigate('Editor', { scriptId, startsWriting: true });
    } catch (error) {
      showStorageError(error);
      setStatus('submitted');
    }
  };

  return (
    <Sheet title={t('newScript')} onClose={onClose}>
      <TextField
        autoFocus
        autoCapitalize="words"
        returnKeyType="done"
        label={t('titleField.label')}
        value={title}
        onChangeText={setTitle}
        error={status === 'editing' ? null : titleError}
      />
      <View style={styles.section}>
        <SectionLabel>{t('language')}</SectionLabel>
        <LanguagePicker value={language} onChange={setLanguage} />
      </View>
      <ListGroup>
        <ToggleRow
          title={t('bilingual.title')}
          subtitle={t('bilingual.description')}
          isOn={bilingual}
          onChange={setBilingual}
        />
        {bilingual && <BilingualPreview />}
      </ListGroup>
      <Button label={t('startWriting')} isBusy={status === 'creating'} onPress={submitForm} />
    </Sheet>
  );
}

const styles = StyleSheet.create({ section: { gap: SPACING.xs } });
