import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatWithMask, type Mask } from 'react-native-mask-input';
import { countCodePoints } from '../../utils/text';
import { AppText } from '../common/AppText';
import { IconButton } from '../common/IconButton';
import { FieldFrame, useFieldStyles, type FieldProps } from './FieldFrame';
import { FieldInput, type FieldInputProps } from './FieldInput';

export interface TextFieldProps extends FieldProps, Omit<FieldInputProps, 'style' | 'maxLength'> {
  mask?: Mask;
  /** Shows a count of code points. Longer text is kept, so that the user chooses what to cut. */
  characterLimit?: number;
}

export function TextField({
  label,
  isOptional,
  hint,
  error,
  mask,
  characterLimit,
  secureTextEntry,
  onChangeText,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const { t } = useTranslation();
  const fieldStyles = useFieldStyles();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  const length = countCodePoints(inputProps.value);
  const counter = characterLimit !== undefined && (
    <AppText variant="caption" color={length > characterLimit ? 'danger' : 'textMuted'}>
      {t('characterCount', { length, maxLength: characterLimit })}
    </AppText>
  );

  return (
    <FieldFrame label={label} isOptional={isOptional} hint={hint} error={error} counter={counter}>
      <View
        style={[
          fieldStyles.box,
          isFocused && fieldStyles.focused,
          Boolean(error) && fieldStyles.invalid,
        ]}
      >
        <FieldInput
          aria-label={label}
          secureTextEntry={secureTextEntry && !isRevealed}
          onChangeText={text => onChangeText(mask ? formatWithMask({ text, mask }).masked : text)}
          onFocus={() => setIsFocused(true)}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={inputProps.multiline && styles.multiline}
          {...inputProps}
        />
        {secureTextEntry && (
          <IconButton
            icon={isRevealed ? EyeOff : Eye}
            label={t(isRevealed ? 'actions.hidePassword' : 'actions.showPassword')}
            color="textMuted"
            background="none"
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  // `maxHeight` lets the whole field fit above the keyboard. Longer text scrolls inside it.
  multiline: { minHeight: 96, maxHeight: 160, textAlignVertical: 'top' },
});
