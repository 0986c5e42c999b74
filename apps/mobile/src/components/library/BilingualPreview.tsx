import { SPACING } from '@fanoos/design-tokens';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStyleHook } from '../../theme/theme';
import { ScriptText } from '../script/ScriptText';

/** A specimen of the two script languages, so it is not translated. */
const SPECIMEN = {
  action: 'She stops at the spice stall.',
  cue: 'سلمى',
  dialogue: 'بكم الزعفران اليوم؟',
};

export function BilingualPreview(): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.page}>
      <ScriptText lang="en" text={SPECIMEN.action} />
      <ScriptText lang="ar" text={SPECIMEN.cue} textAlign="center" />
      <ScriptText lang="ar" text={SPECIMEN.dialogue} textAlign="center" />
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  page: {
    paddingHorizontal: SPACING.lg,
    paddingVertical: 10,
    backgroundColor: colors.pageBackground,
  },
}));
