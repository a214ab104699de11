import { useState } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { constraints } from '../../lib/api/generated/constraints';
import {
  useCreateBreweryMutation,
  useUpdateBreweryMutation,
  type Brewery,
} from '../../lib/api/generated/endpoints';
import { useServices } from '../../services/ServicesContext';
import { CatalogFormFrame } from '../admin/CatalogFormFrame';
import { ListGroup } from '../common/ListGroup';
import { SectionHeading } from '../common/SectionHeading';
import { SwitchRow } from '../common/SwitchRow';
import { FormTextField } from '../form/FormTextField';
import { inputPresets } from '../form/inputPresets';
import { toNewBrewery } from './breweryFormValues';
import { LocationFields } from './LocationFields';
import { StaffCodeRow } from './StaffCodeRow';
import { TaproomFields } from './TaproomFields';
import { useBreweryForm } from './useBreweryForm';

interface BreweryFormProps {
  /** Omitted for a new brewery, whose fields start from `draft`. */
  brewery?: Brewery;
  draft?: Partial<Brewery>;
}

export function BreweryForm({ brewery, draft = {} }: BreweryFormProps) {
  const { t } = useTranslation('admin');
  const [newBreweryId] = useState(useServices().createUuid);
  const [isUploading, setIsUploading] = useState(false);
  const [createBrewery] = useCreateBreweryMutation();
  const [updateBrewery] = useUpdateBreweryMutation();
  const { form, submission } = useBreweryForm(brewery ?? draft, (changes, values) =>
    brewery
      ? updateBrewery({ id: brewery.id, body: changes }).unwrap()
      : createBrewery({ body: toNewBrewery(newBreweryId, values) }).unwrap(),
  );

  return (
    <CatalogFormFrame
      title={t(brewery ? 'breweryForm.editTitle' : 'breweries.create')}
      saveLabel={t('breweryForm.save')}
      submission={submission}
      isUploading={isUploading}
      fieldError={form.formState.errors.pin?.message}
      archiving={
        brewery && {
          entityName: brewery.name,
          isArchived: brewery.archived,
          archiveMessage: t('breweryForm.archiveMessage'),
          onChange: archived => updateBrewery({ id: brewery.id, body: { archived } }).unwrap(),
        }
      }
    >
      {brewery?.isMember && !brewery.archived && <StaffCodeRow brewery={brewery} />}
      <FormTextField
        form={form}
        name="name"
        label={t('breweryForm.name')}
        constraints={constraints.BreweryName}
        autoCapitalize="words"
        nextField="address"
      />
      <LocationFields form={form} />
      <SectionHeading title={t('breweryForm.about')} />
      <TaproomFields form={form} onUploadingChange={setIsUploading} />
      <FormTextField
        form={form}
        name="phone"
        label={t('breweryForm.phone')}
        constraints={constraints.BreweryPhone}
        inputMode="tel"
        nextField="websiteUrl"
        isOptional
      />
      <FormTextField
        form={form}
        name="websiteUrl"
        label={t('breweryForm.website')}
        constraints={constraints.WebUrl}
        isOptional
        {...inputPresets.url}
      />
      <ListGroup>
        <Controller
          control={form.control}
          name="isMember"
          render={({ field }) => (
            <SwitchRow
              title={t('breweryForm.member')}
              description={t('breweryForm.memberHint')}
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
      </ListGroup>
    </CatalogFormFrame>
  );
}
