import type { ReactElement } from 'react';

import { Sheet } from '../../ui/Sheet';
import { ShootCalendar, type ShootCalendarProps } from './ShootCalendar';

interface ShootCalendarSheetProps extends ShootCalendarProps {
  title: string;
  /** Also called once a date is chosen. */
  onClose: () => void;
}

export function ShootCalendarSheet({
  title,
  date,
  onChange,
  onClose,
}: ShootCalendarSheetProps): ReactElement {
  const chooseDate = (newDate: string): void => {
    onClose();
    onChange(newDate);
  };

  return (
    <Sheet title={title} onClose={onClose}>
      <ShootCalendar date={date} onChange={chooseDate} />
    </Sheet>
  );
}
