import type { TextInputProps } from 'react-native';

const verbatimInput = { autoCapitalize: 'none', autoCorrect: false } as const;

/** Keyboards and autofill hints. Spread one into a text field. */
export const inputPresets = {
  email: { ...verbatimInput, inputMode: 'email', autoComplete: 'email' },
  currentPassword: { ...verbatimInput, secureTextEntry: true, autoComplete: 'current-password' },
  newPassword: { ...verbatimInput, secureTextEntry: true, autoComplete: 'new-password' },
  code: { autoCapitalize: 'characters', autoCorrect: false, autoComplete: 'off' },
  url: { ...verbatimInput, inputMode: 'url' },
  integer: { inputMode: 'numeric' },
} satisfies Record<string, TextInputProps>;

export const zipMask = [/\d/, /\d/, /\d/, /\d/, /\d/];
