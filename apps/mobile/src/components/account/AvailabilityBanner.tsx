import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useServerAvailability } from '../../hooks/useServerAvailability';
import { Banner } from '../ui/Banner';

/** Explains why the controls that need the server are disabled. */
export function AvailabilityBanner(): ReactElement | null {
  const { t } = useTranslation('account');
  const availability = useServerAvailability();
  if (availability === 'online') return null;
  return <Banner icon="cloud-offline-outline" message={t(`availability.${availability}`)} />;
}
