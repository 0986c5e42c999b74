import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppSelector } from '../../hooks/useAppStore';
import { selectIsPro } from '../../stores/pro/proSlice';
import { Badge } from '../ui/Badge';
import { ListRow, type ListRowProps } from '../ui/ListRow';

/** A row for a Pro feature, with a badge until Pro is unlocked. Gate it with `useRequirePro`. */
export function ProRow(rowProps: Omit<ListRowProps, 'trailing'>): ReactElement {
  const { t } = useTranslation('pro');
  const isPro = useAppSelector(selectIsPro);
  return (
    <ListRow
      {...rowProps}
      trailing={isPro ? undefined : <Badge tone="accent" label={t('badge')} />}
    />
  );
}
