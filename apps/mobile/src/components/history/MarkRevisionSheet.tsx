import { RADII, SPACING } from '@fanoos/design-tokens';
import { exceedsLength, getNextRevisionColor, REVISION_COLORS } from '@fanoos/screenplay';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { MAX_REVISION_LABEL_LENGTH, startRevision } from '../../stores/history/revisionThunks';
import { selectScript } from '../../stores/openScript/openScriptSelectors';
import { createStyleHook } from '../../theme/theme';
import { AppText, COMPACT_FONT_SCALE_LIMIT } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Sheet } from '../ui/Sheet';
import { TextField } from '../ui/TextField';
import { Touchable } from '../ui/Touchable';
import { RevisionSwatch } from './RevisionSwatch';

export function MarkRevisionSheet({ onClose }: { onClose: () => void }): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation(['history', 'common']);
  const dispatch = useAppDispatch();
  const nextColor = useAppSelector(state => getNextRevisionColor(selectScript(state)));
  const [chosenColor, setChosenColor] = useState(nextColor);
  const [label, setLabel] = useState('');
  const isLabelTooLong = exceedsLength(label.trim(), MAX_REVISION_LABEL_LENGTH);

  const submitRevision = (): void => {
    onClose();
    dispatch(startRevision({ color: chosenColor, label: label.trim() }));
  };

  return (
    <Sheet title={t('revisions.mark')} onClose={onClose}>
      <View role="radiogroup" style={styles.options}>
        {REVISION_COLORS.map(color => (
          <Touchable
            key={color}
            role="radio"
            aria-label={t(`common:revisionColors.${color}`)}
            aria-checked={color === chosenColor}
            onPress={() => setChosenColor(color)}
            style={[styles.option, color === chosenColor && styles.chosenOption]}
          >
            <RevisionSwatch color={color} />
            <AppText
              variant={color === chosenColor ? 'captionStrong' : 'caption'}
              align="center"
              maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
            >
              {t(`common:revisionColors.${color}`)}
            </AppText>
          </Touchable>
        ))}
      </View>
      <TextField
        label={t('revisions.label')}
        placeholder={t('revisions.labelPlaceholder')}
        returnKeyType="done"
        value={label}
        onChangeText={setLabel}
        error={
          isLabelTooLong ? t('common:textTooLong', { maximum: MAX_REVISION_LABEL_LENGTH }) : null
        }
      />
      <Button label={t('revisions.start')} isDisabled={isLabelTooLong} onPress={submitRevision} />
    </Sheet>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  options: { flexDirection: 'row', flexWrap: 'wrap' },
  option: {
    width: '33.3%',
    alignItems: 'center',
    gap: 2,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.xs,
    borderRadius: RADII.input,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  chosenOption: { borderColor: colors.accentOutline, backgroundColor: colors.accentTint },
}));
