import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppDispatch } from '../../hooks/useAppStore';
import { deleteBackward } from '../../stores/editor/typingThunks';
import { Key } from './Key';

const REPEAT_INTERVAL_MS = 70;

/** Deletes once when tapped, and repeatedly while held. */
export function BackspaceKey({ span }: { span: number }): ReactElement {
  const { t } = useTranslation('foldable');
  const dispatch = useAppDispatch();
  const [isHeld, setIsHeld] = useState(false);

  useEffect(() => {
    if (!isHeld) return;
    const interval = setInterval(() => dispatch(deleteBackward()), REPEAT_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [dispatch, isHeld]);

  return (
    <Key
      kind="function"
      icon="backspace-outline"
      label={t('keys.backspace')}
      span={span}
      onPress={() => dispatch(deleteBackward())}
      onLongPress={() => setIsHeld(true)}
      onPressOut={() => setIsHeld(false)}
    />
  );
}
