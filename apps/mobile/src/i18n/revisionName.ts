import type { Revision } from '@fanoos/screenplay';

import { i18n } from './i18n';

/** Returns the writer's label, or else the colour's name in the interface language. */
export function getRevisionName({ label, color }: Revision): string {
  return label || i18n.t(`revisionColors.${color}`);
}
