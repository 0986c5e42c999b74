import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { useAppDispatch } from '../../hooks/useAppStore';
import { findingStarted, selectingStarted, sheetOpened } from '../../stores/editor/editorSlice';
import type { IconName } from '../ui/Icon';

export interface EditorTool {
  icon: IconName;
  label: string;
  /** A tablet's header shows these first when it is too narrow for every tool. */
  isPrimary?: boolean;
  open: () => void;
}

/** The tools in the order that the tools sheet and a tablet's header show them. */
export function useEditorTools(): EditorTool[] {
  const { t } = useTranslation([
    'editor',
    'export',
    'capture',
    'history',
    'scenes',
    'statistics',
    'polish',
    'review',
  ]);
  const navigation = useNavigation();
  const dispatch = useAppDispatch();

  const startSelecting = (): void => {
    Keyboard.dismiss();
    dispatch(selectingStarted());
  };

  return [
    {
      icon: 'images-outline',
      label: t('scenes:panel.title'),
      isPrimary: true,
      open: () => navigation.navigate('ScenePanel'),
    },
    {
      icon: 'sparkles-outline',
      label: t('polish:tool'),
      isPrimary: true,
      open: () => dispatch(sheetOpened('polish')),
    },
    {
      icon: 'time-outline',
      label: t('history:checkpoints.tool'),
      isPrimary: true,
      open: () => navigation.navigate('History', { tab: 'checkpoints' }),
    },
    {
      icon: 'color-palette-outline',
      label: t('history:revisions.tool'),
      open: () => navigation.navigate('History', { tab: 'revisions' }),
    },
    {
      icon: 'search-outline',
      label: t('tools.find'),
      isPrimary: true,
      open: () => dispatch(findingStarted()),
    },
    { icon: 'checkbox-outline', label: t('tools.select'), open: startSelecting },
    { icon: 'text-outline', label: t('tools.format'), open: () => dispatch(sheetOpened('format')) },
    {
      icon: 'flash-outline',
      label: t('capture:inbox.title'),
      open: () => dispatch(sheetOpened('captures')),
    },
    {
      icon: 'paper-plane-outline',
      label: t('review:tool'),
      open: () => navigation.navigate('ReviewManager'),
    },
    {
      icon: 'stats-chart-outline',
      label: t('statistics:title'),
      open: () => navigation.navigate('Statistics'),
    },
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
