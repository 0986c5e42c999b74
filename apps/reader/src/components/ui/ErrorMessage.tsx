import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IoAlertCircleOutline } from 'react-icons/io5';

import { getErrorMessageKey } from '../../i18n/errorMessages';
import './ErrorMessage.css';

export function ErrorMessage({ error }: { error: Error | null }): ReactElement | null {
  const { t } = useTranslation();
  if (!error) return null;
  return (
    <p role="alert" className="error-message">
      <IoAlertCircleOutline aria-hidden size={18} />
      {t(getErrorMessageKey(error))}
    </p>
  );
}
