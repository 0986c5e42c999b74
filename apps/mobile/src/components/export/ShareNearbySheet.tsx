import type { LanternOptions } from '@fanoos/screenplay';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { ListGroup } from '../ui/ListGroup';
import { Sheet } from '../ui/Sheet';
import { ToggleRow } from '../ui/ToggleRow';

interface ShareNearbySheetProps {
  onShare: (options: LanternOptions) => void;
  onClose: () => void;
}

export function ShareNearbySheet({ onShare, onClose }: ShareNearbySheetProps): ReactElement {
  const { t } = useTranslation('export');
  const [includesNotes, setIncludesNotes] = useState(false);
  const [includesProductionData, setIncludesProductionData] = useState(false);

  const shareCopy = (): void => {
    onClose();
    onShare({ includesNotes, includesProductionData });
  };

  return (
    <Sheet title={t('nearby.title')} onClose={onClose}>
      <AppText color="secondaryText">{t('nearby.message')}</AppText>
      <ListGroup>
        <ToggleRow
          title={t('nearby.notes')}
          subtitle={t('nearby.notesDescription')}
          isOn={includesNotes}
          onChange={setIncludesNotes}
        />
        <ToggleRow
          title={t('nearby.production')}
          subtitle={t('nearby.productionDescription')}
          isOn={includesProductionData}
          onChange={setIncludesProductionData}
        />
      </ListGroup>
      <Button icon="share-outline" label={t('nearby.share')} onPress={shareCopy} />
    </Sheet>
  );
}
