import type { ReaderScript } from '@fanoos/api-types';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDocumentTitle } from 'usehooks-ts';

import { useNotes } from '../../hooks/useNotes';
import { Button } from '../ui/Button';
import { layoutSnapshot } from './layoutSnapshot';
import { ScriptDetails } from './ScriptDetails';
import { ScriptHeader } from './ScriptHeader';
import './ScriptPage.css';
import { ScriptSheet } from './ScriptSheet';

export function ScriptPage({ script }: { script: ReaderScript }): ReactElement {
  const { t, i18n } = useTranslation();
  const layout = useMemo(() => layoutSnapshot(script.snapshot), [script.snapshot]);
  const notes = useNotes();
  useDocumentTitle(script.snapshot.script.title, { preserveTitleOnUnmount: false });

  return (
    <>
      <ScriptHeader script={script} layout={layout} />
      <main className="script-page" dir={layout.direction}>
        <p className="script-hint" dir={i18n.dir()}>
          <ScriptDetails script={script} />
          {t('script.hint')} <span className="keyboard-hint">{t('script.keyboardHint')}</span>
        </p>
        {notes.isLoadingError && (
          <p role="alert" className="script-banner" dir={i18n.dir()}>
            {t('notes.loadFailed')}
            <Button variant="text" onClick={() => notes.refetch()}>
              {t('common.retry')}
            </Button>
          </p>
        )}
        <ScriptSheet layout={layout} sentNotes={notes.data ?? []} />
      </main>
    </>
  );
}
