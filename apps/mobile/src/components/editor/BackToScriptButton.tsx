import { useRoute } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useReturnToEditor } from '../../hooks/useReturnToEditor';
import { Button } from '../ui/Button';

/** The action of an empty state that only writing can fill. A pane beside the Editor needs none. */
export function BackToScriptButton(): ReactElement | null {
  const { t } = useTranslation('editor');
  const returnToEditor = useReturnToEditor();
  if (useRoute().name === 'Editor') return null;
  return <Button label={t('backToScript')} onPress={returnToEditor} />;
}
