import Heart from 'lucide-react-native/icons/heart';
import { useTranslation } from 'react-i18next';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useSavedBreweryIds } from '../../hooks/useBreweryIds';
import { useRequireConnection } from '../../hooks/useRequireConnection';
import { setBrewerySaved } from '../../lib/api/savedBreweries';
import { useServices } from '../../services/ServicesContext';
import { useAppDispatch } from '../../store/hooks';
import { IconButton } from '../common/IconButton';

export function SaveBreweryButton({ breweryId }: { breweryId: string }) {
  const { t } = useTranslation('brewery');
  const { haptics } = useServices();
  const dispatch = useAppDispatch();
  const requireConnection = useRequireConnection();
  const isSaved = useSavedBreweryIds().has(breweryId);
  const [toggleSaved] = useAsyncAction(async () => {
    if (requireConnection()) {
      haptics.playFeedback('selection');
      await dispatch(setBrewerySaved(breweryId, !isSaved));
    }
  });
  return (
    <IconButton
      icon={Heart}
      isFilled={isSaved}
      label={t(isSaved ? 'unsave' : 'save')}
      color={isSaved ? 'danger' : 'text'}
      background="background"
      onPress={toggleSaved}
    />
  );
}
