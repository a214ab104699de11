import Columns3 from 'lucide-react-native/icons/columns-3';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import ListPlus from 'lucide-react-native/icons/list-plus';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import { EmptyView } from '../common/EmptyView';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';

export function ImportInstructions() {
  const { t } = useTranslation('memberImport');
  return (
    <>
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
    </>
  );
}
