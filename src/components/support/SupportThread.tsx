import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { SupportReply, SupportRequest } from '../../lib/api/generated/endpoints';
import { radii, spacing } from '../../styles/metrics';
import { defineStyles } from '../../styles/theme';
import { formatDateTime } from '../../utils/dateFormat';
import { joinDetails } from '../../utils/text';
import { AppText } from '../common/AppText';
import { Column } from '../common/Layout';

interface SupportThreadProps {
  request: SupportRequest;
  viewer: 'sender' | 'admin';
}

/** The request and its replies as a conversation, with the viewer's side on the right. */
export function SupportThread({ request, viewer }: SupportThreadProps) {
  const { t } = useTranslation('support');
  const isSender = viewer === 'sender';
  return (
    <Column>
      <MessageBubble
        entry={request}
        author={isSender ? t('thread.you') : request.displayName ?? request.email}
        isOwn={isSender}
      />
      {request.replies.map(reply => (
        <MessageBubble
          key={reply.id}
          entry={reply}
          author={t('thread.association')}
          isOwn={!isSender}
        />
      ))}
    </Column>
  );
}

interface MessageBubbleProps {
  entry: SupportRequest | SupportReply;
  author: string;
  isOwn: boolean;
}

function MessageBubble({ entry, author, isOwn }: MessageBubbleProps) {
  const styles = useStyles();
  return (
    <Column gap="xs" align={isOwn ? 'flex-end' : 'flex-start'}>
      <AppText variant="caption" color="textMuted">
        {joinDetails(author, formatDateTime(entry.createdAt))}
      </AppText>
      <View style={[styles.bubble, isOwn ? styles.ownBubble : styles.otherBubble]}>
        <AppText selectable>{entry.message}</AppText>
      </View>
    </Column>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  bubble: {
    maxWidth: '90%',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.hero,
  },
  ownBubble: { borderTopRightRadius: spacing.xs, backgroundColor: colors.primaryTint },
  otherBubble: {
    borderTopLeftRadius: spacing.xs,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
