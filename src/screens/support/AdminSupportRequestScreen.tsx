import Send from 'lucide-react-native/icons/send';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ListGroup } from '../../components/common/ListGroup';
import { OfflineBanner } from '../../components/common/OfflineBanner';
import { QueryBoundary } from '../../components/common/QueryBoundary';
import { ScreenFrame } from '../../components/common/ScreenFrame';
import { SwitchRow } from '../../components/common/SwitchRow';
import { useToast } from '../../components/common/ToastProvider';
import { FormFooter } from '../../components/form/FormFooter';
import { FormTextField } from '../../components/form/FormTextField';
import { SupportRequestSummary } from '../../components/support/SupportRequestSummary';
import { SupportSenderDetails } from '../../components/support/SupportSenderDetails';
import { SupportStatusButton } from '../../components/support/SupportStatusButton';
import { SupportThread } from '../../components/support/SupportThread';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useIdempotentBody } from '../../hooks/useIdempotentBody';
import { constraints } from '../../lib/api/generated/constraints';
import { useCreateSupportReplyMutation } from '../../lib/api/generated/endpoints';
import { useSupportRequest } from '../../lib/api/support';
import { useAppNavigation, type RouteProps } from '../../navigation/appNavigation';

export function AdminSupportRequestScreen({ route }: RouteProps<'AdminSupportRequest'>) {
  const { requestId } = route.params;
  const { t } = useTranslation('support');
  const navigation = useAppNavigation();
  const showToast = useToast();
  const query = useSupportRequest(requestId);
  const [createSupportReply] = useCreateSupportReplyMutation();
  const addClientId = useIdempotentBody();
  const [closesRequest, setClosesRequest] = useState(true);
  const form = useForm({ defaultValues: { message: '' } });
  const hasDraft = form.formState.isDirty;
  const allowLeaving = useDiscardGuard(hasDraft);

  const submission = useFormSubmit(form, async ({ message }) => {
    await createSupportReply({
      id: requestId,
      body: addClientId({ message, closesRequest }),
    }).unwrap();
    showToast({ message: t('inbox.replySent') });
    allowLeaving();
    navigation.goBack();
  });

  // A draft stays on screen when the request is closed under it.
  const canReply = query.data?.status === 'open' || hasDraft;
  return (
    <ScreenFrame
      title={t('thread.title')}
      onRefresh={query.refetch}
      footer={
        canReply ? (
          <FormFooter submission={submission} label={t('inbox.sendReply')} icon={Send} />
        ) : (
          query.data && <SupportStatusButton request={query.data} />
        )
      }
    >
      <QueryBoundary query={query}>
        {request => (
          <>
            <OfflineBanner />
            <SupportRequestSummary request={request} />
            <SupportSenderDetails request={request} />
            <SupportThread request={request} viewer="admin" />
            {canReply && (
              <>
                <FormTextField
                  form={form}
                  name="message"
                  label={t('inbox.reply')}
                  hint={t(request.userId ? 'inbox.replyHint' : 'inbox.signedOutReplyHint')}
                  constraints={constraints.SupportMessage}
                  multiline
                />
                <ListGroup>
                  <SwitchRow
                    title={t('inbox.closesRequest')}
                    description={t('inbox.closesRequestDescription')}
                    value={closesRequest}
                    onChange={setClosesRequest}
                  />
                </ListGroup>
                <SupportStatusButton request={request} />
              </>
            )}
          </>
        )}
      </QueryBoundary>
    </ScreenFrame>
  );
}
