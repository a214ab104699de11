import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { spacing } from '../../styles/metrics';
import { AppText } from '../common/AppText';
import { Icon, type IconComponent } from '../common/Icon';
import { Touchable } from '../common/Touchable';
import { useFieldStyles } from './FieldFrame';

interface PickerButtonProps {
  label: string;
  valueText: string;
  isPlaceholder?: boolean;
  isInvalid?: boolean;
  icon?: IconComponent;
  onPress(): void;
  style?: StyleProp<ViewStyle>;
}

/** Looks like a text field and opens a picker. */
export function PickerButton({
  label,
  valueText,
  isPlaceholder,
  isInvalid,
  icon = ChevronDown,
  onPress,
  style,
}: PickerButtonProps) {
  const { t } = useTranslation();
  const fieldStyles = useFieldStyles();
  return (
    <Touchable
      aria-label={t('fieldValue', { label, value: valueText })}
      onPress={onPress}
      style={[fieldStyles.box, styles.box, isInvalid && fieldStyles.invalid, style]}
    >
      <AppText color={isPlaceholder ? 'textMuted' : 'text'} style={styles.value}>
        {valueText}
      </AppText>
      <Icon icon={icon} size={18} color="textMuted" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  box: { gap: spacing.sm, paddingRight: spacing.md },
  value: { flexGrow: 1, flexShrink: 1, paddingVertical: spacing.md },
});
