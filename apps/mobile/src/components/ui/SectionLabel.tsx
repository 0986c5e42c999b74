import type { ReactElement } from 'react';

import { AppText } from './AppText';

export function SectionLabel({ children }: { children: string }): ReactElement {
  return (
    <AppText role="heading" variant="metadata" color="tertiaryText">
      {children}
    </AppText>
  );
}
