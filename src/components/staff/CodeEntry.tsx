import { useIsFocused } from '@react-navigation/native';
import Camera from 'lucide-react-native/icons/camera';
import CameraOff from 'lucide-react-native/icons/camera-off';
import Keyboard from 'lucide-react-native/icons/keyboard';
import Scan from 'lucide-react-native/icons/scan';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { enums } from 'superstruct';
import { usePermission } from '../../hooks/usePermission';
import { definePreference, usePreference } from '../../hooks/usePreference';
import { useServices } from '../../services/ServicesContext';
import { fixedColors } from '../../styles/colors';
import { radii, spacing } from '../../styles/metrics';
import { AppText } from '../common/AppText';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { EmptyView } from '../common/EmptyView';
import { Icon } from '../common/Icon';
import { Column } from '../common/Layout';
import { Surface } from '../common/Surface';
import { CodeInput } from './CodeInput';
import type { CodeCheck } from './useCodeCheck';

const entryModePreference = definePreference({
  name: 'codeEntryMode',
  scope: 'device',
  schema: enums(['type', 'scan']),
  defaultValue: 'type',
});

/** In a shorter window, the mode button would push a valid code's variant out of view. */
const compactWindowHeight = 700;

/** The code field or the scanner, and the button that switches between them. */
export function CodeEntry({ check }: { check: CodeCheck }) {
  const { t } = useTranslation('staff');
  const [mode, setMode] = usePreference(entryModePreference);
  const isScanMode = mode === 'scan';
  const isCompact = useWindowDimensions().height < compactWindowHeight;

  function switchMode() {
    setMode(isScanMode ? 'type' : 'scan');
    check.changeCode('');
  }

  return (
    <Column>
      {isScanMode ? (
        <ScanEntry check={check} />
      ) : (
        <CodeInput value={check.code} onChange={check.changeCode} />
      )}
      {!(isCompact && check.details) && (
        <Button
          label={t(isScanMode ? 'typeInstead' : 'scanInstead')}
          icon={isScanMode ? Keyboard : ScanLine}
          variant="outline"
          onPress={switchMode}
        />
      )}
    </Column>
  );
}

/** Falls back to the code field while the camera cannot be used, and to show a scanned code. */
function ScanEntry({ check }: { check: CodeCheck }) {
  const { t } = useTranslation(['staff', 'common']);
  const { permissions } = useServices();
  const { status, requestPermission } = usePermission('camera');

  if (status === undefined) {
    return null;
  }
  if (status === 'requestable') {
    return (
      <Surface padding="none">
        <EmptyView
          icon={Camera}
          title={t('scanner.permissionTitle')}
          message={t('scanner.permissionMessage')}
          action={{ label: t('scanner.allow'), onPress: requestPermission }}
        />
      </Surface>
    );
  }
  if (status === 'granted' && check.code === '') {
    return check.error ? null : <Viewfinder onScan={check.acceptScan} />;
  }
  return (
    <>
      {status === 'blocked' && (
        <Banner
          icon={CameraOff}
          message={t('scanner.denied')}
          action={{ label: t('common:actions.openSettings'), onPress: permissions.openSettings }}
        />
      )}
      {status === 'unavailable' && <Banner icon={CameraOff} message={t('scanner.unavailable')} />}
      <CodeInput value={check.code} onChange={check.changeCode} />
    </>
  );
}

function Viewfinder({ onScan }: { onScan(text: string): void }) {
  const { t } = useTranslation('staff');
  const { CodeScanner } = useServices().views;
  const isFocused = useIsFocused();
  return (
    <View style={styles.viewfinder}>
      <View style={styles.camera}>
        {isFocused && <CodeScanner onScan={onScan} />}
        <Column align="center" justify="center" style={StyleSheet.absoluteFill}>
          <Icon icon={Scan} size={220} color="turquoise" strokeWidth={0.4} />
        </Column>
      </View>
      <AppText variant="captionStrong" color="white" align="center" style={styles.instructions}>
        {t('scanner.instructions')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  viewfinder: {
    overflow: 'hidden',
    borderRadius: radii.hero,
    backgroundColor: fixedColors.brandBackground,
  },
  camera: { height: 230 },
  instructions: { padding: spacing.md },
});
