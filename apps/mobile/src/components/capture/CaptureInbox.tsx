import { toComparisonKey } from '@fanoos/screenplay';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { useConfirm } from '../../hooks/useConfirm';
import { useNow } from '../../hooks/useNow';
import { selectInboxCaptures } from '../../stores/capture/captureSelectors';
import { captureDeleted, type Capture } from '../../stores/capture/capturesSlice';
import { LibraryGrid } from '../library/LibraryGrid';
import { EmptyState } from '../ui/EmptyState';
import { CaptureRow } from './CaptureRow';
import { EditCaptureSheet } from './EditCaptureSheet';

interface CaptureInboxProps {
  query: string;
  /** Scrolls with the rows. */
  header: ReactElement;
}

export function CaptureInbox({ query, header }: CaptureInboxProps): ReactElement {
  const { t } = useTranslation(['capture', 'common']);
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const now = useNow();
  const [editedCapture, setEditedCapture] = useState<Capture | null>(null);
  const queryKey = toComparisonKey(query);
  const captures = useAppSelector(selectInboxCaptures).filter(
    capture => queryKey === '' || toComparisonKey(capture.text).includes(queryKey),
  );

  const requestDelete = async ({ id }: Capture): Promise<void> => {
    const isConfirmed = await confirm({
      title: t('delete.title'),
      message: t('delete.message'),
      confirmLabel: t('common:actions.delete'),
      isDestructive: true,
    });
    if (isConfirmed) dispatch(captureDeleted(id));
  };

  if (captures.length === 0 && queryKey === '') {
    return (
      <>
        {header}
        <EmptyState
          icon="flash-outline"
          title={t('inbox.emptyTitle')}
          message={t('inbox.emptyMessage')}
        />
      </>
    );
  }

  return (
    <>
      <LibraryGrid
        items={captures}
        header={header}
        emptyState={
          <EmptyState
            icon="search-outline"
            title={t('search.emptyTitle')}
            message={t('search.emptyMessage')}
          />
        }
        renderCell={capture => (
          <CaptureRow
            capture={capture}
            now={now}
            onEdit={() => setEditedCapture(capture)}
            onDelete={() => requestDelete(capture)}
          />
        )}
      />
      {editedCapture && (
        <EditCaptureSheet capture={editedCapture} onClose={() => setEditedCapture(null)} />
      )}
    </>
  );
}
