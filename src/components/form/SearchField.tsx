import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { spacing } from '../../styles/metrics';
import { defineStyles } from '../../styles/theme';
import { Icon, type IconComponent } from '../common/Icon';
import { IconButton } from '../common/IconButton';
import { useFieldStyles } from './FieldFrame';
import { FieldInput, type FieldInputProps } from './FieldInput';

interface SearchFieldProps extends Omit<FieldInputProps, 'style'> {
  /** Also the accessibility label. */
  placeholder: string;
  icon?: IconComponent;
  style?: StyleProp<ViewStyle>;
}

export const SearchField = memo(({ icon = Search, style, ...inputProps }: SearchFieldProps) => {
  const { t } = useTranslation();
  const fieldStyles = useFieldStyles();
  const styles = useStyles();
  return (
    <View style={[fieldStyles.box, styles.box, style]}>
      <Icon icon={icon} size={18} color="textMuted" />
      <FieldInput
        aria-label={inputProps.placeholder}
        autoCorrect={false}
        autoCapitalize="none"
        returnKeyType="search"
        style={styles.input}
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
});

const useStyles = defineStyles(({ colors }) => ({
  box: { borderColor: colors.border },
  input: { paddingLeft: spacing.sm },
}));
