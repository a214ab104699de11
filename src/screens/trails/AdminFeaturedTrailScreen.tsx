import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/common/AppText';
import { ListGroup } from '../../components/common/ListGroup';
import { SwitchRow } from '../../components/common/SwitchRow';
import { TrailBoundary } from '../../components/trails/TrailBoundary';
import { TrailEditor } from '../../components/trails/TrailEditor';
import { useTrailEdits } from '../../hooks/useTrailEdits';
import type { RouteProps } from '../../navigation/appNavigation';

export function AdminFeaturedTrailScreen({ route }: RouteProps<'AdminFeaturedTrail'>) {
  const { t } = useTranslation('trails');
  const { editTrail } = useTrailEdits('admin');
  return (
    <TrailBoundary list="admin" trailId={route.params.trailId}>
      {trail => (
        <TrailEditor list="admin" trail={trail}>
          <ListGroup>
            <SwitchRow
              title={t('admin.published')}
              description={t(trail.isPublished ? 'admin.publishedHint' : 'admin.draftHint')}
              value={trail.isPublished}
              onChange={isPublished => editTrail(trail.id, { isPublished })}
            />
          </ListGroup>
          {trail.description !== '' && <AppText variant="bodySmall">{trail.description}</AppText>}
        </TrailEditor>
      )}
    </TrailBoundary>
  );
}
