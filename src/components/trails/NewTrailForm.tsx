import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useBreweriesById } from '../../hooks/useBreweriesById';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useTrails } from '../../hooks/useTrails';
import { constraints } from '../../lib/api/generated/constraints';
import { createTrail } from '../../lib/api/trails';
import { useServices } from '../../services/ServicesContext';
import { useAppDispatch } from '../../store/hooks';
import type { EditableTrailList } from '../../store/trailEditsSlice';
import { maxStopCount, maxTrailCount, toTrailStop } from '../../utils/trailStops';
import { AppText } from '../common/AppText';
import { Banner } from '../common/Banner';
import { Column, Row } from '../common/Layout';
import { OfflineBanner } from '../common/OfflineBanner';
import { ScreenFrame } from '../common/ScreenFrame';
import { SectionHeading } from '../common/SectionHeading';
import { FormFooter } from '../form/FormFooter';
import { AddStopButton } from './AddStopButton';
import { RemoveStopButton, StopRow } from './StopRow';
import { TrailArtwork } from './TrailArtwork';
import { TrailFields, type TrailFormValues } from './TrailFields';
import { TrailOverview } from './TrailOverview';

interface NewTrailFormProps {
  list: EditableTrailList;
  suggestedName?: string;
  suggestedBreweryIds?: string[];
  onCreated(trailId: string): void;
}

/** The screen that creates a user's trail or a featured draft. */
export function NewTrailForm({
  list,
  suggestedName = '',
  suggestedBreweryIds = [],
  onCreated,
}: NewTrailFormProps) {
  const { t } = useTranslation('trails');
  const dispatch = useAppDispatch();
  const breweriesById = useBreweriesById();
  const [trailId] = useState(useServices().createUuid);
  const [editedBreweryIds, setEditedBreweryIds] = useState<string[]>();
  const breweryIds = editedBreweryIds ?? suggestedBreweryIds.slice(0, maxStopCount);
  const stops = breweryIds.flatMap(id => breweriesById.get(id) ?? []).map(toTrailStop);
  const otherTrails = useTrails(list).data?.filter(({ id }) => id !== trailId) ?? [];
  const form = useForm<TrailFormValues>({
    defaultValues: {
      name: Array.from(suggestedName).slice(0, constraints.TrailName.maxLength).join(''),
      description: '',
    },
  });
  const allowLeaving = useDiscardGuard(form.formState.isDirty || editedBreweryIds !== undefined);

  const submission = useFormSubmit(form, async values => {
    await dispatch(createTrail(list, { id: trailId, ...values, breweryIds }));
    allowLeaving();
    onCreated(trailId);
  });

  return (
    <ScreenFrame
      title={t(`new.${list}`)}
      leading="close"
      footer={<FormFooter submission={submission} label={t('form.submit')} />}
    >
      <OfflineBanner message={t('edit.offline')} />
      {otherTrails.length >= maxTrailCount && (
        <Banner message={t('limits.trails', { count: maxTrailCount })} />
      )}
      {suggestedBreweryIds.length > maxStopCount && (
        <Banner message={t('limits.stopsTruncated', { count: maxStopCount })} />
      )}
      <TrailFields form={form} list={list} />
      <Row justify="space-between" wrap>
        <SectionHeading title={t('form.stops')} />
        <AddStopButton
          stops={stops}
          variant="outline"
          onAdd={brewery => setEditedBreweryIds([...breweryIds, brewery.id])}
        />
      </Row>
      {stops.length > 0 ? (
        <TrailOverview stops={stops} />
      ) : (
        <Column align="center">
          <TrailArtwork />
          <AppText variant="bodySmall" color="textMuted" align="center">
            {t('form.stopsHint')}
          </AppText>
        </Column>
      )}
      <Column gap="sm">
        {stops.map((stop, index) => (
          <StopRow key={stop.breweryId} stops={stops} index={index}>
            <RemoveStopButton
              stop={stop}
              onPress={() => setEditedBreweryIds(breweryIds.filter(id => id !== stop.breweryId))}
            />
          </StopRow>
        ))}
      </Column>
    </ScreenFrame>
  );
}
