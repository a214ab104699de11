import Gift from 'lucide-react-native/icons/gift';
import KeyRound from 'lucide-react-native/icons/key-round';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Stamp from 'lucide-react-native/icons/stamp';
import { useTranslation } from 'react-i18next';
import type { SupportRequest } from '../../lib/api/generated/endpoints';
import { formatDate } from '../../utils/dateFormat';
import { joinDetails } from '../../utils/text';
import { AppText } from '../common/AppText';
import { IconTile } from '../common/IconTile';
import { Column, Row } from '../common/Layout';
import { Tag } from '../common/Tag';

const iconsByTopic = { login: KeyRound, points: Stamp, prize: Gift, other: MessageCircle };
const tonesByStatus = { open: 'points', replied: 'success', closed: 'neutral' } as const;

interface SupportRequestSummaryProps {
  request: SupportRequest;
  isSenderVisible?: boolean;
}

/** A request's topic, date and status. */
export function SupportRequestSummary({ request, isSenderVisible }: SupportRequestSummaryProps) {
  const { t } = useTranslation('support');
  const replyCount = request.replies.length;
  const status = request.status === 'open' && replyCount > 0 ? 'replied' : request.status;
  return (
    <Row gap="md">
      <IconTile id={request.topic} icon={iconsByTopic[request.topic]} size={44} />
      <Column gap="xxs" fill>
        <AppText variant="bodyStrong">{t(`topics.${request.topic}`)}</AppText>
        {isSenderVisible && (
          <AppText variant="caption" numberOfLines={1}>
            {request.displayName ?? request.email}
          </AppText>
        )}
        <AppText variant="caption" color="textMuted">
          {joinDetails(
            formatDate(request.createdAt),
            replyCount > 0 && t('thread.replyCount', { count: replyCount }),
          )}
        </AppText>
      </Column>
      <Tag label={t(`statuses.${status}`)} tone={tonesByStatus[status]} />
    </Row>
  );
}
