import { SPACING } from '@fanoos/design-tokens';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useInterfaceLanguage } from '../../hooks/useInterfaceLanguage';
import { createStyleHook } from '../../theme/theme';
import { ScriptText } from '../script/ScriptText';
import { AppText } from '../ui/AppText';
import { IconButton } from '../ui/IconButton';
import { ListGroup } from '../ui/ListGroup';

const MIN_PERCENT = 80;
const MAX_PERCENT = 160;
const STEP_PERCENT = 10;

interface TextSizeControlProps {
  scale: number;
  onChange: (scale: number) => void;
}

/** A stepper for the script's text size, above a sample at that size. */
export function TextSizeControl({ scale, onChange }: TextSizeControlProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation('settings');
  const language = useInterfaceLanguage();
  const percent = Math.round(scale * 100);

  return (
    <ListGroup>
      <View style={styles.stepper}>
        <IconButton
          icon="remove"
          label={t('textSize.decrease')}
          isDisabled={percent <= MIN_PERCENT}
          onPress={() => onChange((percent - STEP_PERCENT) / 100)}
        />
        <AppText aria-live="polite" variant="numeric">{`${percent}%`}</AppText>
        <IconButton
          icon="add"
          label={t('textSize.increase')}
          isDisabled={percent >= MAX_PERCENT}
          onPress={() => onChange((percent + STEP_PERCENT) / 100)}
        />
      </View>
      <View style={styles.sample}>
        <ScriptText isBold text={t('textSize.sampleHeading')} lang={language} scale={scale} />
        <ScriptText text={t('textSize.sampleAction')} lang={language} scale={scale} />
      </View>
    </ListGroup>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: SPACING.md,
    paddingVertical: 6,
  },
  sample: { gap: SPACING.sm, padding: SPACING.lg, backgroundColor: colors.pageBackground },
}));
