import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

export function PageRule({ pageNumber }: { pageNumber: number }): ReactElement {
  const { t, i18n } = useTranslation();
  return (
    <div className="page-rule metadata" dir={i18n.dir()}>
      {t('script.page', { number: pageNumber })}
    </div>
  );
}
