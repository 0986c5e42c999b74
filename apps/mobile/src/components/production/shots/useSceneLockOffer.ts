import { useEffect, useEffectEvent, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppSelector } from '../../../hooks/useAppStore';
import { useConfirm } from '../../../hooks/useConfirm';
import { selectProductionData } from '../../../stores/openScript/openScriptSelectors';
import { useSceneNumberLock } from '../../scenes/useSceneNumberLock';

/** Offers to lock the scene numbers when the script gets its first shot, by any route. */
export function useSceneLockOffer(): void {
  const { t } = useTranslation(['production', 'scenes']);
  const confirm = useConfirm();
  const { isLocked, toggleLock } = useSceneNumberLock();
  const hasShots = useAppSelector(state => selectProductionData(state).shots.length > 0);
  const hadShots = useRef(hasShots);

  const offerLock = useEffectEvent(async () => {
    if (isLocked) return;
    const isConfirmed = await confirm({
      title: t('lock.title'),
      message: t('lock.message'),
      confirmLabel: t('scenes:lock.action'),
      cancelLabel: t('lock.decline'),
    });
    if (isConfirmed) await toggleLock();
  });

  useEffect(() => {
    if (!hasShots || hadShots.current) return;
    hadShots.current = true;
    void offerLock();
  }, [hasShots]);
}
