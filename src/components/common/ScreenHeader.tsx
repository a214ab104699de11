import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAppNavigation } from '../../navigation/appNavigation';
import { screenMargin, spacing } from '../../styles/metrics';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { layoutStyles, Row } from './Layout';

export interface ScreenHeaderProps {
  title: string;
  /** `close` is for a screen that slides up, and `none` gives a tab its large title. */
  leading?: 'back' | 'close' | 'none';
  actions?: ReactNode;
}

/** The header does not scroll, and its longest word must fit a 320-point screen. */
const maxTitleScale = 1.3;

export function ScreenHeader({ title, leading = 'back', actions }: ScreenHeaderProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isTab = leading === 'none';
  return (
    <Row gap={isTab ? 'sm' : 'md'} wrap={isTab} justify="space-between" style={styles.header}>
      {!isTab && (
        <IconButton
          icon={leading === 'back' ? ChevronLeft : X}
          label={t(`actions.${leading}`)}
          onPress={navigation.goBack}
        />
      )}
      <AppText
        variant={isTab ? 'title' : 'heading'}
        role="heading"
        numberOfLines={2}
        maxFontSizeMultiplier={maxTitleScale}
        style={!isTab && layoutStyles.fill}
      >
        {title}
      </AppText>
      {actions && <Row>{actions}</Row>}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 66,
    paddingHorizontal: screenMargin,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
});
