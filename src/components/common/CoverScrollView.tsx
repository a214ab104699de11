import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useId, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { useAppNavigation } from '../../navigation/appNavigation';
import { minTouchTarget, radii, screenMargin, spacing } from '../../styles/metrics';
import { defineStyles, useTheme } from '../../styles/theme';
import { Cover } from '../artwork/Cover';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Column, layoutStyles, Row } from './Layout';

interface CoverScrollViewProps {
  /** Selects the illustration. */
  coverId: string;
  photoUrl?: string;
  /** Appears in the top bar once the cover has scrolled away. */
  title: string;
  actions?: ReactNode;
  children: ReactNode;
}

const barHeight = minTouchTarget + 2 * spacing.sm;
const coverHeightRatio = 0.22;

/** Content under a cover, with a fixed back button. It is for an `edgeToEdge` frame. */
export function CoverScrollView({
  coverId,
  photoUrl,
  title,
  actions,
  children,
}: CoverScrollViewProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const insets = useSafeAreaInsets();
  const coverHeight = useWindowDimensions().height * coverHeightRatio;
  const [isCoverHidden, setIsCoverHidden] = useState(false);
  return (
    <View style={layoutStyles.fill}>
      <Row
        style={[
          styles.bar,
          isCoverHidden && styles.solidBar,
          { paddingTop: insets.top + spacing.sm },
        ]}
      >
        <IconButton
          icon={ChevronLeft}
          label={t('actions.back')}
          background="background"
          onPress={navigation.goBack}
        />
        <AppText aria-hidden variant="subheading" numberOfLines={1} style={layoutStyles.fill}>
          {isCoverHidden && title}
        </AppText>
        {actions}
      </Row>
      <ScrollView
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) =>
          setIsCoverHidden(nativeEvent.contentOffset.y > coverHeight - radii.hero - barHeight)
        }
      >
        <Cover id={coverId} photoUrl={photoUrl} style={{ height: insets.top + coverHeight }} />
        <Column gap="lg" style={styles.content}>
          {children}
        </Column>
      </ScrollView>
      <StatusBarScrim height={insets.top * 1.5} />
    </View>
  );
}

/** Keeps the status bar legible over a cover of any color. */
function StatusBarScrim({ height }: { height: number }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const gradientId = useId().replace(/\W/g, '');
  return (
    <View aria-hidden style={styles.scrim}>
      <Svg width="100%" height={height}>
        <Defs>
          <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={0} stopColor={colors.background} stopOpacity={0.7} />
            <Stop offset={1} stopColor={colors.background} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height={height} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  bar: {
    position: 'absolute',
    zIndex: 1,
    width: '100%',
    paddingHorizontal: screenMargin,
    paddingBottom: spacing.sm,
    pointerEvents: 'box-none',
  },
  solidBar: {
    borderBottomWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
    pointerEvents: 'auto',
  },
  scrim: { position: 'absolute', top: 0, width: '100%', pointerEvents: 'none' },
  content: {
    marginTop: -radii.hero,
    padding: screenMargin,
    paddingTop: radii.hero,
    borderTopLeftRadius: radii.hero,
    borderTopRightRadius: radii.hero,
    backgroundColor: colors.background,
  },
}));
