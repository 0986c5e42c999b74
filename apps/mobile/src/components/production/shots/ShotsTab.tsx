import type { ReactElement } from 'react';

import { useAppSelector } from '../../../hooks/useAppStore';
import { selectOpenShot } from '../../../stores/production/deskSelectors';
import { TakeLogger } from '../takes/TakeLogger';
import { ShotForm } from './ShotForm';
import { ShotList } from './ShotList';

export function ShotsTab(): ReactElement {
  const shot = useAppSelector(selectOpenShot);
  const isEditingShot = useAppSelector(state => state.deskView.isEditingShot);
  if (!shot) return <ShotList />;
  if (isEditingShot) return <ShotForm key={shot.id} shot={shot} />;
  return <TakeLogger key={shot.id} shot={shot} />;
}
