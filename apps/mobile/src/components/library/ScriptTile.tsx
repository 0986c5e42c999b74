import { PAPER_COLORS, RADII, REVISION_SWATCHES } from '@fanoos/design-tokens';
import type { RevisionColor } from '@fanoos/screenplay';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStyleHook } from '../../theme/theme';
import { AppText } from '../ui/AppText';

const FIRST_LETTER = /[\p{L}\p{N}]\p{M}*/u;

interface ScriptTileProps {
  title: string;
  revisionColor: RevisionColor;
}

/** A bound script, on paper of its revision colour, with the title's first letter on the cover. */
export function ScriptTile({ title, revisionColor }: ScriptTileProps): ReactElement {
  const styles = useStyles();
  return (
    <View
      aria-hidden
      style={[styles.cover, { backgroundColor: REVISION_SWATCHES[revisionColor].paper }]}
    >
      <View style={[styles.fastener, styles.upperFastener]} />
      <View style={[styles.fastener, styles.lowerFastener]} />
      <AppText variant="rowTitle" align="center" allowFontScaling={false} style={styles.letter}>
        {FIRST_LETTER.exec(title)?.[0].toUpperCase()}
      </AppText>
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  cover: {
    width: 46,
    height: 58,
    justifyContent: 'center',
    paddingStart: 6,
    borderRadius: 5,
    borderWidth: 1,
    borderColor: PAPER_COLORS.edge,
  },
  fastener: {
    position: 'absolute',
    start: 5,
    width: 5,
    height: 5,
    borderRadius: RADII.pill,
    backgroundColor: colors.accentEdge,
  },
  upperFastener: { top: 10 },
  lowerFastener: { bottom: 10 },
  letter: { color: PAPER_COLORS.ink },
}));
