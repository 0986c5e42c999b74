import { getDirection, type Language } from '@fanoos/screenplay';

import { i18n } from '../../i18n/i18n';
import { getScriptLink } from '../links';
import type { ScriptSummary } from '../scripts/scriptSummary';
import type { WidgetContent } from './widget';

/** Names the draft's saved position for the widget and for the Library's Continue card. */
export function getContinueCaption({ scene }: ScriptSummary, language: Language): string {
  const t = i18n.getFixedT(language, ['common', 'library']);
  const sceneLabel = scene ? ` · ${t('sceneNumber', { number: scene.number })}` : '';
  return t('library:continue.title') + sceneLabel;
}

export function buildWidgetContent(
  lastDraft: ScriptSummary | undefined,
  language: Language,
): WidgetContent {
  const t = i18n.getFixedT(language, ['device', 'library']);
  const frame = { direction: getDirection(language), captureLabel: t('device:widget.capture') };
  if (!lastDraft) {
    return {
      ...frame,
      caption: t('device:widget.appName'),
      title: t('library:empty.title'),
      detail: t('device:widget.emptyHint'),
      scriptLink: null,
    };
  }
  return {
    ...frame,
    caption: getContinueCaption(lastDraft, language),
    title: lastDraft.title,
    detail: (lastDraft.scene ?? lastDraft.excerpt)?.text ?? '',
    scriptLink: getScriptLink(lastDraft.id),
  };
}
