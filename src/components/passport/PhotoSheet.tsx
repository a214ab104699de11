import ImageOff from 'lucide-react-native/icons/image-off';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Image, StyleSheet } from 'react-native';
import { useTheme } from '../../styles/theme';
import { EmptyView } from '../common/EmptyView';
import { layoutStyles } from '../common/Layout';
import { Sheet } from '../common/Sheet';
import { Surface } from '../common/Surface';

interface PhotoSheetProps {
  breweryName: string;
  photoUrl: string;
  onClose(): void;
}

/** A check-in's photo, uncropped. */
export function PhotoSheet({ breweryName, photoUrl, onClose }: PhotoSheetProps) {
  const { t } = useTranslation(['passport', 'common']);
  const { colors } = useTheme();
  const [status, setStatus] = useState<'loading' | 'loaded' | 'failed'>('loading');
  const markLoaded = useCallback(() => setStatus('loaded'), []);
  const markFailed = useCallback(() => setStatus('failed'), []);

  return (
    <Sheet title={breweryName} layout="fixed" onClose={onClose}>
      {status === 'failed' ? (
        <EmptyView
          icon={ImageOff}
          tone="points"
          title={t('history.photoFailedTitle')}
          message={t('history.photoFailedMessage')}
          action={{
            label: t('common:actions.retry'),
            icon: RotateCw,
            onPress: () => setStatus('loading'),
          }}
        />
      ) : (
        <Surface padding="none" style={layoutStyles.fill}>
          {status === 'loading' && (
            <ActivityIndicator
              aria-label={t('common:loading')}
              color={colors.primary}
              style={StyleSheet.absoluteFill}
            />
          )}
          <Image
            accessible
            aria-label={t('history.photo', { name: breweryName })}
            source={{ uri: photoUrl }}
            resizeMode="contain"
            onLoad={markLoaded}
            onError={markFailed}
            style={layoutStyles.fill}
          />
        </Surface>
      )}
    </Sheet>
  );
}
