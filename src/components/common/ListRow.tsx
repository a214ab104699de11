import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { spacing } from '../../styles/metrics';
import { AppText } from './AppText';
import { Icon, type IconComponent } from './Icon';
import { Column, Row } from './Layout';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  description?: string;
  icon?: IconComponent;
  /** Beside the title, or under it with large text. */
  value?: string;
  leading?: ReactNode;
  /** Replaces the chevron of a pressable row. Null shows nothing. */
  trailing?: ReactNode;
  isDestructive?: boolean;
  onPress?(): void;
}

export function ListRow({
  title,
  description,
  icon,
  value,
  leading,
  trailing,
  isDestructive,
  onPress,
}: ListRowProps) {
  const isLargeText = useIsLargeText();
  const content = (
    <Row gap="md" style={styles.row}>
      {icon && <Icon icon={icon} color={isDestructive ? 'danger' : 'primary'} />}
      {leading}
      <Column gap="xxs" fill>
        <AppText color={isDestructive ? 'danger' : 'text'}>{title}</AppText>
        {value && isLargeText ? (
          <AppText variant="caption" color="textMuted">
            {value}
          </AppText>
        ) : null}
        {description ? (
          <AppText variant="caption" color="textMuted">
            {description}
          </AppText>
        ) : null}
      </Column>
      {value && !isLargeText ? (
        <AppText variant="caption" color="textMuted" align="right" style={styles.value}>
          {value}
        </AppText>
      ) : null}
      {trailing === undefined && onPress ? (
        <Icon icon={ChevronRight} size={18} color="textMuted" />
      ) : (
        trailing
      )}
    </Row>
  );
  return onPress ? <Touchable onPress={() => onPress()}>{content}</Touchable> : content;
}

const styles = StyleSheet.create({
  row: { minHeight: 50, paddingVertical: spacing.md },
  value: { maxWidth: '45%' },
});
