import { RADII, SIZES, SPACING } from '@fanoos/design-tokens';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Capture } from '../../stores/capture/capturesSlice';
import { createStyleHook } from '../../theme/theme';
import { SwipeToDelete } from '../library/SwipeToDelete';
import { IconButton } from '../ui/IconButton';
import { RaisedPressable } from '../ui/RaisedPressable';
import { CaptureSummary } from './CaptureSummary';

interface CaptureRowProps {
  capture: Capture;
  now: Date;
  onEdit: () => void;
  onDelete: () => void;
}

export function CaptureRow({ capture, now, onEdit, onDelete }: CaptureRowProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation('capture');
  return (
    <SwipeToDelete key={capture.id} onDelete={onDelete}>
      <RaisedPressable
        aria-label={capture.text}
        aria-valuetext={capture.usedAt === null ? undefined : t('used')}
        accessibilityHint={t('edit')}
        borderRadius={RADII.row}
        faceStyle={styles.face}
        onPress={onEdit}
      >
        <CaptureSummary capture={capture} now={now} />
      </RaisedPressable>
      <View style={styles.deleteButton}>
        <IconButton
          isPlain
          icon="trash-outline"
          color="tertiaryText"
          label={t('delete.action')}
          onPress={onDelete}
        />
      </View>
    </SwipeToDelete>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  face: {
    paddingVertical: SPACING.md,
    paddingStart: SPACING.lg,
    paddingEnd: SIZES.touchTarget,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.cardBackground,
  },
  deleteButton: { position: 'absolute', top: 2, end: 2 },
}));
