import { RADII, SIZES, SPACING, type TextVariant } from '@fanoos/design-tokens';
import { BottomSheetTextInput, useBottomSheetInternal } from '@gorhom/bottom-sheet';
import { useState, type ReactElement, type ReactNode, type RefObject } from 'react';
import { TextInput, View, type StyleProp, type TextInputProps, type ViewStyle } from 'react-native';

import { getInterfaceFont } from '../../theme/interfaceFonts';
import { createStyleHook, useTheme } from '../../theme/theme';
import { AppText } from './AppText';
import { FieldError } from './FieldError';
import { Icon, type IconName } from './Icon';

export interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  /** Filters or masks typed text before it is shown or reported. */
  normalizeText?: (text: string) => string;
  /** Shows the label as the placeholder instead of above the field. */
  isLabelInline?: boolean;
  error?: string | null;
  /** Outlines the field in the error colour when the message is shown elsewhere. */
  isInvalid?: boolean;
  icon?: IconName;
  trailing?: ReactNode;
  variant?: TextVariant;
  style?: StyleProp<ViewStyle>;
  inputRef?: RefObject<TextInput | null>;
}

/**
 * Props reach an overlay's content late, and a stale `value` would undo the keystrokes after it.
 * This shows the latest typed text until `value` catches up or changes to text that was not typed.
 */
function useEchoedText(value: string): [string, (text: string) => void] {
  const [pendingTexts, setPendingTexts] = useState<string[]>([]);
  const [lastValue, setLastValue] = useState(value);
  if (value !== lastValue) {
    const pendingIndex = pendingTexts.indexOf(value);
    setLastValue(value);
    setPendingTexts(pendingIndex === -1 ? [] : pendingTexts.slice(pendingIndex + 1));
  }
  return [pendingTexts.at(-1) ?? value, text => setPendingTexts(texts => [...texts, text])];
}

export function TextField({
  label,
  value,
  onChangeText,
  normalizeText,
  isLabelInline,
  error,
  isInvalid = Boolean(error),
  icon,
  trailing,
  variant = 'body',
  style,
  inputRef,
  ...inputProps
}: TextFieldProps): ReactElement {
  const styles = useStyles();
  const { colors, scheme } = useTheme();
  const [text, setText] = useEchoedText(value);
  const [isFocused, setIsFocused] = useState(false);
  const isInBottomSheet = useBottomSheetInternal(true) !== null;
  const Input = isInBottomSheet ? BottomSheetTextInput : TextInput;
  const placeholder = inputProps.placeholder ?? (isLabelInline ? label : '');
  // iOS misplaces the text of a single-line input that has a line height.
  const { lineHeight, ...font } = getInterfaceFont(variant, text || placeholder);

  const handleChangeText = (typedText: string): void => {
    const normalizedText = normalizeText?.(typedText) ?? typedText;
    setText(normalizedText);
    onChangeText(normalizedText);
  };

  return (
    <View style={[styles.root, style]}>
      {!isLabelInline && (
        <AppText aria-hidden variant="metadata" color="tertiaryText">
          {label}
        </AppText>
      )}
      <View style={[styles.box, isFocused && styles.focusedBox, isInvalid && styles.invalidBox]}>
        {icon && <Icon name={icon} size={18} color="tertiaryText" />}
        <Input
          // iOS leaves a multiline input under the keyboard unless its own scrolling is off.
          scrollEnabled={false}
          {...inputProps}
          ref={(input?: TextInput | null) => {
            if (inputRef) inputRef.current = input ?? null;
          }}
          aria-label={label}
          value={text}
          onChangeText={handleChangeText}
          onFocus={event => {
            setIsFocused(true);
            inputProps.onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            inputProps.onBlur?.(event);
          }}
          placeholder={placeholder}
          placeholderTextColor={colors.tertiaryText}
          selectionColor={colors.accentFill}
          keyboardAppearance={scheme}
          disableFullscreenUI
          style={[styles.input, font, inputProps.multiline && [styles.multiline, { lineHeight }]]}
        />
        {trailing}
      </View>
      {error ? <FieldError message={error} /> : null}
    </View>
  );
}

const useStyles = createStyleHook(({ colors, direction }) => ({
  root: { gap: 6 },
  box: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: SIZES.input,
    paddingStart: SPACING.md,
    borderRadius: RADII.input,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.insetBackground,
  },
  focusedBox: { borderColor: colors.accentFill },
  invalidBox: { borderColor: colors.errorText },
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingStart: 0,
    paddingEnd: SPACING.md,
    color: colors.primaryText,
    // TextInput, unlike Text, does not swap left and right under a right-to-left layout.
    textAlign: direction === 'rtl' ? 'right' : 'left',
  },
  multiline: { minHeight: 2 * SIZES.input, paddingVertical: SPACING.md, textAlignVertical: 'top' },
}));
