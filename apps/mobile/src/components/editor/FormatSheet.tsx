import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MenuSheet } from '../ui/MenuSheet';
import { ToggleIndicator } from '../ui/ToggleRow';
import { FormatSymbol } from './FormatButtons';
import { useFormatCommands } from './useFormatCommands';

export function FormatSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation('editor');
  const commands = useFormatCommands();
  const toggles = commands.filter(({ isOn }) => isOn !== undefined);
  const actions = commands.filter(({ isOn }) => isOn === undefined);
  return (
    <MenuSheet
      title={t('tools.format')}
      onClose={onClose}
      items={[...toggles, ...actions].map(({ label, symbol, isOn, isDisabled, run }) => ({
        title: label,
        role: isOn === undefined ? 'button' : 'switch',
        isChecked: isOn,
        isDisabled,
        trailing:
          isOn === undefined ? (
            <FormatSymbol symbol={symbol} color="accentText" />
          ) : (
            <ToggleIndicator isOn={isOn} />
          ),
        onPress: run,
      }))}
    />
  );
}
