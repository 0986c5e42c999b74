import {
  findNameMentions,
  listCharacters,
  renameCharacter,
  toComparisonKey,
  type SearchMatch,
} from '@fanoos/screenplay';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { useConfirm } from '../../hooks/useConfirm';
import { useReturnToEditor } from '../../hooks/useReturnToEditor';
import { editDocument, showUndoToast } from '../../stores/openScript/editThunks';
import { selectDocument } from '../../stores/openScript/openScriptSelectors';

interface CharacterRename {
  mentions: SearchMatch[];
  checkedMentions: ReadonlySet<SearchMatch>;
  toggleMention: (mention: SearchMatch) => void;
  toggleAllMentions: () => void;
  /** Asks first when `newName` belongs to another character. Then returns to the Editor. */
  submitRename: (newName: string) => Promise<void>;
}

export function useCharacterRename(name: string): CharacterRename {
  const { t } = useTranslation('scenes');
  const dispatch = useAppDispatch();
  const returnToEditor = useReturnToEditor();
  const confirm = useConfirm();
  const elements = useAppSelector(state => selectDocument(state).elements);
  const mentions = useMemo(() => findNameMentions(elements, name), [elements, name]);
  const [checkedMentions, setCheckedMentions] = useState<ReadonlySet<SearchMatch>>(new Set());

  const toggleMention = (mention: SearchMatch): void => {
    const toggledMentions = new Set(checkedMentions);
    if (!toggledMentions.delete(mention)) toggledMentions.add(mention);
    setCheckedMentions(toggledMentions);
  };

  const toggleAllMentions = (): void =>
    setCheckedMentions(new Set(checkedMentions.size === mentions.length ? [] : mentions));

  const confirmNewName = async (newName: string): Promise<boolean> => {
    const newKey = toComparisonKey(newName);
    const namesake = listCharacters(elements).find(character => character.key === newKey);
    if (!namesake || newKey === toComparisonKey(name)) return true;
    return confirm({
      title: t('rename.mergeTitle', { name: namesake.name }),
      message: t('rename.mergeMessage'),
      confirmLabel: t('rename.merge'),
    });
  };

  const submitRename = async (newName: string): Promise<void> => {
    if (!(await confirmNewName(newName))) return;
    const wasRenamed = dispatch(
      editDocument(document => renameCharacter(document, name, newName, [...checkedMentions])),
    );
    if (!wasRenamed) return;
    dispatch(showUndoToast(t('rename.done', { name: newName })));
    returnToEditor();
  };

  return { mentions, checkedMentions, toggleMention, toggleAllMentions, submitRename };
}
