import { useNavigation } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { useIsTablet } from '../../hooks/useIsTablet';
import { saveWithRecoveryCopy } from '../../stores/openScript/openScriptThunks';
import { selectDeskScene, selectHasDeskSession } from '../../stores/production/deskSelectors';
import { startDeskSession } from '../../stores/production/deskThunks';
import { BookSplit } from '../foldable/BookSplit';
import { NoScenes } from '../scenes/NoScenes';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { Desk } from './Desk';

function NarrowWindowNotice(): ReactElement {
  const { t } = useTranslation('production');
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="tablet-landscape-outline"
      title={t('narrow.title')}
      message={t('narrow.message')}
    >
      <Button label={t('narrow.action')} onPress={() => navigation.goBack()} />
    </EmptyState>
  );
}

export function ProductionDeskScreen(): ReactElement {
  const { t } = useTranslation('production');
  const dispatch = useAppDispatch();
  const isTablet = useIsTablet();
  const hasSession = useAppSelector(selectHasDeskSession);
  const scene = useAppSelector(state => selectHasDeskSession(state) && selectDeskScene(state));

  useEffect(() => {
    dispatch(startDeskSession());
    return () => void dispatch(saveWithRecoveryCopy());
  }, [dispatch]);

  if (isTablet && scene) return <Desk scene={scene} />;
  return (
    <BookSplit>
      <Screen layout="fixed" header={<ScreenHeader title={t('title')} />}>
        {isTablet ? hasSession && <NoScenes /> : <NarrowWindowNotice />}
      </Screen>
    </BookSplit>
  );
}
