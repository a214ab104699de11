import type { SupportRequest } from '../../lib/api/generated/endpoints';
import { cacheSupportRequest } from '../../lib/api/support';
import { useAppNavigation } from '../../navigation/appNavigation';
import { useAppDispatch } from '../../store/hooks';
import { AppText } from '../common/AppText';
import { Surface } from '../common/Surface';
import { SupportRequestSummary } from './SupportRequestSummary';

interface SupportRequestRowProps {
  request: SupportRequest;
  viewer: 'sender' | 'admin';
}

export function SupportRequestRow({ request, viewer }: SupportRequestRowProps) {
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();

  function openRequest() {
    dispatch(cacheSupportRequest(request));
    navigation.navigate(viewer === 'admin' ? 'AdminSupportRequest' : 'SupportRequestDetail', {
      requestId: request.id,
    });
  }

  return (
    <Surface padding="md" gap="sm" onPress={openRequest}>
      <SupportRequestSummary request={request} isSenderVisible={viewer === 'admin'} />
      <AppText variant="bodySmall" numberOfLines={2}>
        {request.message}
      </AppText>
    </Surface>
  );
}
