import type { ScriptDocument } from '../../document/scriptDocument';
import { createIdSequence } from '../../test-utils';

export const createId = createIdSequence(1);

/** Returns each element as `type: text`, the form in which these tests state a script. */
export function describeElements({ elements }: Pick<ScriptDocument, 'elements'>) {
  return elements.map(({ type, text }) => `${type}: ${text}`);
}
