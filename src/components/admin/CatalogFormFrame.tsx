import Archive from 'lucide-react-native/icons/archive';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { FormSubmission } from '../../hooks/useFormSubmit';
import { Banner } from '../common/Banner';
import { OfflineBanner } from '../common/OfflineBanner';
import { ScreenFrame } from '../common/ScreenFrame';
import { FormFooter } from '../form/FormFooter';
import { ArchiveToggleButton, type ArchiveToggleButtonProps } from './ArchiveToggleButton';

interface CatalogFormFrameProps {
  title: string;
  saveLabel: string;
  submission: FormSubmission;
  isUploading?: boolean;
  /** See `FormFooter`. */
  fieldError?: string;
  /** Undefined for an entity that is not saved yet. */
  archiving: ArchiveToggleButtonProps | undefined;
  children: ReactNode;
}

/** The admin's form that creates or edits one entity of a `CatalogFrame`. */
export function CatalogFormFrame({
  title,
  saveLabel,
  submission,
  isUploading,
  fieldError,
  archiving,
  children,
}: CatalogFormFrameProps) {
  const { t } = useTranslation('admin');
  return (
    <ScreenFrame
      title={title}
      leading="close"
      footer={
        <FormFooter
          submission={submission}
          label={saveLabel}
          fieldError={fieldError}
          isDisabled={isUploading}
        />
      }
    >
      <OfflineBanner message={t('catalogForm.offline')} />
      {archiving?.isArchived && <Banner icon={Archive} message={t('catalogForm.archived')} />}
      {children}
      {archiving && <ArchiveToggleButton {...archiving} />}
    </ScreenFrame>
  );
}
