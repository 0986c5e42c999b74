import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { formatFullDate } from '../../../i18n/productionLabels';
import { Icon } from '../../ui/Icon';
import { ListGroup } from '../../ui/ListGroup';
import { ListRow } from '../../ui/ListRow';
import type { ShootCalendarProps } from './ShootCalendar';
import { ShootCalendarSheet } from './ShootCalendarSheet';

/** The calendar opens in a sheet, because a tab is too narrow for seven touch targets. */
export function ShootDateField({ date, onChange }: ShootCalendarProps): ReactElement {
  const { t } = useTranslation('production');
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <ListGroup>
        <ListRow
          icon="calendar-outline"
          title={t('day.date')}
          subtitle={formatFullDate(date)}
          trailing={<Icon name="chevron-down" color="tertiaryText" />}
          onPress={() => setIsOpen(true)}
        />
      </ListGroup>
      {isOpen && (
        <ShootCalendarSheet
          title={t('day.date')}
          date={date}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
