import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet } from 'react-native';
import type { LocalPhoto } from '../../services/fileServices';
import { spacing } from '../../styles/metrics';
import { IconButton } from '../common/IconButton';
import { Surface } from '../common/Surface';
import { FieldFrame } from '../form/FieldFrame';
import { PhotoSourceButtons } from '../form/PhotoSourceButtons';

interface CheckInPhotoFieldProps {
  photo: LocalPhoto | undefined;
  onChange(photo: LocalPhoto | undefined): void;
}

// A photo outside these ratios is letterboxed, so the preview always shows the whole crop.
const minAspectRatio = 16 / 9;
const maxAspectRatio = 3;

function getPreviewAspectRatio({ width, height }: LocalPhoto): number {
  return Math.min(Math.max(width / height || 0, minAspectRatio), maxAspectRatio);
}

export function CheckInPhotoField({ photo, onChange }: CheckInPhotoFieldProps) {
  const { t } = useTranslation();
  return (
    <FieldFrame label={t('photo.label')} isOptional>
      {photo ? (
        <Surface padding="none">
          <Image
            accessible
            aria-label={t('photo.preview')}
            source={{ uri: photo.uri }}
            resizeMode="contain"
            style={[styles.preview, { aspectRatio: getPreviewAspectRatio(photo) }]}
          />
          <IconButton
            icon={Trash}
            label={t('photo.remove')}
            color="danger"
            onPress={() => onChange(undefined)}
            style={styles.removeButton}
          />
        </Surface>
      ) : (
        <PhotoSourceButtons onPhoto={onChange} />
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  preview: { width: '100%' },
  removeButton: { position: 'absolute', top: spacing.sm, right: spacing.sm },
});
