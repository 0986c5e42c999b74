import { RADII, SPACING } from '@fanoos/design-tokens';
import { isCircledTake, type Take, type TakeStatus } from '@fanoos/screenplay';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatTimecodeRange } from '../../../i18n/productionLabels';
import { createStyleHook } from '../../../theme/theme';
import { AppText } from '../../ui/AppText';
import { Badge } from '../../ui/Badge';
import type { Tone } from '../../ui/tones';

const NUMBER_SIZE = 38;
const COMPACT_NUMBER_SIZE = 30;

const STATUS_TONES: Record<TakeStatus, Tone> = {
  good: 'success',
  nogood: 'error',
  falsestart: 'neutral',
};

interface TakeSummaryProps {
  take: Take;
  /** A line of metadata below the comment. */
  detail: string;
  isCompact?: boolean;
}

/** A take's number, timecode, status and comment, as children of a row. */
export function TakeSummary({ take, detail, isCompact }: TakeSummaryProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation('production');
  const timecodeRange = formatTimecodeRange(take);
  return (
    <>
      <View
        style={[
          styles.number,
          isCompact && styles.compactNumber,
          isCircledTake(take) ? styles.circled : styles.uncircled,
        ]}
      >
        <AppText variant="numeric">{take.number}</AppText>
      </View>
      <View style={styles.texts}>
        <View style={styles.firstLine}>
          {timecodeRange ? (
            <AppText variant={isCompact ? 'metadata' : 'numeric'} style={styles.timecodes}>
              {timecodeRange}
            </AppText>
          ) : (
            <AppText variant="caption" color="secondaryText">
              {t('takes.noTimecode')}
            </AppText>
          )}
          <Badge label={t(`statuses.${take.status}`)} tone={STATUS_TONES[take.status]} />
        </View>
        {take.comment !== '' && (
          <AppText variant="caption" color="secondaryText">
            {take.comment}
          </AppText>
        )}
        {detail !== '' && (
          <AppText variant="metadata" color="secondaryText">
            {detail}
          </AppText>
        )}
      </View>
    </>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  number: {
    minWidth: NUMBER_SIZE,
    minHeight: NUMBER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
  compactNumber: { minWidth: COMPACT_NUMBER_SIZE, minHeight: COMPACT_NUMBER_SIZE },
  circled: { borderWidth: 2, borderColor: colors.successText },
  uncircled: { backgroundColor: colors.controlBackground },
  texts: { flex: 1, gap: 2 },
  firstLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
    rowGap: 2,
  },
  timecodes: { flexShrink: 1 },
}));
