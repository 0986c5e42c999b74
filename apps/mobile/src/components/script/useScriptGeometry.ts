import { getDefaultLanguage, getDirection } from '@fanoos/screenplay';
import { useMemo } from 'react';

import { useAppSelector } from '../../hooks/useAppStore';
import { selectScript } from '../../stores/openScript/openScriptSelectors';
import { computeScriptGeometry, type ScriptGeometry } from './scriptGeometry';

/** The geometry of the open script at the writer's text size. */
export function useScriptGeometry(availableWidth: number): ScriptGeometry {
  const scale = useAppSelector(state => state.settings.scriptTextScale);
  const direction = useAppSelector(state =>
    getDirection(getDefaultLanguage(selectScript(state), 'action')),
  );
  return useMemo(
    () => computeScriptGeometry(availableWidth, scale, direction),
    [availableWidth, scale, direction],
  );
}
