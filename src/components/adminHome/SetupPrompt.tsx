import FileUp from 'lucide-react-native/icons/file-up';
import Gift from 'lucide-react-native/icons/gift';
import { useTranslation } from 'react-i18next';
import type { AdminSummary } from '../../lib/api/generated/endpoints';
import { useAppNavigation } from '../../navigation/appNavigation';
import { AppText } from '../common/AppText';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { Surface } from '../common/Surface';

/** Prompts for the first brewery and then the first prize. It renders nothing once both exist. */
export function SetupPrompt({ summary }: { summary: AdminSummary }) {
  const { t } = useTranslation('admin');
  const navigation = useAppNavigation();
  if (summary.breweryCount === 0) {
    return (
      <Surface variant="brand" padding="xl">
        <AppText variant="heading" role="heading">
          {t('setup.title')}
        </AppText>
        <AppText variant="bodySmall" color="textMuted">
          {t('setup.message')}
        </AppText>
        <Button
          label={t('setup.import')}
          icon={FileUp}
          onPress={() => navigation.navigate('AdminImport')}
        />
        <Button
          label={t('setup.add')}
          variant="outline"
          onPress={() => navigation.navigate('AdminBreweryForm')}
        />
      </Surface>
    );
  }
  if (summary.prizeCount === 0) {
    const action = {
      label: t('setup.prizeAction'),
      onPress: () => navigation.navigate('AdminPrizeForm'),
    };
    return <Banner tone="primary" icon={Gift} message={t('setup.prizeMessage')} action={action} />;
  }
  return null;
}
