import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import { useTranslation } from 'react-i18next';
import { constraints } from '../../lib/api/generated/constraints';
import type { ImportReport } from '../../lib/api/generated/endpoints';
import { formatNumber } from '../../utils/text';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Column, layoutStyles, Row } from '../common/Layout';
import { Surface } from '../common/Surface';

export function ImportSummary({ fileName, report }: { fileName: string; report: ImportReport }) {
  const { t } = useTranslation('memberImport');
  return (
    <Surface variant="brand">
      <Row>
        <Icon icon={FileSpreadsheet} color="primary" />
        <AppText variant="bodyStrong" style={layoutStyles.fill}>
          {fileName}
        </AppText>
      </Row>
      <Row justify="space-between" wrap>
        {constraints.ImportRow.outcome.enum.map(outcome => (
          <Column key={outcome} accessible gap="none">
            <AppText variant="heading" color="pointsText">
              {formatNumber(report.rows.filter(row => row.outcome === outcome).length)}
            </AppText>
            <AppText variant="caption" color="textMuted">
              {t(`outcomes.${outcome}`)}
            </AppText>
          </Column>
        ))}
      </Row>
      {report.ignoredColumns.length > 0 && (
        <AppText variant="caption" color="textMuted">
          {t('ignoredColumns', { columns: report.ignoredColumns.join(', ') })}
        </AppText>
      )}
    </Surface>
  );
}
