import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useState, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import type { SearchOrigin } from '../../hooks/useSearchOrigin';
import { useServices } from '../../services/ServicesContext';
import { defineStyles } from '../../styles/theme';
import { findZip, zipLength, type Locality } from '../../utils/localities';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Icon } from '../common/Icon';
import { Column, layoutStyles, Row } from '../common/Layout';
import { Surface } from '../common/Surface';
import { zipMask } from '../form/inputPresets';
import { TextField } from '../form/TextField';

/** Explains the location request, or asks for a ZIP instead. It renders nothing with an origin. */
export function LocationPrompt({ origin }: { origin: SearchOrigin }) {
  const { t } = useTranslation(['discover', 'common']);
  const { permissions } = useServices();
  const [isRationaleAnswered, setIsRationaleAnswered] = useState(false);
  const [requestLocation, isRequesting] = useAsyncAction(async () => {
    await origin.requestPermission();
    setIsRationaleAnswered(true);
  });
  const status = origin.locationStatus;
  if (origin.position || status === 'locating' || status === 'available') {
    return null;
  }

  const requestAction = {
    label: t('location.allow'),
    icon: LocateFixed,
    isBusy: isRequesting,
    onPress: requestLocation,
  };
  if (status === 'requestable' && !isRationaleAnswered) {
    return (
      <PromptFrame title={t('location.rationaleTitle')} message={t('location.rationale')}>
        <Row wrap>
          <Button size="small" {...requestAction} />
          <Button
            label={t('location.enterZip')}
            variant="text"
            size="small"
            onPress={() => setIsRationaleAnswered(true)}
          />
        </Row>
      </PromptFrame>
    );
  }

  const settingsAction = {
    label: t('common:actions.openSettings'),
    onPress: () => permissions.openSettings(status === 'denied' ? 'app' : 'locationServices'),
  };
  return (
    <PromptFrame title={t(`location.titles.${status}`)} message={t('location.zipPrompt')}>
      <ZipField onSelect={origin.selectLocality} />
      <Row wrap>
        <Button
          variant="outline"
          size="small"
          {...(status === 'requestable' ? requestAction : settingsAction)}
        />
        {status === 'unavailable' && (
          <Button
            label={t('common:actions.retry')}
            variant="text"
            size="small"
            onPress={origin.restartWatch}
          />
        )}
      </Row>
    </PromptFrame>
  );
}

function PromptFrame({
  title,
  message,
  children,
}: PropsWithChildren<{ title: string; message: string }>) {
  const styles = useStyles();
  return (
    <Surface style={styles.frame}>
      <Column gap="xs">
        <Row>
          <Icon icon={MapPin} color="primary" />
          <AppText variant="subheading" role="heading" style={layoutStyles.fill}>
            {title}
          </AppText>
        </Row>
        <AppText variant="bodySmall" color="textMuted">
          {message}
        </AppText>
      </Column>
      {children}
    </Surface>
  );
}

/** Selects on the fifth digit, because the iOS number pad has no return key. */
function ZipField({ onSelect }: { onSelect(locality: Locality): void }) {
  const { t } = useTranslation('discover');
  const [zip, setZip] = useState('');

  function changeZip(text: string) {
    setZip(text);
    const locality = findZip(text);
    if (locality) {
      onSelect(locality);
    }
  }

  const isUnknown = zip.length === zipLength && !findZip(zip);
  return (
    <TextField
      label={t('location.zip')}
      inputMode="numeric"
      autoComplete="postal-code"
      mask={zipMask}
      value={zip}
      onChangeText={changeZip}
      error={isUnknown ? t('locality.unknownZip', { zip }) : undefined}
    />
  );
}

const useStyles = defineStyles(({ colors }) => ({
  frame: { borderColor: colors.primaryTint, backgroundColor: colors.primaryTint },
}));
