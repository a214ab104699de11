import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ImportReport, ImportRow, MissingMember } from '../../lib/api/generated/endpoints';
import type { AppRoutes } from '../../navigation/appNavigation';
import { Chip, ChipRow } from '../common/Chip';
import { EmptyView } from '../common/EmptyView';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';
import { QueryList } from '../common/QueryList';
import { ImportRowCard } from './ImportRowCard';
import { ImportSummary } from './ImportSummary';

type ReportItem = (ImportRow & { id: string }) | MissingMember;

function groupItems({ rows, missingMembers }: ImportReport) {
  const items = rows.map(row => ({ ...row, id: String(row.rowNumber) }));
  const groups = [
    {
      filter: 'toCheck',
      items: items.filter(row => row.draft || row.similarName || row.warnings.length > 0),
    },
    { filter: 'new', items: items.filter(row => row.outcome === 'new') },
    { filter: 'changed', items: items.filter(row => row.outcome === 'changed') },
    { filter: 'skipped', items: items.filter(row => row.outcome === 'skipped') },
    { filter: 'missing', items: missingMembers },
    { filter: 'unchanged', items: items.filter(row => row.outcome === 'unchanged') },
  ] as const;
  return groups.filter(group => group.items.length > 0);
}

interface ImportReportListProps {
  fileName: string;
  report: ImportReport;
  onRefresh(): unknown;
  onOpenForm(params: AppRoutes['AdminBreweryForm']): void;
}

export function ImportReportList({
  fileName,
  report,
  onRefresh,
  onOpenForm,
}: ImportReportListProps) {
  const { t } = useTranslation('memberImport');
  const groups = useMemo(() => groupItems(report), [report]);
  const [chosenFilter, setChosenFilter] = useState<string>();
  const shownGroup = groups.find(({ filter }) => filter === chosenFilter) ?? groups.at(0);

  function renderItem(item: ReportItem) {
    if ('outcome' in item) {
      return <ImportRowCard row={item} onAddPin={draft => onOpenForm({ draft })} />;
    }
    return (
      <ListGroup>
        <ListRow
          title={item.name}
          description={t('row.missing', { city: item.city })}
          onPress={() => onOpenForm({ breweryId: item.id })}
        />
      </ListGroup>
    );
  }

  return (
    <QueryList<ReportItem>
      query={{ data: report, refetch: onRefresh }}
      items={shownGroup?.items}
      renderItem={renderItem}
      emptyView={
        <EmptyView icon={FileSpreadsheet} title={t('noRows.title')} message={t('noRows.message')} />
      }
      header={
        <>
          <ImportSummary fileName={fileName} report={report} />
          <ChipRow>
            {groups.map(({ filter, items }) => (
              <Chip
                key={filter}
                kind="radio"
                label={t(`filters.${filter}`, { count: items.length })}
                isSelected={filter === shownGroup?.filter}
                onPress={() => setChosenFilter(filter)}
              />
            ))}
          </ChipRow>
        </>
      }
    />
  );
}
