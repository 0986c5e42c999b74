import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppDispatch } from '../../hooks/useAppStore';
import { useHasOwnKeys, usePosture } from '../../hooks/usePosture';
import { keyboardSwitched } from '../../stores/editor/editorSlice';
import { IconButton } from '../ui/IconButton';

/** In tabletop posture, switches between the on-screen keys and the system keyboard. */
export function KeyboardSwitch(): ReactElement | null {
  const { t } = useTranslation('foldable');
  const dispatch = useAppDispatch();
  const hasOwnKeys = useHasOwnKeys();
  if (usePosture().kind !== 'tabletop') return null;
  return (
    <IconButton
      isPlain
      icon={hasOwnKeys ? 'globe-outline' : 'keypad-outline'}
      label={hasOwnKeys ? t('useSystemKeyboard') : t('useOwnKeys')}
      onPress={() => dispatch(keyboardSwitched())}
    />
  );
}
