import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useRequireConnection } from '../../hooks/useRequireConnection';
import { useTrailEdits } from '../../hooks/useTrailEdits';
import type { Trail } from '../../lib/api/generated/endpoints';
import { useAppNavigation } from '../../navigation/appNavigation';
import type { EditableTrailList } from '../../store/trailEditsSlice';
import { ActionSheet } from '../common/ActionSheet';
import { Button } from '../common/Button';
import { useConfirm } from '../common/ConfirmProvider';
import { IconButton } from '../common/IconButton';
import { Sheet } from '../common/Sheet';
import { TrailFields, type TrailFormValues } from './TrailFields';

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
      {openSheet === 'rename' && <RenameSheet list={list} trail={trail} onClose={closeSheet} />}
    </>
  );
}

function RenameSheet({ list, trail, onClose }: TrailMenuProps & { onClose(): void }) {
  const { t } = useTranslation(['trails', 'common']);
  const askConfirmation = useConfirm();
  const requireConnection = useRequireConnection();
  const { editTrail } = useTrailEdits(list);
  const form = useForm<TrailFormValues>({
    defaultValues: { name: trail.name, description: trail.description },
  });
  const { isDirty } = form.formState;

  const saveValues = form.handleSubmit(({ name, description }) => {
    if (requireConnection()) {
      onClose();
      editTrail(trail.id, { name: name.trim(), description: description.trim() });
    }
  });

  async function discardValues() {
    const shouldClose =
      !isDirty ||
      (await askConfirmation({
        title: t('common:discard.title'),
        message: t('common:discard.message'),
        confirmLabel: t('common:discard.confirm'),
        cancelLabel: t('common:discard.cancel'),
        isDestructive: true,
      }));
    if (shouldClose) {
      onClose();
    }
  }

  return (
    <Sheet
      title={t(`rename.${list}`)}
      onClose={discardValues}
      footer={<Button label={t('common:actions.save')} onPress={saveValues} />}
    >
      <TrailFields form={form} list={list} />
    </Sheet>
  );
}
