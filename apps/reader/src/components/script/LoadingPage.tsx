import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LanternMark } from '../ui/LanternMark';
import './ScriptHeader.css';
import './ScriptPage.css';

const SKELETON_BAR_COUNT = 12;

export function LoadingPage(): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <header className="script-header">
        <LanternMark size={40} />
      </header>
      <main className="script-page">
        <p role="status" className="script-hint">
          {t('script.loading')}
        </p>
        <div className="script-sheet">
          {Array.from({ length: SKELETON_BAR_COUNT }, (_, index) => (
            <div key={index} className="skeleton-bar" />
          ))}
        </div>
      </main>
    </>
  );
}
