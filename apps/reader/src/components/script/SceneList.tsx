import { getDirection } from '@fanoos/screenplay';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Dialog } from '../ui/Dialog';
import type { ScriptLayout } from './layoutSnapshot';
import { focusLine } from './lineFocus';
import './SceneList.css';

interface SceneListProps {
  layout: ScriptLayout;
  onClose: () => void;
}

export function SceneList({ layout, onClose }: SceneListProps): ReactElement {
  const { t } = useTranslation();
  const headings = layout.lines.filter(line => line.scene);

  function handleClose(elementId: string): void {
    onClose();
    if (elementId) focusLine(elementId, 'start');
  }

  return (
    <Dialog title={t('scenes.title')} placement="side" onClose={handleClose}>
      {headings.length === 0 && <p className="scene-list-empty">{t('scenes.empty')}</p>}
      <ol className="scene-list" dir={layout.direction}>
        {headings.map(({ element, displayText, scene }) => (
          <li key={element.id}>
            <button type="submit" value={element.id}>
              <bdi className="scene-number">{scene?.number}</bdi>
              <span className="script-text" lang={element.lang} dir={getDirection(element.lang)}>
                {displayText}
              </span>
            </button>
          </li>
        ))}
      </ol>
    </Dialog>
  );
}
