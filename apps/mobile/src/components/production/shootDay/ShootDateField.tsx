import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { formatFullDate } from '../../../i18n/productionLabels';
import { Icon } from '../../ui/Icon';
import { ListGroup } from '../../ui/ListGroup';
import { ListRow } from '../../ui/ListRow';
import { ShootCalendar, type ShootCalendarProps } from './ShootCalendar';

/** A date that unfolds into a calendar in place. */
export function ShootDateField({ date, onChange }: ShootCalendarProps): ReactElement {
  const { t } = useTranslation('production');
  const [isOpen, setIsOpen] = useState(false);

  const chooseDate = (newDate: string): void => {
    setIsOpen(false);
    onChange(newDate);
  };

  return (
    <ListGroup>
      <ListRow
        icon="calendar-outline"
        title={t('day.date')}
        subtitle={formatFullDate(date)}
        trailing={<Icon name={isOpen ? 'chevron-up' : 'chevron-down'} color="tertiaryText" />}
        onPress={() => setIsOpen(!isOpen)}
      />
      {isOpen && <ShootCalendar date={date} onChange={chooseDate} />}
    </ListGroup>
  );
}
