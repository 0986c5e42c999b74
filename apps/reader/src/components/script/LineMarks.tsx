import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

interface LineMarksProps {
  noteCount: number;
  isRevised: boolean;
}

export function LineMarks({ noteCount, isRevised }: LineMarksProps): ReactElement {
  const { t } = useTranslation();
  return (
    <span className="line-marks">
      {noteCount > 0 && (
        <span role="img" aria-label={t('notes.pin', { number: noteCount })} className="note-pin">
          {noteCount}
        </span>
      )}
      {isRevised && (
        <span role="img" aria-label={t('script.revised')} className="revision-star">
          *
        </span>
      )}
    </span>
  );
}
