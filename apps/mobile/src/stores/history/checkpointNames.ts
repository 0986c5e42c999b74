import { exceedsLength, MAX_TITLE_LENGTH } from '@fanoos/screenplay';

import { i18n } from '../../i18n/i18n';
import type { Checkpoint } from '../../services/checkpoints/checkpointRecords';

export function getDefaultCheckpointName(checkpointId: number): string {
  return i18n.t('history:checkpoints.defaultName', { number: checkpointId });
}

export function getCheckpointName({ id, summary }: Checkpoint): string {
  return summary?.name ?? getDefaultCheckpointName(id);
}

/** Returns the message for an invalid trimmed name, or null. */
export function validateCheckpointName(name: string): string | null {
  if (name === '') return i18n.t('history:checkpoints.nameRequired');
  if (!exceedsLength(name, MAX_TITLE_LENGTH)) return null;
  return i18n.t('textTooLong', { maximum: MAX_TITLE_LENGTH });
}
