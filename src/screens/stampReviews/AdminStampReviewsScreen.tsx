import StampIcon from 'lucide-react-native/icons/stamp';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyView } from '../../components/common/EmptyView';
import { OfflineBanner } from '../../components/common/OfflineBanner';
import { QueryList } from '../../components/common/QueryList';
import { ScreenFrame } from '../../components/common/ScreenFrame';
import { ReviewRow } from '../../components/stampReviews/ReviewRow';
import { ReviewSheet } from '../../components/stampReviews/ReviewSheet';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { api } from '../../lib/api/generated/endpoints';

export function AdminStampReviewsScreen() {
  const { t } = useTranslation('stampReviews');
  const query = usePagedQuery(api.endpoints.listStampReviewQueue, {});
  const [openReviewId, setOpenReviewId] = useState<string>();
  const openItem = query.data?.items.find(item => item.id === openReviewId);
  return (
    <ScreenFrame title={t('queue.title')} layout="fixed">
      {query.data && <OfflineBanner />}
      <QueryList
        query={query}
        items={query.data?.items}
        renderItem={item => <ReviewRow item={item} onPress={() => setOpenReviewId(item.id)} />}
        emptyView={
          <EmptyView
            icon={StampIcon}
            title={t('queue.emptyTitle')}
            message={t('queue.emptyMessage')}
          />
        }
      />
      {openItem && <ReviewSheet item={openItem} onClose={() => setOpenReviewId(undefined)} />}
    </ScreenFrame>
  );
}
