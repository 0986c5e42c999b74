import { isolateText, removeIsolates, type TitlePage } from '@fanoos/screenplay';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { editScript } from '../../stores/openScript/editThunks';
import { selectScript } from '../../stores/openScript/openScriptSelectors';
import { detectWritingSystem } from '../../theme/writingSystem';
import { TextField } from '../ui/TextField';

const FIELD_NAMES: (keyof TitlePage)[] = ['title', 'credit', 'author', 'draftDate', 'contact'];

function TitlePageField({ name }: { name: keyof TitlePage }): ReactElement {
  const { t } = useTranslation('export');
  const dispatch = useAppDispatch();
  const titlePage = useAppSelector(state => selectScript(state).titlePage);
  const text = titlePage[name];
  const direction = detectWritingSystem(text) === 'arabic' ? 'rtl' : 'ltr';
  // An imported field may have several lines. A native input cannot change kind while focused.
  const [isMultiline] = useState(name === 'contact' || text.includes('\n'));
  // Android doubles letters when composing text is rewritten, so isolates are added after a blur.
  const [typedText, setTypedText] = useState<string | null>(null);

  const changeText = (newText: string): void => {
    setTypedText(newText);
    dispatch(editScript({ titlePage: { ...titlePage, [name]: removeIsolates(newText) } }));
  };

  return (
    <TextField
      label={t(`setup.fields.${name}`)}
      value={typedText ?? isolateText(text, direction)}
      multiline={isMultiline}
      autoCapitalize={name === 'title' || name === 'author' ? 'words' : 'sentences'}
      onChangeText={changeText}
      onBlur={() => setTypedText(null)}
    />
  );
}

export function TitlePageFields(): ReactElement {
  return (
    <>
      {FIELD_NAMES.map(name => (
        <TitlePageField key={name} name={name} />
      ))}
    </>
  );
}
