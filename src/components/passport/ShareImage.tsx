import type { Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import { useStampsByBreweryId } from '../../hooks/useStampsByBreweryId';
import type { Brewery, CheckIn } from '../../lib/api/generated/endpoints';
import { fixedColors } from '../../styles/colors';
import { spacing } from '../../styles/metrics';
import { brandTheme, ThemeContext } from '../../styles/theme';
import { formatDate } from '../../utils/dateFormat';
import { joinDetails } from '../../utils/text';
import { Cover } from '../artwork/Cover';
import { Logo } from '../artwork/Logo';
import { StampDisc } from '../artwork/StampDisc';
import { AppText } from '../common/AppText';
import { Column, Row } from '../common/Layout';

export interface Visit {
  checkIn: CheckIn;
  brewery: Pick<Brewery, 'id' | 'name' | 'city'>;
}

interface ShareImageProps extends Visit {
  ref: Ref<View>;
  photoUri: string | undefined;
  onPhotoLoadEnd(): void;
}

const stampSize = 132;

/** The image that is shared. It looks the same in every theme and at every text size. */
export function ShareImage({ ref, checkIn, brewery, photoUri, onPhotoLoadEnd }: ShareImageProps) {
  const { t } = useTranslation();
  const timeZone = useStampsByBreweryId().get(brewery.id)?.timeZone;
  return (
    <ThemeContext value={brandTheme}>
      {/* Android cannot capture a view that was flattened away. */}
      <View ref={ref} collapsable={false} style={styles.container}>
        <View>
          <Cover id={brewery.id} style={styles.picture} />
          {photoUri ? (
            <Image
              source={{ uri: photoUri }}
              fadeDuration={0}
              onLoadEnd={onPhotoLoadEnd}
              style={StyleSheet.absoluteFill}
              testID="share-photo-image"
            />
          ) : null}
        </View>
        <Column align="center" style={styles.details}>
          <StampDisc
            breweryId={brewery.id}
            name={brewery.name}
            city={brewery.city}
            stampedAt={checkIn.capturedAt}
            timeZone={timeZone}
            size={stampSize}
          />
          <Column gap="xxs">
            <AppText variant="heading" align="center" allowFontScaling={false}>
              {brewery.name}
            </AppText>
            <AppText variant="bodySmall" color="textMuted" align="center" allowFontScaling={false}>
              {joinDetails(brewery.city, formatDate(checkIn.capturedAt, 'full', timeZone))}
            </AppText>
          </Column>
          <Row>
            <Logo size={28} />
            <AppText variant="buttonSmall" color="primary" allowFontScaling={false}>
              {t('appName')}
            </AppText>
          </Row>
        </Column>
      </View>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  container: { backgroundColor: fixedColors.brandBackground },
  picture: { width: '100%', aspectRatio: 16 / 9 },
  details: { marginTop: -stampSize / 2, padding: spacing.lg },
});
