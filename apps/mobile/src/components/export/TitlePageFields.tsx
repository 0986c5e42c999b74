import type { TitlePage } from '@fanoos/screenplay';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { editScript } from '../../stores/openScript/editThunks';
import { selectScript } from '../../stores/openScript/openScriptSelectors';
import { TextField } from '../ui/TextField';

const FIELD_NAMES: (keyof TitlePage)[] = ['title', 'credit', 'author', 'draftDate', 'contact'];

export function TitlePageFields(): ReactElement {
  const { t } = useTranslation('export');
  const dispatch = useAppDispatch();
  const titlePage = useAppSelector(state => selectScript(state).titlePage);
  // An imported field may have several lines. A native input cannot change kind while focused.
  const [multilineFields] = useState(() =>
    FIELD_NAMES.filter(name => name === 'contact' || titlePage[name].includes('\n')),
  );
  return (
    <>
      {FIELD_NAMES.map(name => (
        <TextField
          key={name}
          label={t(`setup.fields.${name}`)}
          value={titlePage[name]}
          multiline={multilineFields.includes(name)}
          autoCapitalize={name === 'title' || name === 'author' ? 'words' : 'sentences'}
          onChangeText={text => dispatch(editScript({ titlePage: { ...titlePage, [name]: text } }))}
        />
      ))}
    </>
  );
}
