import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { screenMargin, spacing } from '../../styles/metrics';
import { defineStyles } from '../../styles/theme';
import { AppText } from './AppText';
import { FormScrollView } from './FormScrollView';
import { IconButton } from './IconButton';
import { Column, layoutStyles, Row } from './Layout';
import { Overlay } from './Overlay';

interface SheetProps {
  title: string;
  onClose(): void;
  /** `fixed` takes the full height and leaves scrolling to a list among the children. */
  layout?: 'scroll' | 'fixed';
  footer?: ReactNode;
  children: ReactNode;
}

/** A bottom sheet. It is open while it is mounted. */
export function Sheet(props: SheetProps) {
  return (
    <Overlay
      title={props.title}
      placement={props.layout === 'fixed' ? 'fullHeight' : 'bottom'}
      onClose={props.onClose}
    >
      <SheetPanel {...props} />
    </Overlay>
  );
}

function SheetPanel({ title, onClose, layout = 'scroll', footer, children }: SheetProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <Column
      fill={layout === 'fixed'}
      style={[styles.panel, { paddingBottom: insets.bottom + spacing.lg }]}
    >
      <Row style={styles.margins}>
        <AppText variant="heading" role="heading" style={layoutStyles.fill}>
          {title}
        </AppText>
        <IconButton icon={X} label={t('actions.close')} onPress={onClose} />
      </Row>
      {layout === 'scroll' ? (
        <FormScrollView alwaysBounceVertical={false}>
          <Column style={styles.margins}>{children}</Column>
        </FormScrollView>
      ) : (
        <Column fill style={styles.margins}>
          {children}
        </Column>
      )}
      {footer ? (
        <Column gap="sm" style={styles.margins}>
          {footer}
        </Column>
      ) : null}
    </Column>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  panel: {
    flexShrink: 1,
    paddingTop: spacing.lg,
    borderTopLeftRadius: spacing.xl,
    borderTopRightRadius: spacing.xl,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  margins: { paddingHorizontal: screenMargin },
}));
