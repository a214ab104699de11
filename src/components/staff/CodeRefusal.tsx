import Ban from 'lucide-react-native/icons/ban';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import SearchX from 'lucide-react-native/icons/search-x';
import TicketX from 'lucide-react-native/icons/ticket-x';
import TimerOff from 'lucide-react-native/icons/timer-off';
import { useTranslation } from 'react-i18next';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useBreweriesById } from '../../hooks/useBreweriesById';
import type { ApiError } from '../../lib/api/apiError';
import { toneColors } from '../../styles/colors';
import { useTheme } from '../../styles/theme';
import { formatDateTime } from '../../utils/dateFormat';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Column } from '../common/Layout';
import { Surface } from '../common/Surface';

const appearancesByCode = {
  code_expired: { icon: TimerOff, tone: 'points' },
  code_already_used: { icon: TicketX, tone: 'danger' },
  code_wrong_brewery: { icon: MapPinOff, tone: 'points' },
  code_cancelled: { icon: Ban, tone: 'danger' },
  code_unknown: { icon: SearchX, tone: 'neutral' },
} as const;

type Refusal = ApiError & { code: keyof typeof appearancesByCode };

/** A refusal is final for its code. Any other error is retryable. */
export function isCodeRefusal(error: ApiError | undefined): error is Refusal {
  return error !== undefined && error.code in appearancesByCode;
}

export function CodeRefusal({ refusal }: { refusal: Refusal }) {
  const { t } = useTranslation('staff');
  const { colors } = useTheme();
  const { icon, tone } = appearancesByCode[refusal.code];
  const { foreground, background } = toneColors[tone];
  const codeBrewery = useBreweriesById().get(refusal.codeBreweryId ?? '');
  const title = t(`refusals.${refusal.code}.title`);
  useAnnouncement(title);
  return (
    <Surface
      role="alert"
      padding="xl"
      style={{ borderColor: colors[foreground], backgroundColor: colors[background] }}
    >
      <Column gap="sm" align="center">
        <Icon icon={icon} size={60} color={foreground} strokeWidth={1.6} />
        <AppText variant="title" color={foreground} align="center">
          {title}
        </AppText>
        <AppText align="center">
          {t(`refusals.${refusal.code}.message`, {
            time: refusal.usedAt && formatDateTime(refusal.usedAt),
            breweryName: codeBrewery?.name ?? t('refusals.issuingBrewery'),
          })}
        </AppText>
      </Column>
    </Surface>
  );
}
