import type { ReaderScript } from '@fanoos/api-types';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { formatDate, formatRelativeTime } from '../../i18n/dates';

export function ScriptDetails({ script }: { script: ReaderScript }): ReactElement {
  const { t, i18n } = useTranslation();
  return (
    <span className="script-details">
      {t('script.details', {
        writer: script.writerEmail,
        date: formatDate(script.sentAt, i18n.language),
        expiry: formatRelativeTime(script.expiresAt, i18n.language),
      })}
    </span>
  );
}
