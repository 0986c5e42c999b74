import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BackToScriptButton } from '../editor/BackToScriptButton';
import { EmptyState } from '../ui/EmptyState';

export function NoScenes(): ReactElement {
  const { t } = useTranslation('scenes');
  return (
    <EmptyState icon="film-outline" title={t('empty.title')} message={t('empty.message')}>
      <BackToScriptButton />
    </EmptyState>
  );
}
