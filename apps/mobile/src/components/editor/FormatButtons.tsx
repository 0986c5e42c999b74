import { RADII, SIZES, type ColorName } from '@fanoos/design-tokens';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStyleHook } from '../../theme/theme';
import { ScriptText } from '../script/ScriptText';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';
import { useFormatCommands, type FormatCommand } from './useFormatCommands';

const EMPHASIS_LETTERS = { bold: 'B', italic: 'I', underline: 'U' };
const LETTER_SCALE = 1.3;

export function FormatSymbol({
  symbol,
  color,
}: {
  symbol: FormatCommand['symbol'];
  color: ColorName;
}): ReactElement {
  if (symbol !== 'bold' && symbol !== 'italic' && symbol !== 'underline') {
    return <Icon name={symbol} color={color} />;
  }
  return (
    <ScriptText
      lang="en"
      text={EMPHASIS_LETTERS[symbol]}
      emphasisRanges={[{ style: symbol, start: 0, end: 1 }]}
      scale={LETTER_SCALE}
      allowFontScaling={false}
      color={color}
    />
  );
}

export function FormatButtons(): ReactElement {
  const styles = useStyles();
  const commands = useFormatCommands().filter(command => !command.isDisabled);
  return (
    <View style={styles.row}>
      {commands.map(({ label, symbol, isOn, run }) => (
        <Touchable
          key={symbol}
          role={isOn === undefined ? 'button' : 'switch'}
          aria-label={label}
          aria-checked={isOn}
          onPress={run}
          style={[styles.button, isOn && styles.activeButton]}
        >
          <FormatSymbol symbol={symbol} color={isOn ? 'accentText' : 'secondaryText'} />
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  row: { flexDirection: 'row' },
  button: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.input,
  },
  activeButton: { backgroundColor: colors.accentTint },
}));
