import ImageIcon from 'lucide-react-native/icons/image';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import {
  useController,
  type FieldPath,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { toApiError } from '../../lib/api/apiError';
import { useUploadMediaMutation } from '../../lib/api/generated/endpoints';
import type { LocalPhoto } from '../../services/fileServices';
import { useServices } from '../../services/ServicesContext';
import { radii, spacing } from '../../styles/metrics';
import { defineStyles } from '../../styles/theme';
import { Icon } from '../common/Icon';
import { IconButton } from '../common/IconButton';
import { RemoteImage } from '../common/RemoteImage';
import { Skeleton } from '../common/Skeleton';
import { FieldFrame } from './FieldFrame';
import { PhotoSourceButtons } from './PhotoSourceButtons';

interface PhotoUploadFieldProps<Values extends FieldValues> {
  form: UseFormReturn<Values>;
  /** Its value is a media URL, or an empty string for none. */
  name: FieldPath<Values>;
  label: string;
  /** Lets the form disable saving while the photo uploads. */
  onUploadingChange(isUploading: boolean): void;
}

const previewHeight = 160;

/** Uploads a photo as soon as it is chosen. */
export function PhotoUploadField<Values extends FieldValues>({
  form,
  name,
  label,
  onUploadingChange,
}: PhotoUploadFieldProps<Values>) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { files } = useServices();
  const { field, fieldState } = useController({ control: form.control, name });
  const [uploadMedia] = useUploadMediaMutation();
  const [uploadError, setUploadError] = useState<string>();

  const [uploadPhoto, isUploading] = useAsyncAction(
    async (photo: LocalPhoto) => {
      setUploadError(undefined);
      onUploadingChange(true);
      try {
        const { url } = await uploadMedia({
          body: { file: await files.toFormDataPart(photo) },
        }).unwrap();
        field.onChange(url);
      } finally {
        onUploadingChange(false);
      }
    },
    failure => setUploadError(toApiError(failure).message),
  );

  return (
    <FieldFrame label={label} isOptional error={uploadError ?? fieldState.error?.message}>
      {isUploading && <Skeleton rowCount={0} heroHeight={previewHeight} />}
      {!isUploading && field.value === '' && <PhotoSourceButtons onPhoto={uploadPhoto} />}
      {!isUploading && field.value !== '' && (
        <View>
          <RemoteImage
            url={field.value}
            size="full"
            style={styles.preview}
            fallback={<Icon icon={ImageIcon} size={32} color="primary" />}
          />
          <IconButton
            icon={Trash}
            label={t('photo.remove')}
            color="danger"
            onPress={() => field.onChange('')}
            style={styles.removeButton}
          />
        </View>
      )}
    </FieldFrame>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  preview: { height: previewHeight, borderRadius: radii.card, backgroundColor: colors.primaryTint },
  removeButton: { position: 'absolute', top: spacing.sm, right: spacing.sm },
}));
