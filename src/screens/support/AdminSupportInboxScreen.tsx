import Inbox from 'lucide-react-native/icons/inbox';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyView } from '../../components/common/EmptyView';
import { OfflineBanner } from '../../components/common/OfflineBanner';
import { QueryList } from '../../components/common/QueryList';
import { ScreenFrame } from '../../components/common/ScreenFrame';
import { SegmentedControl } from '../../components/common/SegmentedControl';
import { SupportRequestRow } from '../../components/support/SupportRequestRow';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { constraints } from '../../lib/api/generated/constraints';
import { api, type SupportStatus } from '../../lib/api/generated/endpoints';

export function AdminSupportInboxScreen() {
  const { t } = useTranslation('support');
  const [status, setStatus] = useState<SupportStatus>('open');
  const query = usePagedQuery(api.endpoints.listSupportInbox, { status });
  return (
    <ScreenFrame title={t('inbox.title')} layout="fixed">
      {query.data && <OfflineBanner />}
      <SegmentedControl
        options={constraints.SupportStatus.enum.map(value => ({
          value,
          label: t(`statuses.${value}`),
        }))}
        value={status}
        onChange={setStatus}
      />
      <QueryList
        key={status}
        query={query}
        items={query.data?.items}
        renderItem={request => <SupportRequestRow request={request} viewer="admin" />}
        emptyView={
          <EmptyView
            icon={Inbox}
            title={t(`inbox.empty.${status}.title`)}
            message={t(`inbox.empty.${status}.message`)}
            action={{
              label: t(`inbox.empty.${status}.action`),
              variant: 'outline',
              onPress: () => setStatus(status === 'open' ? 'closed' : 'open'),
            }}
          />
        }
      />
    </ScreenFrame>
  );
}
