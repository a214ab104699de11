import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useGuardedClose } from '../../hooks/useGuardedClose';
import { useRequireConnection } from '../../hooks/useRequireConnection';
import { useTrailEdits } from '../../hooks/useTrailEdits';
import type { Trail } from '../../lib/api/generated/endpoints';
import type { EditableTrailList } from '../../store/trailEditsSlice';
import { Button } from '../common/Button';
import { Sheet } from '../common/Sheet';
import { TrailFields, type TrailFormValues } from './TrailFields';

interface RenameTrailSheetProps {
  list: EditableTrailList;
  trail: Trail;
  onClose(): void;
}

export function RenameTrailSheet({ list, trail, onClose }: RenameTrailSheetProps) {
  const { t } = useTranslation(['trails', 'common']);
  const requireConnection = useRequireConnection();
  const { editTrail } = useTrailEdits(list);
  const form = useForm<TrailFormValues>({
    defaultValues: { name: trail.name, description: trail.description },
  });
  const requestClose = useGuardedClose(form.formState.isDirty, onClose);

  const saveValues = form.handleSubmit(({ name, description }) => {
    if (requireConnection()) {
      onClose();
      editTrail(trail.id, { name: name.trim(), description: description.trim() });
    }
  });

  return (
    <Sheet
      title={t(`rename.${list}`)}
      onClose={requestClose}
      footer={<Button label={t('common:actions.save')} onPress={saveValues} />}
    >
      <TrailFields form={form} list={list} />
    </Sheet>
  );
}
