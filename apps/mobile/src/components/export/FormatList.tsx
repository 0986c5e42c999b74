import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppSelector } from '../../hooks/useAppStore';
import type { FileExport } from '../../hooks/useFileExport';
import { useRequirePro } from '../../hooks/useRequirePro';
import { prepareFdx, prepareFountain, prepareScriptPdf } from '../../stores/export/exportThunks';
import { selectIsPro } from '../../stores/pro/proSlice';
import { ProRow } from '../pro/ProRow';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';

export function FormatList({ onExport }: { onExport: FileExport['startExport'] }): ReactElement {
  const { t } = useTranslation('export');
  const isPro = useAppSelector(selectIsPro);
  const requirePro = useRequirePro();
  const exportPdf = (): void => onExport(prepareScriptPdf());
  return (
    <ListGroup>
      <ListRow
        icon="document-text-outline"
        title={t('pdf.title')}
        subtitle={isPro ? t('pdf.clean') : t('pdf.watermarked')}
        onPress={exportPdf}
      />
      {!isPro && (
        <ProRow
          icon="document-outline"
          title={t('pdf.cleanTitle')}
          subtitle={t('pdf.clean')}
          onPress={() => requirePro(exportPdf)}
        />
      )}
      <ListRow
        icon="film-outline"
        title={t('fdx.title')}
        subtitle={t('fdx.description')}
        onPress={() => onExport(prepareFdx())}
      />
      <ProRow
        icon="code-slash-outline"
        title={t('fountain.title')}
        subtitle={t('fountain.description')}
        onPress={() => requirePro(() => onExport(prepareFountain()))}
      />
    </ListGroup>
  );
}
