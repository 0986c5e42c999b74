import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppDispatch } from '../../hooks/useAppStore';
import { applyProposal, type Passage, type PolishMode } from '../../stores/polish/polishThunks';
import { AppText } from '../ui/AppText';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';
import { SegmentedControl } from '../ui/SegmentedControl';
import { PassageComparison } from './PassageComparison';
import { useProposal } from './useProposal';

const MODES: PolishMode[] = ['tighter', 'looser', 'clearer'];

interface PolishPreviewProps {
  passage: Passage;
  onClose: () => void;
}

export function PolishPreview({ passage, onClose }: PolishPreviewProps): ReactElement {
  const { t } = useTranslation(['polish', 'common']);
  const dispatch = useAppDispatch();
  const [mode, setMode] = useState<PolishMode>('tighter');
  const { proposal, retryRequest } = useProposal(passage, mode);
  const proposedText = proposal.status === 'ready' ? proposal.text : null;
  const isUnchanged = proposedText === passage.text;

  const applyAndClose = (): void => {
    if (proposedText !== null) dispatch(applyProposal(passage, proposedText));
    onClose();
  };

  return (
    <>
      <SegmentedControl
        options={MODES.map(value => ({ value, label: t(`modes.${value}`) }))}
        value={mode}
        onChange={setMode}
      />
      {proposal.status === 'failed' ? (
        <Banner
          icon="cloud-offline-outline"
          message={t('needsConnection')}
          action={{ label: t('common:actions.retry'), onPress: retryRequest }}
        />
      ) : (
        <PassageComparison passage={passage} proposedText={proposedText} />
      )}
      <AppText variant="caption" color="secondaryText">
        {isUnchanged ? t('unchanged') : t('privacy')}
      </AppText>
      <ButtonRow>
        <Button variant="secondary" label={t('discard')} onPress={onClose} />
        <Button
          label={t('apply')}
          isDisabled={proposedText === null || isUnchanged}
          onPress={applyAndClose}
        />
      </ButtonRow>
    </>
  );
}
