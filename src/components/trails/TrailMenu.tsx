import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useTrailEdits } from '../../hooks/useTrailEdits';
import type { Trail } from '../../lib/api/generated/endpoints';
import { useAppNavigation } from '../../navigation/appNavigation';
import type { EditableTrailList } from '../../store/trailEditsSlice';
import { ActionSheet } from '../common/ActionSheet';
import { useConfirm } from '../common/ConfirmProvider';
import { IconButton } from '../common/IconButton';
import { RenameTrailSheet } from './RenameTrailSheet';

interface TrailMenuProps {
  list: EditableTrailList;
  trail: Trail;
}

/** The header button that renames or deletes a trail. */
export function TrailMenu({ list, trail }: TrailMenuProps) {
  const { t } = useTranslation('trails');
  const navigation = useAppNavigation();
  const askConfirmation = useConfirm();
  const { editTrail } = useTrailEdits(list);
  const [openSheet, setOpenSheet] = useState<'menu' | 'rename'>();
  const closeSheet = () => setOpenSheet(undefined);

  async function deleteTrail() {
    const isConfirmed = await askConfirmation({
      title: t('delete.title', { name: trail.name }),
      message: t(`delete.message.${list}`),
      confirmLabel: t('delete.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      navigation.goBack();
      editTrail(trail.id, 'delete');
    }
  }

  return (
    <>
      <IconButton icon={Ellipsis} label={t('menu')} onPress={() => setOpenSheet('menu')} />
      {openSheet === 'menu' && (
        <ActionSheet
          title={trail.name}
          actions={[
            { label: t(`rename.${list}`), icon: Pencil, onPress: () => setOpenSheet('rename') },
            { label: t('delete.confirm'), icon: Trash, isDestructive: true, onPress: deleteTrail },
          ]}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'rename' && (
        <RenameTrailSheet list={list} trail={trail} onClose={closeSheet} />
      )}
    </>
  );
}
