import type { ExportLoss } from '@fanoos/screenplay';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { OutgoingFile } from '../services/sharing';
import { showToast } from '../services/toast';
import { waitForPaint } from '../services/waitForPaint';
import type { PrepareExport } from '../stores/export/exportThunks';
import { useAppDispatch } from './useAppStore';
import { useServices } from './useServices';

type Destination = 'shareSheet' | 'directory';

type ExportState =
  | { status: 'idle' }
  | { status: 'preparing' }
  | { status: 'confirming'; losses: ExportLoss[]; confirmExport: () => void }
  | { status: 'failed'; failedStep: 'prepare' | Destination; retryExport: () => void };

export interface FileExport {
  state: ExportState;
  startExport: (prepareExport: PrepareExport, destination?: Destination) => void;
  cancelExport: () => void;
}

/** Prepares a file and hands it to the system. Render `<ExportStatus>` with the result. */
export function useFileExport(): FileExport {
  const { t } = useTranslation('export');
  const dispatch = useAppDispatch();
  const { sharing } = useServices();
  const [state, setState] = useState<ExportState>({ status: 'idle' });
  // Printing cannot be interrupted, so cancelling discards the result instead.
  const activeExport = useRef<AbortController | null>(null);

  useEffect(() => () => activeExport.current?.abort(), []);

  async function deliverFile(file: OutgoingFile, destination: Destination): Promise<void> {
    if (destination === 'shareSheet') return sharing.shareFile(file);
    if (await sharing.saveToDirectory(file)) showToast({ tone: 'success', message: t('saved') });
    else showToast({ tone: 'info', message: t('cancelled') });
  }

  async function startExport(
    prepareExport: PrepareExport,
    destination: Destination = 'shareSheet',
  ): Promise<void> {
    activeExport.current?.abort();
    activeExport.current = new AbortController();
    const { signal } = activeExport.current;
    const retryExport = (): void => void startExport(prepareExport, destination);
    setState({ status: 'preparing' });
    try {
      await waitForPaint();
      const { file, losses } = await dispatch(prepareExport);
      if (signal.aborted) return;
      const confirmExport = (): void => {
        setState({ status: 'idle' });
        deliverFile(file, destination).catch(() =>
          setState({ status: 'failed', failedStep: destination, retryExport }),
        );
      };
      if (losses.length === 0) confirmExport();
      else setState({ status: 'confirming', losses, confirmExport });
    } catch {
      if (!signal.aborted) setState({ status: 'failed', failedStep: 'prepare', retryExport });
    }
  }

  function cancelExport(): void {
    activeExport.current?.abort();
    setState({ status: 'idle' });
    if (state.status === 'preparing') showToast({ tone: 'info', message: t('cancelled') });
  }

  return { state, startExport, cancelExport };
}
