import { SPACING } from '@fanoos/design-tokens';
import { getNextShotCode, type CoverageSpan, type SceneEntry } from '@fanoos/screenplay';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useAppDispatch, useAppSelector } from '../../../hooks/useAppStore';
import { selectProductionData } from '../../../stores/openScript/openScriptSelectors';
import { selectSceneShots, selectSelectedSpan } from '../../../stores/production/deskSelectors';
import { deskViewChanged, scriptSelectionReplaced } from '../../../stores/production/deskViewSlice';
import { removeLine, selectLiningTool } from '../../../stores/production/liningThunks';
import { AppText } from '../../ui/AppText';
import { Chip, ChipGroup } from '../../ui/Chip';
import { IconButton } from '../../ui/IconButton';
import { ShotBadge } from '../shots/ShotBadge';

const LINE_TOOLS = ['moveStart', 'moveEnd', 'offCamera'] as const;

/** Chooses whether the next line creates a shot or belongs to an existing one. */
function ShotChoice({ scene }: { scene: SceneEntry }): ReactElement {
  const { t } = useTranslation('production');
  const dispatch = useAppDispatch();
  const shots = useAppSelector(selectSceneShots);
  const nextCode = useAppSelector(state => getNextShotCode(selectProductionData(state), scene));
  const linkedShotId = useAppSelector(state => state.deskView.linkedShotId);
  return (
    <ScrollView horizontal role="radiogroup" contentContainerStyle={styles.shots}>
      <Chip
        role="radio"
        icon="add"
        label={t('lining.newShot', { code: nextCode })}
        isSelected={linkedShotId === null}
        onPress={() => dispatch(deskViewChanged({ linkedShotId: null }))}
      />
      {shots.map(({ id, code }) => (
        <Chip
          key={id}
          role="radio"
          icon="link-outline"
          label={code}
          accessibilityLabel={t('lining.linkShot', { code })}
          isSelected={linkedShotId === id}
          onPress={() => dispatch(deskViewChanged({ linkedShotId: id }))}
        />
      ))}
    </ScrollView>
  );
}

function LineTools({ span }: { span: CoverageSpan }): ReactElement {
  const { t } = useTranslation('production');
  const dispatch = useAppDispatch();
  const activeTool = useAppSelector(selectLiningTool);
  return (
    <ChipGroup style={styles.row}>
      <ShotBadge shot={span.shot} />
      {LINE_TOOLS.map(tool => (
        <Chip
          key={tool}
          role="checkbox"
          label={t(`lining.tools.${tool}`)}
          isSelected={tool === activeTool}
          onPress={() =>
            dispatch(deskViewChanged({ liningTool: tool === activeTool ? 'draw' : tool }))
          }
        />
      ))}
      <View style={styles.commands}>
        <IconButton
          icon="trash-outline"
          color="errorText"
          label={t('lining.delete')}
          onPress={() => dispatch(removeLine(span.line))}
        />
        <IconButton
          icon="checkmark"
          label={t('lining.finish')}
          onPress={() => dispatch(scriptSelectionReplaced({}))}
        />
      </View>
    </ChipGroup>
  );
}

export function LiningBar({ scene }: { scene: SceneEntry }): ReactElement {
  const { t } = useTranslation(['production', 'common']);
  const dispatch = useAppDispatch();
  const span = useAppSelector(selectSelectedSpan);
  const tool = useAppSelector(selectLiningTool);
  const hasFirstTap = useAppSelector(state => state.deskView.anchorIndex !== null);
  return (
    <>
      <AppText variant="caption" color="secondaryText" aria-live="polite">
        {t(`lining.hints.${hasFirstTap ? 'moveEnd' : tool}`)}
      </AppText>
      {span ? (
        <LineTools span={span} />
      ) : (
        <View style={styles.row}>
          <ShotChoice scene={scene} />
          {hasFirstTap && (
            <IconButton
              icon="close"
              label={t('common:actions.cancel')}
              onPress={() => dispatch(deskViewChanged({ anchorIndex: null }))}
            />
          )}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  shots: { gap: SPACING.sm },
  commands: { flexGrow: 1, flexDirection: 'row', justifyContent: 'flex-end' },
});
