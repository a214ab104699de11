import Camera from 'lucide-react-native/icons/camera';
import ImageIcon from 'lucide-react-native/icons/image';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import type { LocalPhoto, PhotoSource } from '../../services/fileServices';
import { useServices } from '../../services/ServicesContext';
import { AppText } from '../common/AppText';
import { Banner } from '../common/Banner';
import { Icon } from '../common/Icon';
import { Column, Row } from '../common/Layout';
import { Surface } from '../common/Surface';

const sources = [
  { source: 'camera', icon: Camera, labelKey: 'photo.take' },
  { source: 'library', icon: ImageIcon, labelKey: 'photo.choose' },
] as const;

/** Takes or picks a photo and offers a free crop. Cancelling the crop keeps the whole photo. */
export function PhotoSourceButtons({ onPhoto }: { onPhoto(photo: LocalPhoto): void }) {
  const { t } = useTranslation();
  const { photos, permissions } = useServices();
  const [problem, setProblem] = useState<'cameraDenied' | 'libraryDenied' | 'failed'>();

  const [pickPhoto] = useAsyncAction(async (source: PhotoSource) => {
    setProblem(undefined);
    const picked = await photos.pickPhoto(source);
    if (picked.status === 'picked') {
      const cropped = await photos.cropPhoto(picked.photo);
      onPhoto(cropped.status === 'picked' ? cropped.photo : picked.photo);
    } else if (picked.status !== 'cancelled') {
      setProblem(picked.status === 'denied' ? `${source}Denied` : 'failed');
    }
  });

  const settingsAction = { label: t('actions.openSettings'), onPress: permissions.openSettings };
  return (
    <Column gap="sm">
      <Row align="stretch">
        {sources.map(({ source, icon, labelKey }) => (
          <Surface
            key={source}
            gap="xs"
            aria-label={t(labelKey)}
            onPress={() => pickPhoto(source)}
            style={styles.button}
          >
            <Icon icon={icon} size={24} color="primary" />
            <AppText variant="label" color="primary" align="center">
              {t(labelKey)}
            </AppText>
          </Surface>
        ))}
      </Row>
      {problem && (
        <Banner
          message={t(`photo.${problem}`)}
          action={problem === 'failed' ? undefined : settingsAction}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ button: { flex: 1, alignItems: 'center' } });
