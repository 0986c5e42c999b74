import type { ReaderScript } from '@fanoos/api-types';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IoListOutline } from 'react-icons/io5';

import { Button } from '../ui/Button';
import { LanguagePicker } from '../ui/LanguagePicker';
import { LanternMark } from '../ui/LanternMark';
import type { ScriptLayout } from './layoutSnapshot';
import { SceneList } from './SceneList';
import { ScriptDetails } from './ScriptDetails';
import './ScriptHeader.css';

interface ScriptHeaderProps {
  script: ReaderScript;
  layout: ScriptLayout;
}

export function ScriptHeader({ script, layout }: ScriptHeaderProps): ReactElement {
  const { t } = useTranslation();
  const [isSceneListOpen, setIsSceneListOpen] = useState(false);
  return (
    <header className="script-header">
      <LanternMark size={40} />
      <h1>
        <bdi>{script.snapshot.script.title}</bdi>
      </h1>
      <ScriptDetails script={script} />
      <nav>
        <Button
          variant="pill"
          aria-label={t('scenes.title')}
          onClick={() => setIsSceneListOpen(true)}
        >
          <IoListOutline aria-hidden className="mirrored-icon" />
          <span>{t('scenes.title')}</span>
        </Button>
        <LanguagePicker />
      </nav>
      {isSceneListOpen && <SceneList layout={layout} onClose={() => setIsSceneListOpen(false)} />}
    </header>
  );
}
