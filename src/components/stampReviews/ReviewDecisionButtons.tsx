import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useCloseIfOpen } from '../../hooks/useCloseIfOpen';
import {
  useDecideStampReviewMutation,
  type QueuedStampReview,
} from '../../lib/api/generated/endpoints';
import { Button } from '../common/Button';
import { useConfirm } from '../common/ConfirmProvider';
import { layoutStyles, Row } from '../common/Layout';
import { useToast } from '../common/ToastProvider';

export function ReviewDecisionButtons({
  item,
  onDecided,
}: {
  item: QueuedStampReview;
  onDecided(): void;
}) {
  const { t } = useTranslation('stampReviews');
  const askConfirmation = useConfirm();
  const showToast = useToast();
  const [decideReview] = useDecideStampReviewMutation();
  const closeIfOpen = useCloseIfOpen(onDecided);
  const names = { name: item.user.displayName, brewery: item.brewery.name };

  async function saveDecision(isApproved: boolean) {
    await decideReview({ id: item.id, body: { isApproved } }).unwrap();
    showToast({ message: t(isApproved ? 'queue.approved' : 'queue.declined', names) });
    closeIfOpen();
  }

  const [approveReview, isApproving] = useAsyncAction(() => saveDecision(true));
  const [declineReview, isDeclining] = useAsyncAction(async () => {
    const isConfirmed = await askConfirmation({
      title: t('queue.declineTitle'),
      message: t('queue.declineMessage', names),
      confirmLabel: t('queue.declineConfirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await saveDecision(false);
    }
  });

  return (
    <Row wrap>
      <Button
        label={t('queue.decline')}
        variant="danger"
        isBusy={isDeclining}
        isDisabled={isApproving}
        onPress={declineReview}
        style={layoutStyles.grow}
      />
      <Button
        label={t('queue.approve')}
        icon={Check}
        isBusy={isApproving}
        isDisabled={isDeclining}
        onPress={approveReview}
        style={layoutStyles.grow}
      />
    </Row>
  );
}
