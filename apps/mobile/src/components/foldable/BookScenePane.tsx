import type { ReactElement } from 'react';

import { ScenePanel } from '../scenes/ScenePanel';
import { Screen } from '../ui/Screen';

/** The half beside the editor in book posture. It follows the caret. */
export function BookScenePane(): ReactElement {
  return (
    <Screen layout="fixed">
      <ScenePanel />
    </Screen>
  );
}
