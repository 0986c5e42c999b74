import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { useAppDispatch } from '../../hooks/useAppStore';
import { findingStarted, selectingStarted, sheetOpened } from '../../stores/editor/editorSlice';
import type { IconName } from '../ui/Icon';

export interface EditorTool {
  icon: IconName;
  label: string;
  /** A tablet's header shows these first when it has no room for every tool. */
  isPrimary?: boolean;
  open: () => void;
}

/** The tools in the order that the tools sheet and a tablet's header show them. */
export function useEditorTools(): EditorTool[] {
  const { t } = useTranslation(['editor', 'export']);
  const navigation = useNavigation();
  const dispatch = useAppDispatch();

  const startSelecting = (): void => {
    Keyboard.dismiss();
    dispatch(selectingStarted());
  };

  return [
    {
      icon: 'search-outline',
      label: t('tools.find'),
      isPrimary: true,
      open: () => dispatch(findingStarted()),
    },
    { icon: 'checkbox-outline', label: t('tools.select'), open: startSelecting },
    { icon: 'text-outline', label: t('tools.format'), open: () => dispatch(sheetOpened('format')) },
    {
      icon: 'eye-outline',
      label: t('export:preview.title'),
      open: () => navigation.navigate('Preview'),
    },
    {
      icon: 'share-outline',
      label: t('export:title'),
      isPrimary: true,
      open: () => navigation.navigate('Export'),
    },
  ];
}
