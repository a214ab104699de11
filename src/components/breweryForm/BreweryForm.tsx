import Archive from 'lucide-react-native/icons/archive';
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
import { ArchiveToggleButton } from '../admin/ArchiveToggleButton';
import { Banner } from '../common/Banner';
import { ListGroup } from '../common/ListGroup';
import { ScreenFrame } from '../common/ScreenFrame';
import { SectionHeading } from '../common/SectionHeading';
import { SwitchRow } from '../common/SwitchRow';
import { FormFooter } from '../form/FormFooter';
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
  // The pin takes no focus, so its own error can be scrolled out of view.
  const pinError = form.formState.errors.pin?.message;

  return (
    <ScreenFrame
      title={t(brewery ? 'breweryForm.editTitle' : 'breweries.create')}
      leading="close"
      footer={
        <>
          {pinError ? <Banner tone="danger" message={pinError} /> : null}
          <FormFooter
            submission={submission}
            label={t('breweryForm.save')}
            isDisabled={isUploading}
          />
        </>
      }
    >
      {brewery?.archived && <Banner icon={Archive} message={t('breweryForm.archivedNotice')} />}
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
      {brewery && (
        <ArchiveToggleButton
          entityName={brewery.name}
          isArchived={brewery.archived}
          archiveMessage={t('breweryForm.archiveMessage')}
          onChange={archived => updateBrewery({ id: brewery.id, body: { archived } }).unwrap()}
        />
      )}
    </ScreenFrame>
  );
}
