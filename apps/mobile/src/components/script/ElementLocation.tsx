import type { ElementType } from '@fanoos/screenplay';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppSelector } from '../../hooks/useAppStore';
import { selectOpenScript, selectSceneNumber } from '../../stores/openScript/openScriptSelectors';
import { AppText } from '../ui/AppText';

interface ElementLocationProps {
  /** Null for an element that is no longer in the script. */
  elementIndex: number | null;
  type: ElementType;
}

/** Names the scene and the type of an element of the open script that is quoted off the page. */
export function ElementLocation({ elementIndex, type }: ElementLocationProps): ReactElement {
  const { t } = useTranslation(['editor', 'common']);
  const number = useAppSelector(state =>
    selectSceneNumber(state, selectOpenScript(state).outline.sceneIds[elementIndex ?? -1] ?? null),
  );
  const parts = [number && t('common:sceneNumber', { number }), t(`elementTypes.${type}`)];
  return (
    <AppText variant="metadata" color="tertiaryText">
      {parts.filter(Boolean).join(' · ')}
    </AppText>
  );
}
