import { SPACING } from '@fanoos/design-tokens';
import { LANGUAGE_ENDONYMS } from '@fanoos/screenplay';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { UNMIRRORED } from '../../theme/theme';
import { BackspaceKey } from './BackspaceKey';
import { Key } from './Key';
import { getKeyCaption, getKeyLayout, getKeyRows, type KeyLayer } from './keyLayouts';
import { useKeyState } from './useKeyState';

const FUNCTION_KEY_SPAN = 1.4;
const SPACE_BAR_SPAN = 3.8;
const DIGITS_CAPTION = '123';

/** The keys of the caret element's language. */
export function OnScreenKeys(): ReactElement {
  const { t } = useTranslation('foldable');
  const { language, layer, isShifted, typeKey, toggleShift, toggleLayer } = useKeyState();
  const { punctuation, lettersCaption, accents } = getKeyLayout(language);
  const [topRow, middleRow, bottomRow] = getKeyRows(language, layer, isShifted);

  // Keyed by position, so that a key under a second thumb survives the end of Shift.
  const renderCharacterKey = (character: string, index: number): ReactElement => (
    <Key
      key={index}
      label={character}
      caption={getKeyCaption(character)}
      onPress={() => typeKey(character)}
    />
  );

  const renderLayerKey = (keyLayer: KeyLayer, caption: string): ReactElement => (
    <Key
      kind="function"
      span={FUNCTION_KEY_SPAN}
      label={t(`keys.${layer === keyLayer ? 'letters' : keyLayer}`)}
      caption={layer === keyLayer ? lettersCaption : caption}
      onPress={() => toggleLayer(keyLayer)}
    />
  );

  return (
    <View role="toolbar" style={[styles.keys, UNMIRRORED]}>
      <View style={styles.row}>{topRow?.map(renderCharacterKey)}</View>
      <View style={styles.row}>{middleRow?.map(renderCharacterKey)}</View>
      <View style={styles.row}>
        <Key
          kind={isShifted ? 'active' : 'function'}
          icon="arrow-up"
          span={FUNCTION_KEY_SPAN}
          label={t('keys.shift')}
          onPress={toggleShift}
        />
        {bottomRow?.map(renderCharacterKey)}
        <BackspaceKey span={FUNCTION_KEY_SPAN} />
      </View>
      <View style={styles.row}>
        {renderLayerKey('symbols', DIGITS_CAPTION)}
        {renderLayerKey('accents', getKeyCaption(accents[0].charAt(0)))}
        {renderCharacterKey(punctuation[0], 0)}
        <Key
          span={SPACE_BAR_SPAN}
          label={t('keys.space')}
          caption={LANGUAGE_ENDONYMS[language]}
          onPress={() => typeKey(' ')}
        />
        {renderCharacterKey(punctuation[1], 1)}
        <Key
          kind="active"
          icon="return-down-back"
          span={FUNCTION_KEY_SPAN}
          label={t('keys.enter')}
          onPress={() => typeKey('\n')}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  keys: { flex: 1, padding: SPACING.xs },
  row: { flex: 1, flexDirection: 'row' },
});
