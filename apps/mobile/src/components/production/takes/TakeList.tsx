import { RADII, SIZES, SPACING } from '@fanoos/design-tokens';
import { togglePreferredTake, type Shot, type Take } from '@fanoos/screenplay';
import { memo, useRef, useState, type ReactElement, type RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View, type LayoutChangeEvent } from 'react-native';

import { useAppDispatch, useAppSelector } from '../../../hooks/useAppStore';
import {
  formatDayAndMonth,
  formatTimecodeRange,
  joinDetails,
} from '../../../i18n/productionLabels';
import { selectShootDate, selectShotTakes } from '../../../stores/production/deskSelectors';
import { saveEntry } from '../../../stores/production/deskThunks';
import { deskViewChanged } from '../../../stores/production/deskViewSlice';
import { selectHasTakeDraft } from '../../../stores/production/takeFormSelectors';
import { createStyleHook } from '../../../theme/theme';
import { AppText } from '../../ui/AppText';
import { Icon } from '../../ui/Icon';
import { ListGroup } from '../../ui/ListGroup';
import { Touchable } from '../../ui/Touchable';
import { TakeSummary } from './TakeSummary';

/** A narrower row uses smaller type, so that both timecodes stay on one line. */
const MIN_FULL_ROW_WIDTH = 340;

interface TakeRowProps {
  take: Take;
  isPreferred: boolean;
  isCompact: boolean;
  /** Set only on the row whose take is in the form. */
  editedRowRef: RefObject<View | null> | undefined;
}

const TakeRow = memo(function TakeRow({
  take,
  isPreferred,
  isCompact,
  editedRowRef,
}: TakeRowProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation('production');
  const dispatch = useAppDispatch();
  const isFromOtherDay = useAppSelector(selectShootDate) !== take.shootDate;
  const hasDraft = useAppSelector(state => selectHasTakeDraft(state, take.id));
  const { number } = take;
  const detail = joinDetails([
    isFromOtherDay && formatDayAndMonth(take.shootDate),
    hasDraft && t('takes.unsaved'),
  ]);
  const hints = [t(`statuses.${take.status}`), formatTimecodeRange(take), take.comment, detail];
  return (
    <View style={[styles.row, isPreferred && styles.preferredRow]}>
      {editedRowRef && <View ref={editedRowRef} style={styles.editMark} />}
      <Touchable
        aria-label={t('takes.edit', { number })}
        accessibilityHint={joinDetails(hints)}
        onPress={() => dispatch(deskViewChanged({ editedTakeId: take.id }))}
        style={[styles.summary, isCompact && styles.compactSummary]}
      >
        <TakeSummary take={take} detail={detail} isCompact={isCompact} />
      </Touchable>
      <Touchable
        role="checkbox"
        aria-label={t('takes.prefer', { number })}
        aria-checked={isPreferred}
        onPress={() => dispatch(saveEntry(data => togglePreferredTake(data, take)))}
        style={styles.star}
      >
        <Icon
          name={isPreferred ? 'star' : 'star-outline'}
          size={24}
          color={isPreferred ? 'accentFill' : 'secondaryText'}
        />
      </Touchable>
    </View>
  );
});

/** Fills the height that the form leaves, and keeps the edited or the latest take in view. */
export function TakeList({ shot }: { shot: Shot }): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation('production');
  const takes = useAppSelector(state => selectShotTakes(state, shot.id));
  const editedTakeId = useAppSelector(state => state.deskView.editedTakeId);
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const editedRowRef = useRef<View>(null);
  const revealedCount = useRef(0);
  const [isCompact, setIsCompact] = useState(false);

  const revealCurrentTake = (): void => {
    if (editedRowRef.current && contentRef.current) {
      editedRowRef.current.measureLayout(contentRef.current, (_left, top) =>
        scrollRef.current?.scrollTo({ y: top, animated: false }),
      );
    } else {
      scrollRef.current?.scrollToEnd({ animated: false });
    }
  };

  const fitToLayout = ({ nativeEvent }: LayoutChangeEvent): void => {
    setIsCompact(nativeEvent.layout.width < MIN_FULL_ROW_WIDTH);
    revealCurrentTake();
  };

  const revealNewTake = (): void => {
    if (takes.length > revealedCount.current) revealCurrentTake();
    revealedCount.current = takes.length;
  };

  return (
    <ScrollView
      ref={scrollRef}
      keyboardShouldPersistTaps="handled"
      onLayout={fitToLayout}
      onContentSizeChange={revealNewTake}
      style={styles.list}
    >
      {takes.length === 0 ? (
        <View style={styles.empty}>
          <Icon name="film-outline" size={28} color="accentText" />
          <AppText variant="rowTitle">{t('takes.none')}</AppText>
          <AppText variant="caption" color="secondaryText" align="center">
            {t('takes.emptyMessage')}
          </AppText>
        </View>
      ) : (
        <View ref={contentRef} collapsable={false}>
          <ListGroup>
            {takes.map(take => (
              <TakeRow
                key={take.id}
                take={take}
                isPreferred={take.id === shot.preferredTakeId}
                isCompact={isCompact}
                editedRowRef={take.id === editedTakeId ? editedRowRef : undefined}
              />
            ))}
          </ListGroup>
        </View>
      )}
    </ScrollView>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  list: { flex: 1, borderRadius: RADII.row },
  empty: { alignItems: 'center', gap: SPACING.xs, padding: SPACING.xxl },
  row: { flexDirection: 'row' },
  preferredRow: { backgroundColor: colors.accentTint },
  editMark: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    start: 0,
    width: SPACING.xs,
    backgroundColor: colors.accentFill,
  },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.sm,
    paddingStart: SPACING.md,
  },
  compactSummary: { gap: SPACING.sm, paddingStart: SPACING.sm },
  star: { width: SIZES.touchTarget, alignItems: 'center', justifyContent: 'center' },
}));
