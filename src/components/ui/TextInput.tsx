import { useState, type ReactNode, type Ref } from 'react';
import {
  TextInput as NativeTextInput,
  StyleSheet,
  View,
  type TextInputProps as NativeTextInputProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { CONTROL_HEIGHT, FONTS, MAX_FONT_SCALE, TYPOGRAPHY } from '@/constants/theme';
import { MAX_INPUT_LENGTH } from '@/domain/text';
import { useColors } from '@/hooks/useColors';

import { FieldError, useInputOutline } from './Field';
import { Icon, type IconName } from './Icon';

const MAX_MULTILINE_HEIGHT = 180;

export interface TextInputProps extends Omit<NativeTextInputProps, 'accessibilityLabel'> {
  accessibilityLabel: string;
  ref?: Ref<NativeTextInput>;
  icon?: IconName;
  trailing?: ReactNode;
  isInvalid?: boolean;
  outlineStyle?: StyleProp<ViewStyle>;
}

/** An outlined input without a visible label. For a form, use `TextField`. */
export function TextInput(props: TextInputProps): ReactNode {
  const { accessibilityLabel, icon, trailing, isInvalid, outlineStyle, ...inputProps } = props;
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  const [isChangeRefused, setIsChangeRefused] = useState(false);
  const outline = useInputOutline(isFocused, !!isInvalid);

  function handleChangeText(text: string): void {
    // Rewrapping can join lines into a value that is over the limit, which must stay editable.
    const isOversized = text.length > Math.max(MAX_INPUT_LENGTH, inputProps.value?.length ?? 0);
    setIsChangeRefused(isOversized);
    // A controlled input returns to its `value` when the change is not passed on.
    if (!isOversized) inputProps.onChangeText?.(text);
  }

  return (
    <>
      <View style={[outline, outlineStyle]}>
        {icon && <Icon name={icon} size={20} color="textSecondary" />}
        <NativeTextInput
          aria-label={accessibilityLabel}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={colors.textSecondary}
          {...inputProps}
          style={[styles.input, { color: colors.text }, inputProps.style]}
          onChangeText={handleChangeText}
          onFocus={(event) => {
            setIsFocused(true);
            inputProps.onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            inputProps.onBlur?.(event);
          }}
        />
        {trailing}
      </View>
      {isChangeRefused && (
        <FieldError message="That text is too long to add. Paste a shorter part." />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: CONTROL_HEIGHT - 2,
    maxHeight: MAX_MULTILINE_HEIGHT,
    paddingHorizontal: 0,
    // iOS aligns multiline text to the top, so the padding is what centres a single line.
    paddingTop: 15,
    paddingBottom: 15,
    fontFamily: FONTS.regular,
    fontSize: TYPOGRAPHY.body.fontSize,
  },
});
