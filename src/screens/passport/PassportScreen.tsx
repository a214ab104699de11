import BookOpen from 'lucide-react-native/icons/book-open';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyView } from '../../components/common/EmptyView';
import { IconButton } from '../../components/common/IconButton';
import { QueryList } from '../../components/common/QueryList';
import { ScreenFrame } from '../../components/common/ScreenFrame';
import { Skeleton } from '../../components/common/Skeleton';
import { FormerMemberSheet } from '../../components/passport/FormerMemberSheet';
import { HistoryRow } from '../../components/passport/HistoryRow';
import { PassportHeader, type PassportView } from '../../components/passport/PassportHeader';
import type { StampCell } from '../../components/passport/passportProgress';
import { RegionRow } from '../../components/passport/RegionRow';
import { StampGridRow } from '../../components/passport/StampGridRow';
import { useFindBreweryAction } from '../../components/passport/useFindBreweryAction';
import { usePassportRows, type PassportRow } from '../../components/passport/usePassportRows';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { api, useGetPassportQuery, type Stamp } from '../../lib/api/generated/endpoints';
import { useAppNavigation } from '../../navigation/appNavigation';

export function PassportScreen() {
  const { t } = useTranslation(['passport', 'common']);
  const navigation = useAppNavigation();
  const findBreweryAction = useFindBreweryAction();
  const passportQuery = useGetPassportQuery();
  const historyQuery = usePagedQuery(api.endpoints.listCheckIns, {});
  const [view, setView] = useState<PassportView>({ section: 'stamps' });
  const [formerMemberStamp, setFormerMemberStamp] = useState<Stamp>();
  const passport = passportQuery.data;
  const rowsBySection = usePassportRows(passport?.stamps, historyQuery.data?.items, view.region);
  const isHistory = view.section === 'history';

  const openStampCell = useCallback(
    ({ breweryId, stamp }: StampCell) => {
      if (stamp?.isFormerMember) {
        setFormerMemberStamp(stamp);
      } else {
        navigation.navigate('BreweryDetail', { breweryId });
      }
    },
    [navigation],
  );

  function renderRow(row: PassportRow) {
    switch (row.section) {
      case 'stamps':
        return <StampGridRow {...row} onPressCell={openStampCell} />;
      case 'regions':
        return (
          <RegionRow
            progress={row.progress}
            onPress={() => setView({ section: 'stamps', region: row.progress.region })}
          />
        );
      case 'history':
        // The key keeps a recycled row from inheriting another check-in's open sheet.
        return <HistoryRow key={row.id} checkIn={row.checkIn} />;
    }
  }

  return (
    <ScreenFrame
      title={t('common:tabs.Passport')}
      leading="none"
      layout="fixed"
      actions={
        <IconButton
          icon={UserPlus}
          label={t('invite')}
          onPress={() => navigation.navigate('Invite')}
        />
      }
    >
      <QueryList
        query={{
          ...(isHistory ? historyQuery : passportQuery),
          refetch: () => Promise.all([passportQuery.refetch(), historyQuery.refetch()]),
        }}
        items={rowsBySection[view.section]}
        renderItem={renderRow}
        getItemType={row => row.section}
        header={<PassportHeader passport={passport} view={view} onChangeView={setView} />}
        skeleton={<Skeleton heroHeight={140} />}
        emptyView={
          <EmptyView
            icon={BookOpen}
            title={t(isHistory ? 'history.emptyTitle' : 'stamps.emptyTitle')}
            message={t(isHistory ? 'history.emptyMessage' : 'stamps.emptyMessage')}
            action={isHistory ? findBreweryAction : undefined}
          />
        }
        testID="passport-rows-list"
      />
      {formerMemberStamp && (
        <FormerMemberSheet
          stamp={formerMemberStamp}
          onClose={() => setFormerMemberStamp(undefined)}
        />
      )}
    </ScreenFrame>
  );
}
