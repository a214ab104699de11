import CircleCheck from 'lucide-react-native/icons/circle-check';
import FileUp from 'lucide-react-native/icons/file-up';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/common/Banner';
import { Button } from '../../components/common/Button';
import { IconButton } from '../../components/common/IconButton';
import { OfflineBanner } from '../../components/common/OfflineBanner';
import { ScreenFrame } from '../../components/common/ScreenFrame';
import { ImportInstructions } from '../../components/memberImport/ImportInstructions';
import { ImportReportList } from '../../components/memberImport/ImportReportList';
import { useMemberImport } from '../../components/memberImport/useMemberImport';
import { useAppNavigation } from '../../navigation/appNavigation';

export function AdminImportScreen() {
  const { t } = useTranslation(['memberImport', 'common']);
  const navigation = useAppNavigation();
  const { result, errorMessage, isBusy, runStep } = useMemberImport();
  const errorBanner = errorMessage ? <Banner tone="danger" message={errorMessage} /> : null;

  // The brewery form may have added a pin or archived a member.
  const refreshPreview = useEffectEvent(() => runStep('preview'));
  useEffect(() => navigation.addListener('focus', () => refreshPreview()), [navigation]);

  if (!result) {
    return (
      <ScreenFrame
        title={t('title')}
        footer={
          <>
            {errorBanner}
            <Button
              label={t('chooseFile')}
              icon={FileUp}
              isBusy={isBusy}
              onPress={() => runStep('choose')}
            />
          </>
        }
      >
        <OfflineBanner message={t('offline')} />
        <ImportInstructions />
      </ScreenFrame>
    );
  }

  const count = result.report.rows.filter(
    ({ outcome }) => outcome === 'new' || outcome === 'changed',
  ).length;
  return (
    <ScreenFrame
      title={t('title')}
      layout="fixed"
      actions={
        <IconButton icon={FileUp} label={t('chooseAnother')} onPress={() => runStep('choose')} />
      }
      footer={
        <>
          {errorBanner}
          {result.isApplied || count === 0 ? (
            <Button label={t('common:actions.done')} onPress={navigation.goBack} />
          ) : (
            <Button
              label={t('apply', { count })}
              isBusy={isBusy}
              onPress={() => runStep('apply')}
            />
          )}
        </>
      }
    >
      {result.isApplied && (
        <Banner tone="success" icon={CircleCheck} message={t('applied', { count })} />
      )}
      {count === 0 && <Banner tone="primary" message={t('nothingToApply')} />}
      <ImportReportList
        fileName={result.file.name}
        report={result.report}
        onRefresh={() => runStep('preview')}
        onOpenForm={params => navigation.navigate('AdminBreweryForm', params)}
      />
    </ScreenFrame>
  );
}
