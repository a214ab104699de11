import CircleCheck from 'lucide-react-native/icons/circle-check';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useTranslation } from 'react-i18next';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import {
  useSetSupportStatusMutation,
  type SupportRequest,
} from '../../lib/api/generated/endpoints';
import { cacheSupportRequest } from '../../lib/api/support';
import { useAppDispatch } from '../../store/hooks';
import { Button } from '../common/Button';
import { useToast } from '../common/ToastProvider';

/** Closes an open request, or reopens a closed one. */
export function SupportStatusButton({ request }: { request: SupportRequest }) {
  const { t } = useTranslation('support');
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const [setSupportStatus] = useSetSupportStatusMutation();
  const status = request.status === 'open' ? 'closed' : 'open';

  const [changeStatus, isChanging] = useAsyncAction(async () => {
    const updatedRequest = await setSupportStatus({ id: request.id, body: { status } }).unwrap();
    dispatch(cacheSupportRequest(updatedRequest));
    showToast({ message: t(`inbox.statusSet.${status}`) });
  });

  return (
    <Button
      label={t(`inbox.setStatus.${status}`)}
      icon={status === 'open' ? RotateCcw : CircleCheck}
      variant="outline"
      isBusy={isChanging}
      onPress={changeStatus}
    />
  );
}
