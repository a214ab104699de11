import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';
import { useTranslation } from 'react-i18next';
import type { ImportDraft, ImportRow } from '../../lib/api/generated/endpoints';
import type { Tone } from '../../styles/colors';
import { joinDetails } from '../../utils/text';
import { AppText } from '../common/AppText';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { Column, Row } from '../common/Layout';
import { Surface } from '../common/Surface';
import { Tag } from '../common/Tag';

const outcomeTones: Record<ImportRow['outcome'], Tone> = {
  new: 'success',
  changed: 'primary',
  unchanged: 'neutral',
  skipped: 'points',
};

export function ImportRowCard({
  row,
  onAddPin,
}: {
  row: ImportRow;
  onAddPin(draft: ImportDraft): void;
}) {
  const { t } = useTranslation('memberImport');
  const { draft } = row;
  const warnings = row.similarName
    ? [t('row.similar', { name: row.similarName }), ...row.warnings]
    : row.warnings;
  return (
    <Surface padding="md" gap="sm">
      <Row align="flex-start">
        <Column gap="xxs" fill>
          <AppText variant="bodyStrong">{row.name || t('row.unnamed')}</AppText>
          <AppText variant="caption" color="textMuted">
            {joinDetails(t('row.number', { rowNumber: row.rowNumber }), row.skipReason)}
          </AppText>
        </Column>
        <Tag label={t(`outcomes.${row.outcome}`)} tone={outcomeTones[row.outcome]} />
      </Row>
      {row.changes.map(change => (
        <AppText key={change.column} variant="caption" numberOfLines={3}>
          {t(change.oldValue ? 'row.changed' : 'row.added', change)}
        </AppText>
      ))}
      {warnings.map(warning => (
        <Banner key={warning} message={warning} />
      ))}
      {draft && (
        <Button
          label={t('row.addPin')}
          accessibilityLabel={t('row.addPinFor', { name: row.name })}
          icon={MapPinPlus}
          variant="outline"
          size="small"
          onPress={() => onAddPin(draft)}
        />
      )}
    </Surface>
  );
}
