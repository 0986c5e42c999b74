import { exceedsLength, MAX_PASSAGE_LENGTH } from '@fanoos/screenplay';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppStore } from '../../hooks/useAppStore';
import { useServerAvailability } from '../../hooks/useServerAvailability';
import { getPassage } from '../../stores/polish/polishThunks';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Sheet } from '../ui/Sheet';
import { PolishPreview } from './PolishPreview';

export function PolishSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation(['polish', 'account', 'common']);
  const store = useAppStore();
  const availability = useServerAvailability();
  const [passage] = useState(() => getPassage(store.getState()));

  const getRefusalMessage = (): string | null => {
    if (availability === 'unconfigured') return t('account:availability.unconfigured');
    if (passage.text === '') return t('emptyPassage');
    if (exceedsLength(passage.text, MAX_PASSAGE_LENGTH))
      return t('longPassage', { limit: MAX_PASSAGE_LENGTH });
    return null;
  };
  const refusalMessage = getRefusalMessage();

  return (
    <Sheet title={t('title')} onClose={onClose}>
      {refusalMessage === null ? (
        <PolishPreview passage={passage} onClose={onClose} />
      ) : (
        <>
          <Banner icon="information-circle-outline" message={refusalMessage} />
          <Button variant="secondary" label={t('common:actions.acknowledge')} onPress={onClose} />
        </>
      )}
    </Sheet>
  );
}
