import CircleCheck from 'lucide-react-native/icons/circle-check';
import Footprints from 'lucide-react-native/icons/footprints';
import SatelliteDish from 'lucide-react-native/icons/satellite-dish';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import type { Brewery, CheckInRules } from '../../lib/api/generated/endpoints';
import type { PositionFix } from '../../services/locationServices';
import { useTheme } from '../../styles/theme';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Column, layoutStyles, Row } from '../common/Layout';
import { Surface } from '../common/Surface';
import { assessFix } from './assessFix';
import { RangeDiagram } from './RangeDiagram';

interface RangeIndicatorProps {
  brewery: Brewery;
  rules: CheckInRules;
  fix: PositionFix | undefined;
}

const appearanceByStatus = {
  inRange: { icon: CircleCheck, color: 'success' },
  outOfRange: { icon: Footprints, color: 'pointsText' },
  imprecise: { icon: SatelliteDish, color: 'pointsText' },
} as const;

export function RangeIndicator({ brewery, rules, fix }: RangeIndicatorProps) {
  const { t } = useTranslation('checkIn');
  const { colors } = useTheme();
  return (
    <Surface>
      <Column align="center" gap="sm">
        <RangeDiagram brewery={brewery} fix={fix} maxDistanceM={rules.maxDistanceM} />
        <AppText variant="subheading" align="center">
          {brewery.name}
        </AppText>
        {fix ? (
          <RangeStatus {...assessFix(fix, brewery, rules)} />
        ) : (
          <Row>
            <ActivityIndicator aria-hidden color={colors.primary} />
            <AppText variant="label" color="textMuted" style={layoutStyles.shrink}>
              {t('range.locating')}
            </AppText>
          </Row>
        )}
      </Column>
    </Surface>
  );
}

function RangeStatus({ status, measurements }: ReturnType<typeof assessFix>) {
  const { t } = useTranslation('checkIn');
  const { icon, color } = appearanceByStatus[status];
  return (
    <Column accessible align="center" gap="xxs">
      <Row>
        <Icon icon={icon} size={18} color={color} />
        <AppText variant="label" color={color} style={layoutStyles.shrink}>
          {t(`range.${status}`, measurements)}
        </AppText>
      </Row>
      <AppText variant="caption" color="textMuted" align="center">
        {t('range.accuracy', measurements)}
      </AppText>
    </Column>
  );
}
