import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { TextInput, View, type StyleProp, type TextInputProps, type ViewStyle } from 'react-native';
import { spacing } from '../../styles/metrics';
import { defineStyles, useTheme } from '../../styles/theme';
import { Icon, type IconComponent } from '../common/Icon';
import { IconButton } from '../common/IconButton';
import { useFieldStyles } from './FieldFrame';

interface SearchFieldProps extends Omit<TextInputProps, 'style'> {
  /** Also the accessibility label. */
  placeholder: string;
  value: string;
  onChangeText(text: string): void;
  icon?: IconComponent;
  style?: StyleProp<ViewStyle>;
}

export function SearchField({ icon = Search, style, ...inputProps }: SearchFieldProps) {
  const { t } = useTranslation();
  const { colors, isDark } = useTheme();
  const fieldStyles = useFieldStyles();
  const styles = useStyles();
  return (
    <View style={[fieldStyles.box, styles.box, style]}>
      <Icon icon={icon} size={18} color="textMuted" />
      <TextInput
        aria-label={inputProps.placeholder}
        autoCorrect={false}
        autoCapitalize="none"
        returnKeyType="search"
        placeholderTextColor={colors.textMuted}
        cursorColor={colors.primary}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        style={[fieldStyles.input, styles.input]}
        {...inputProps}
      />
      {inputProps.value !== '' && (
        <IconButton
          icon={X}
          label={t('actions.clearSearch')}
          color="textMuted"
          background="none"
          onPress={() => inputProps.onChangeText('')}
        />
      )}
    </View>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  box: { borderColor: colors.border },
  input: { paddingLeft: spacing.sm },
}));
