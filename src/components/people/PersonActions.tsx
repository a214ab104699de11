import Eraser from 'lucide-react-native/icons/eraser';
import ImageOff from 'lucide-react-native/icons/image-off';
import ShieldUser from 'lucide-react-native/icons/shield-user';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import {
  useUpdateUserMutation,
  type UserChanges,
  type UserRecord,
} from '../../lib/api/generated/endpoints';
import { useConfirm } from '../common/ConfirmProvider';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';
import { SwitchRow } from '../common/SwitchRow';
import { useToast } from '../common/ToastProvider';
import { AdjustPointsSheet } from './AdjustPointsSheet';
import { RoleSheet } from './RoleSheet';

export function PersonActions({
  record: { user, isExcludedFromLeaderboard },
}: {
  record: UserRecord;
}) {
  const { t } = useTranslation(['admin', 'common']);
  const askConfirmation = useConfirm();
  const showToast = useToast();
  const [updateUser] = useUpdateUserMutation();
  const [openSheet, setOpenSheet] = useState<'role' | 'adjustment'>();
  const closeSheet = () => setOpenSheet(undefined);
  const saveChanges = (body: UserChanges) => updateUser({ id: user.id, body }).unwrap();

  const [setIsExcluded] = useAsyncAction((isExcluded: boolean) =>
    saveChanges({ isExcludedFromLeaderboard: isExcluded }),
  );
  const [resetField] = useAsyncAction(
    async (flag: 'shouldResetDisplayName' | 'shouldResetAvatar') => {
      const isConfirmed = await askConfirmation({
        title: t(`person.${flag}.title`),
        message: t(`person.${flag}.message`, { name: user.displayName }),
        confirmLabel: t(`person.${flag}.confirm`),
        isDestructive: true,
      });
      if (isConfirmed) {
        await saveChanges({ [flag]: true });
        showToast({ message: t(`person.${flag}.done`) });
      }
    },
  );

  return (
    <>
      <ListGroup>
        <ListRow
          icon={ShieldUser}
          title={t('person.role')}
          value={t(`roles.${user.role}`)}
          onPress={() => setOpenSheet('role')}
        />
        <ListRow
          icon={SlidersHorizontal}
          title={t('adjustment.title')}
          value={t('common:points', { count: user.pointsBalance })}
          onPress={() => setOpenSheet('adjustment')}
        />
      </ListGroup>
      <ListGroup>
        <SwitchRow
          title={t('person.exclude')}
          description={t('person.excludeHint')}
          value={isExcludedFromLeaderboard}
          onChange={setIsExcluded}
        />
        <ListRow
          icon={Eraser}
          title={t('person.shouldResetDisplayName.action')}
          isDestructive
          trailing={null}
          onPress={() => resetField('shouldResetDisplayName')}
        />
        {user.avatarUrl !== undefined && (
          <ListRow
            icon={ImageOff}
            title={t('person.shouldResetAvatar.action')}
            isDestructive
            trailing={null}
            onPress={() => resetField('shouldResetAvatar')}
          />
        )}
      </ListGroup>
      {openSheet === 'role' && <RoleSheet user={user} onClose={closeSheet} />}
      {openSheet === 'adjustment' && <AdjustPointsSheet user={user} onClose={closeSheet} />}
    </>
  );
}
