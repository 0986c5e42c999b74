import { RADII, SPACING } from '@fanoos/design-tokens';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import type { RootStackParamList } from '../../core/routes';
import { useAppSelector } from '../../hooks/useAppStore';
import { selectIsPro } from '../../stores/pro/proSlice';
import { createStyleHook } from '../../theme/theme';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { LanternMark } from '../ui/LanternMark';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { ProFeatureList } from './ProFeatureList';
import { PurchaseControls } from './PurchaseControls';

const RING_SIZE = 100;
const MARK_SIZE = 60;
/** On a shorter screen the mark would push a feature out of view. */
const MIN_HEIGHT_FOR_MARK = 740;

export function ProScreen({
  navigation,
  route,
}: NativeStackScreenProps<RootStackParamList, 'Pro'>): ReactElement {
  const { t } = useTranslation(['pro', 'common']);
  const styles = useStyles();
  const isPro = useAppSelector(selectIsPro);
  const showsMark = useWindowDimensions().height >= MIN_HEIGHT_FOR_MARK;
  const closesOnUnlock = route.params?.closesOnUnlock;

  useEffect(() => {
    if (isPro && closesOnUnlock) navigation.goBack();
  }, [isPro, closesOnUnlock, navigation]);

  const doneButton = (
    <Button label={t('common:actions.done')} onPress={() => navigation.goBack()} />
  );
  return (
    <Screen header={<ScreenHeader isModal />} footer={isPro ? doneButton : <PurchaseControls />}>
      <View style={styles.introduction}>
        {showsMark && (
          <View style={styles.ring}>
            <LanternMark size={MARK_SIZE} />
          </View>
        )}
        <AppText role="heading" variant="screenTitle" align="center">
          {t('title')}
        </AppText>
        <AppText color="secondaryText" align="center">
          {isPro ? t('owned') : t('pitch')}
        </AppText>
      </View>
      <ProFeatureList isOwned={isPro} />
    </Screen>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  introduction: {
    alignItems: 'center',
    gap: SPACING.sm,
    paddingBottom: SPACING.sm,
  },
  ring: {
    width: RING_SIZE,
    height: RING_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    marginTop: SPACING.xl,
    marginBottom: SPACING.sm,
    borderRadius: RADII.pill,
    borderWidth: 1,
    borderColor: colors.accentOutline,
    backgroundColor: colors.accentTint,
    boxShadow: `0 0 ${SPACING.xl}px ${SPACING.xs}px ${colors.accentTint}`,
  },
}));
