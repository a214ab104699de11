import { useLayoutEffect, useState, type Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { useTheme } from '../../styles/theme';
import { useFieldStyles } from './FieldFrame';

export interface FieldInputProps extends TextInputProps {
  ref?: Ref<TextInput>;
  value: string;
  onChangeText(text: string): void;
}

/** The themed, controlled input inside a field's box. */
export function FieldInput({ value, onChangeText, style, ...inputProps }: FieldInputProps) {
  const { colors, isDark } = useTheme();
  const fieldStyles = useFieldStyles();
  // Inside an `Overlay`, `value` arrives one commit after the keystroke. `typedText` covers that
  // commit, in which React Native would restore the old text and lose the caret's position.
  const [typedText, setTypedText] = useState<string>();
  useLayoutEffect(() => setTypedText(undefined), [typedText]);

  return (
    <TextInput
      value={typedText ?? value}
      onChangeText={text => {
        setTypedText(text);
        onChangeText(text);
      }}
      placeholderTextColor={colors.textMuted}
      cursorColor={colors.primary}
      keyboardAppearance={isDark ? 'dark' : 'light'}
      style={[fieldStyles.input, style]}
      {...inputProps}
    />
  );
}
