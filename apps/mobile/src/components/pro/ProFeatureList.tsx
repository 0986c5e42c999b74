import { SPACING } from '@fanoos/design-tokens';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { ListGroup } from '../ui/ListGroup';

const FEATURES = [
  { name: 'pdf', icon: 'document-text-outline' },
  { name: 'fountain', icon: 'code-slash-outline' },
  { name: 'reports', icon: 'videocam-outline' },
] as const;

export function ProFeatureList({ isOwned }: { isOwned: boolean }): ReactElement {
  const { t } = useTranslation('pro');
  return (
    <ListGroup>
      {FEATURES.map(({ name, icon }) => (
        <View key={name} accessible style={styles.row}>
          <Icon name={icon} size={22} color="accentText" />
          <View style={styles.texts}>
            <AppText variant="bodyStrong">{t(`features.${name}.title`)}</AppText>
            <AppText variant="caption" color="secondaryText">
              {t(`features.${name}.description`)}
            </AppText>
          </View>
          {isOwned && <Icon name="checkmark-circle" color="successText" />}
        </View>
      ))}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  texts: { flex: 1 },
});
