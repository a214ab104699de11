import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, TextInput, View } from 'react-native';
import { formatWithMask } from 'react-native-mask-input';
import { radii } from '../../styles/metrics';
import { defineStyles, useTheme } from '../../styles/theme';
import { AppText } from '../common/AppText';
import { Column, Row } from '../common/Layout';
import { inputPresets } from '../form/inputPresets';

export const codeLength = 6;

/** The mask drops the spaces and hyphens of a pasted code. `maxLength` would cut it short first. */
const codeMask = Array.from({ length: codeLength }, () => /[A-Z0-9]/);

/** Android's default keyboard composes words, and repeats characters when the mask edits one. */
const keyboardType = Platform.select({
  android: 'visible-password',
  ios: 'ascii-capable',
} as const);

export function CodeInput({ value, onChange }: { value: string; onChange(code: string): void }) {
  const { t } = useTranslation('staff');
  const { isDark } = useTheme();
  const styles = useStyles();
  const inputRef = useRef<TextInput>(null);
  const [isFocused, setIsFocused] = useState(false);
  const isComplete = value.length === codeLength;

  // The keyboard makes way for the result and returns for the next code.
  useEffect(() => {
    if (isComplete) {
      inputRef.current?.blur();
    } else {
      inputRef.current?.focus();
    }
  }, [isComplete]);

  return (
    <View>
      <Row aria-hidden>
        {codeMask.map((_, index) => (
          <Column
            key={index}
            fill
            align="center"
            justify="center"
            style={[
              styles.cell,
              index < value.length && styles.filledCell,
              isFocused && index === value.length && styles.activeCell,
            ]}
          >
            <AppText variant="code" style={styles.character}>
              {value[index]}
            </AppText>
          </Column>
        ))}
      </Row>
      <TextInput
        ref={inputRef}
        // The effect's first `focus` can run before the native stack has attached the screen.
        autoFocus={!isComplete}
        aria-label={t('codeLabel')}
        value={value}
        onChangeText={text =>
          onChange(formatWithMask({ text: text.toUpperCase(), mask: codeMask }).masked)
        }
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        keyboardType={keyboardType}
        returnKeyType="done"
        spellCheck={false}
        style={[StyleSheet.absoluteFill, styles.input]}
        {...inputPresets.code}
      />
    </View>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  cell: {
    minHeight: 64,
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.surface,
  },
  filledCell: { borderColor: colors.primary },
  activeCell: { borderWidth: 2, borderColor: colors.primary, backgroundColor: colors.primaryTint },
  character: { fontSize: 28, letterSpacing: 0 },
  // The input covers the cells, so that a long press offers Paste. iOS ignores touches at opacity 0.
  // With 1-point text, a tap on any cell puts the caret after the last character.
  input: { opacity: 0.02, color: 'transparent', fontSize: 1, padding: 0 },
}));
