import CircleCheck from 'lucide-react-native/icons/circle-check';
import Columns3 from 'lucide-react-native/icons/columns-3';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileUp from 'lucide-react-native/icons/file-up';
import ListPlus from 'lucide-react-native/icons/list-plus';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/common/Banner';
import { Button } from '../../components/common/Button';
import { EmptyView } from '../../components/common/EmptyView';
import { IconButton } from '../../components/common/IconButton';
import { ListGroup } from '../../components/common/ListGroup';
import { ListRow } from '../../components/common/ListRow';
import { ScreenFrame } from '../../components/common/ScreenFrame';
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
        <EmptyView icon={FileSpreadsheet} title={t('intro.title')} message={t('intro.message')} />
        <ListGroup>
          <ListRow
            icon={Columns3}
            title={t('intro.requiredTitle')}
            description={t('intro.required')}
          />
          <ListRow
            icon={ListPlus}
            title={t('intro.optionalTitle')}
            description={t('intro.optional')}
          />
          <ListRow icon={ShieldCheck} title={t('intro.safeTitle')} description={t('intro.safe')} />
        </ListGroup>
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
          {result.isApplied ? (
            <Button label={t('common:actions.done')} onPress={navigation.goBack} />
          ) : (
            <Button
              label={count > 0 ? t('apply', { count }) : t('nothingToApply')}
              isDisabled={count === 0}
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
      <ImportReportList
        fileName={result.file.name}
        report={result.report}
        onRefresh={() => runStep('preview')}
        onOpenForm={params => navigation.navigate('AdminBreweryForm', params)}
      />
    </ScreenFrame>
  );
}
