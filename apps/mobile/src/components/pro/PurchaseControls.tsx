import { SPACING } from '@fanoos/design-tokens';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../ui/AppText';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { TextLink } from '../ui/TextLink';
import { useProOffer } from './useProOffer';

export function PurchaseControls(): ReactElement {
  const { t } = useTranslation(['pro', 'common']);
  const { offer, pendingMethod, lastRefusal, loadOffer, requestUnlock } = useProOffer();

  if (offer.status === 'unavailable') {
    return (
      <View style={styles.root}>
        <Banner icon="cloud-offline-outline" message={t('refusals.unavailable')} />
        <Button variant="secondary" label={t('common:actions.retry')} onPress={loadOffer} />
      </View>
    );
  }

  return (
    <View style={styles.root}>
      {lastRefusal === 'nothingToRestore' ? (
        <Banner icon="information-circle-outline" message={t('restoreHint')} />
      ) : (
        <AppText variant="metadata" color="tertiaryText" align="center">
          {t('oneTime')}
        </AppText>
      )}
      <Button
        label={offer.status === 'ready' ? t('buy', { price: offer.price }) : t('loadingPrice')}
        isBusy={offer.status === 'loading' || pendingMethod === 'purchase'}
        isDisabled={offer.status === 'loading' || pendingMethod === 'restore'}
        onPress={() => requestUnlock('purchase')}
      />
      <TextLink
        label={pendingMethod === 'restore' ? t('restoring') : t('restore')}
        isDisabled={pendingMethod !== null}
        onPress={() => requestUnlock('restore')}
      />
    </View>
  );
}

const styles = StyleSheet.create({ root: { gap: SPACING.sm } });
