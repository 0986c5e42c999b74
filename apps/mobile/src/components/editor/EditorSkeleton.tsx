import { SPACING } from '@fanoos/design-tokens';
import type { ElementType } from '@fanoos/screenplay';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useInterfaceLanguage } from '../../hooks/useInterfaceLanguage';
import { usePaneWidth } from '../../hooks/usePosture';
import { createStyleHook, UNMIRRORED, useTheme } from '../../theme/theme';
import {
  computeElementBox,
  computeScriptGeometry,
  getPageWidth,
  getSpaceBefore,
} from '../script/scriptGeometry';

/** The elements of a short scene, each with the width of its lines. */
const PLACEHOLDER_ELEMENTS: [ElementType, `${number}%`[]][] = [
  ['heading', ['65%']],
  ['action', ['100%', '95%', '55%']],
  ['character', ['30%']],
  ['dialogue', ['100%', '60%']],
  ['character', ['35%']],
  ['dialogue', ['85%']],
  ['action', ['100%', '70%']],
];

/** A page of placeholder lines at the indents that the script will have. */
export function EditorSkeleton(): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const { direction } = useTheme();
  const lang = useInterfaceLanguage();
  const geometry = computeScriptGeometry(usePaneWidth(), 1, direction);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('status.loading')}
      style={[styles.page, UNMIRRORED, { width: getPageWidth(geometry) }]}
    >
      {PLACEHOLDER_ELEMENTS.map(([type, lineWidths], index) => (
        <View
          key={index}
          style={{
            ...computeElementBox({ type, lang }, geometry),
            alignItems: direction === 'rtl' ? 'flex-end' : 'flex-start',
            marginTop: getSpaceBefore(type, geometry.scale),
          }}
        >
          {lineWidths.map(width => (
            <View key={width} style={[styles.line, { width }]} />
          ))}
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  page: { flex: 1, alignSelf: 'center', backgroundColor: colors.pageBackground },
  line: {
    height: SPACING.md,
    marginVertical: SPACING.xs,
    borderRadius: SPACING.xs,
    backgroundColor: colors.controlBackground,
  },
}));
