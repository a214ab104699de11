import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { PropsWithChildren } from 'react';
import { ScrollView } from 'react-native';
import { minTouchTarget, radii, screenMargin, spacing } from '../../styles/metrics';
import { defineStyles } from '../../styles/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Row } from './Layout';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress(): void;
  isSelected?: boolean;
  /** `menu` opens a list of choices, and `action` does something at once. */
  kind?: 'checkbox' | 'radio' | 'menu' | 'action';
}

export function Chip({ label, onPress, isSelected = false, kind = 'checkbox' }: ChipProps) {
  const styles = useStyles();
  const color = isSelected ? 'primary' : 'text';
  const isCheckable = kind === 'checkbox' || kind === 'radio';
  return (
    <Touchable
      role={isCheckable ? kind : 'button'}
      aria-checked={isCheckable ? isSelected : undefined}
      aria-label={label}
      onPress={() => onPress()}
      style={styles.target}
    >
      <Row gap="xs" style={[styles.chip, isSelected && styles.selected]}>
        {isSelected && isCheckable && <Icon icon={Check} size={15} color={color} />}
        <AppText variant="captionStrong" color={color}>
          {label}
        </AppText>
        {kind === 'menu' && <Icon icon={ChevronDown} size={15} color={color} />}
      </Row>
    </Touchable>
  );
}

/** Scrolls sideways, under the screen's margins. */
export function ChipRow({ children }: PropsWithChildren) {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.rowContent}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  target: { minHeight: minTouchTarget, justifyContent: 'center' },
  chip: {
    minHeight: 36,
    minWidth: minTouchTarget,
    justifyContent: 'center',
    paddingHorizontal: 14,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primaryTint },
  row: { flexGrow: 0, flexShrink: 0, marginHorizontal: -screenMargin },
  rowContent: { gap: 6, paddingHorizontal: spacing.lg },
}));
