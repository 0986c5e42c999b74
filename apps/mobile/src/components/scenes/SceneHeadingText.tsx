import { getDisplayText, toTextAlign, type ScriptElement } from '@fanoos/screenplay';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useTheme } from '../../theme/theme';
import { ScriptText } from '../script/ScriptText';
import { AppText } from '../ui/AppText';

interface SceneHeadingTextProps {
  heading: ScriptElement;
  scale?: number;
}

/** A heading outside the page, aligned with the interface around it. */
export function SceneHeadingText({ heading, scale }: SceneHeadingTextProps): ReactElement {
  const { t } = useTranslation('scenes');
  const { direction } = useTheme();
  const text = getDisplayText(heading);
  if (text.trim() === '') return <AppText color="tertiaryText">{t('emptyHeading')}</AppText>;
  return (
    <ScriptText
      isBold
      text={text}
      lang={heading.lang}
      scale={scale}
      numberOfLines={3}
      color={heading.isOmitted ? 'secondaryText' : 'primaryText'}
      textAlign={toTextAlign('start', direction)}
    />
  );
}
