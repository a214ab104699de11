import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevicePosition } from '../../hooks/useDevicePosition';
import { useServices } from '../../services/ServicesContext';
import type { Position } from '../../utils/distance';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';

/** A less accurate fix could put the real entrance outside the pin's check-in circle. */
const maxAccuracyMeters = 50;
const fixTimeoutMs = 20_000;

/** Reports one fresh, accurate fix per press. */
export function CurrentPositionButton({ onFix }: { onFix(position: Position): void }) {
  const { t } = useTranslation(['map', 'common']);
  const { permissions } = useServices();
  const [requestedAt, setRequestedAt] = useState<number>();
  const [problem, setProblem] = useState<'denied' | 'noFix'>();
  const isLocating = requestedAt !== undefined;
  const { fix, requestPermission } = useDevicePosition(isLocating);
  const isFixUsable =
    isLocating && fix && fix.receivedAt >= requestedAt && fix.accuracyM <= maxAccuracyMeters;

  const reportFix = useEffectEvent(onFix);
  useEffect(() => {
    if (isFixUsable) {
      setRequestedAt(undefined);
      reportFix(fix);
    }
  }, [isFixUsable, fix]);

  useEffect(() => {
    if (isLocating) {
      const timer = setTimeout(() => {
        setRequestedAt(undefined);
        setProblem('noFix');
      }, fixTimeoutMs);
      return () => clearTimeout(timer);
    }
  }, [isLocating]);

  async function startLocating() {
    const isGranted = (await requestPermission()) === 'granted';
    setProblem(isGranted ? undefined : 'denied');
    setRequestedAt(isGranted ? Date.now() : undefined);
  }

  const settingsAction = {
    label: t('common:actions.openSettings'),
    onPress: () => permissions.openSettings(),
  };
  return (
    <>
      {problem && (
        <Banner
          message={t(`position.${problem}`)}
          action={problem === 'denied' ? settingsAction : undefined}
        />
      )}
      <Button
        label={t('position.use')}
        icon={LocateFixed}
        variant="outline"
        size="small"
        isBusy={isLocating}
        onPress={startLocating}
      />
    </>
  );
}
