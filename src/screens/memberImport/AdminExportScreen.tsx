import Beer from 'lucide-react-native/icons/beer';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import FileDown from 'lucide-react-native/icons/file-down';
import Package from 'lucide-react-native/icons/package';
import Share2 from 'lucide-react-native/icons/share-2';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { EmptyView } from '../../components/common/EmptyView';
import { Icon, type IconComponent } from '../../components/common/Icon';
import { Column } from '../../components/common/Layout';
import { ListGroup } from '../../components/common/ListGroup';
import { ListRow } from '../../components/common/ListRow';
import { OfflineBanner } from '../../components/common/OfflineBanner';
import { ScreenFrame } from '../../components/common/ScreenFrame';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { api, type ReportName } from '../../lib/api/generated/endpoints';
import { useServices } from '../../services/ServicesContext';
import { useTheme } from '../../styles/theme';
import { toUtcDate, toWallClock } from '../../utils/timeZone';

function ExportRow({ report, icon }: { report: ReportName; icon: IconComponent }) {
  const { t } = useTranslation('memberImport');
  const { colors } = useTheme();
  const { files, share } = useServices();
  const [fetchReport] = api.useLazyExportReportQuery();

  const [shareReport, isBusy] = useAsyncAction(async () => {
    const csv = String(await fetchReport({ report }).unwrap());
    const date = toUtcDate(toWallClock(Date.now())).toISOString().slice(0, 10);
    // Decoding the response removes the byte-order mark, which Excel needs.
    const file = await files.writeTemporaryFile(
      `brewery-check-${report}-${date}.csv`,
      'text/csv',
      csv.replace(/^\uFEFF?/, '\uFEFF'),
    );
    await share.openShareSheet({ file });
  });

  return (
    <ListRow
      icon={icon}
      title={t(`export.${report}.title`)}
      description={t(`export.${report}.description`)}
      trailing={
        isBusy ? (
          <ActivityIndicator aria-hidden color={colors.primary} />
        ) : (
          <Icon icon={Share2} color="textMuted" />
        )
      }
      onPress={shareReport}
    />
  );
}

export function AdminExportScreen() {
  const { t } = useTranslation('memberImport');
  return (
    <ScreenFrame title={t('export.title')}>
      <OfflineBanner message={t('export.offline')} />
      <Column>
        <EmptyView icon={FileDown} title={t('export.heading')} message={t('export.message')} />
        <ListGroup>
          <ExportRow report="breweries" icon={Beer} />
          <ExportRow report="orders" icon={Package} />
          <ExportRow report="visits" icon={ChartColumn} />
        </ListGroup>
      </Column>
    </ScreenFrame>
  );
}
