import Copy from 'lucide-react-native/icons/copy';
import KeyRound from 'lucide-react-native/icons/key-round';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Share2 from 'lucide-react-native/icons/share-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useCopyText } from '../../hooks/useCopyText';
import {
  api,
  useGetStaffCodeQuery,
  useReplaceStaffCodeMutation,
  type Brewery,
} from '../../lib/api/generated/endpoints';
import { useServices } from '../../services/ServicesContext';
import { useAppDispatch } from '../../store/hooks';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { useConfirm } from '../common/ConfirmProvider';
import { IconButton } from '../common/IconButton';
import { layoutStyles, Row } from '../common/Layout';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';
import { QueryBoundary } from '../common/QueryBoundary';
import { Sheet } from '../common/Sheet';
import { Skeleton } from '../common/Skeleton';
import { Surface } from '../common/Surface';

/** Opens the sheet that shows, shares and replaces a brewery's staff code. */
export function StaffCodeRow({ brewery }: { brewery: Brewery }) {
  const { t } = useTranslation('admin');
  const query = useGetStaffCodeQuery({ id: brewery.id });
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListGroup>
        <ListRow
          icon={KeyRound}
          title={t('staffCode.title')}
          description={query.data && t('staffCode.staffCount', { count: query.data.staffCount })}
          onPress={() => setIsOpen(true)}
        />
      </ListGroup>
      {isOpen && (
        <Sheet title={t('staffCode.title')} onClose={() => setIsOpen(false)}>
          <AppText variant="bodySmall" color="textMuted">
            {t('staffCode.explanation')}
          </AppText>
          <QueryBoundary query={query} skeleton={<Skeleton rowCount={2} />}>
            {({ code }) => (
              <StaffCodeActions brewery={brewery} code={code && formatStaffCode(code)} />
            )}
          </QueryBoundary>
        </Sheet>
      )}
    </>
  );
}

function StaffCodeActions({ brewery: { id, name }, code }: { brewery: Brewery; code?: string }) {
  const { t } = useTranslation(['admin', 'common']);
  const { share } = useServices();
  const dispatch = useAppDispatch();
  const askConfirmation = useConfirm();
  const copyText = useCopyText();
  const [replaceStaffCode] = useReplaceStaffCodeMutation();
  const [shareCode] = useAsyncAction(() =>
    share.openShareSheet({ message: t('staffCode.shareMessage', { name, code }) }),
  );

  const [issueCode, isIssuing] = useAsyncAction(async () => {
    const confirmation = {
      title: t('staffCode.replaceTitle'),
      message: t('staffCode.replaceMessage', { name }),
      confirmLabel: t('staffCode.replaceConfirm'),
      isDestructive: true,
    };
    if (code && !(await askConfirmation(confirmation))) {
      return;
    }
    const staffCode = await replaceStaffCode({ id }).unwrap();
    // Until the refetch, the sheet would offer the revoked code for sharing.
    dispatch(api.util.updateQueryData('getStaffCode', { id }, () => staffCode));
  });

  if (!code) {
    return (
      <Button
        label={t('staffCode.create')}
        icon={KeyRound}
        isBusy={isIssuing}
        onPress={issueCode}
      />
    );
  }
  return (
    <>
      <Surface variant="brand">
        <Row>
          <AppText
            variant="bodyStrong"
            color="highlight"
            style={layoutStyles.fill}
            testID="staff-code-text"
          >
            {code}
          </AppText>
          <IconButton icon={Copy} label={t('common:code.copy')} onPress={() => copyText(code)} />
        </Row>
      </Surface>
      <Button label={t('staffCode.share')} icon={Share2} onPress={shareCode} />
      <Button
        label={t('staffCode.replace')}
        icon={RefreshCw}
        variant="text"
        isBusy={isIssuing}
        onPress={issueCode}
      />
    </>
  );
}

/** Formats as "K7M4-XPQ2-9RTD-H3WN". The server ignores the hyphens. */
function formatStaffCode(code: string): string {
  return code.replace(/.{4}(?=.)/g, '$&-');
}
