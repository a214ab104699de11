import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Compass from 'lucide-react-native/icons/compass';
import Route from 'lucide-react-native/icons/route';
import Stamp from 'lucide-react-native/icons/stamp';
import UserRound from 'lucide-react-native/icons/user-round';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../components/common/AppText';
import { Icon } from '../components/common/Icon';
import { Touchable } from '../components/common/Touchable';
import { spacing } from '../styles/metrics';
import { defineStyles } from '../styles/theme';

const tabIcons = {
  Discover: Compass,
  Passport: Stamp,
  Trails: Route,
  Events: CalendarDays,
  Profile: UserRound,
};

export type TabName = keyof typeof tabIcons;

/** Five labels must fit across a 320-point screen. */
const maxLabelScale = 1.2;

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map((route, index) => {
        const name = route.name as TabName;
        const isSelected = index === state.index;
        const color = isSelected ? 'primary' : 'textMuted';
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-selected={isSelected}
            aria-label={t(`tabs.${name}`)}
            onPress={() => navigation.navigate(name)}
            style={styles.tab}
          >
            <Icon
              icon={tabIcons[name]}
              size={24}
              color={color}
              strokeWidth={isSelected ? 2.4 : 1.8}
            />
            <AppText
              variant="tag"
              color={color}
              numberOfLines={1}
              maxFontSizeMultiplier={maxLabelScale}
            >
              {t(`tabs.${name}`)}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  tab: {
    flex: 1,
    alignItems: 'center',
    gap: spacing.xxs,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xs,
  },
}));
