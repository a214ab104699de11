import MailCheck from 'lucide-react-native/icons/mail-check';
import Send from 'lucide-react-native/icons/send';
import Stamp from 'lucide-react-native/icons/stamp';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button';
import { DetailRow } from '../../components/common/DetailRow';
import { EmptyView } from '../../components/common/EmptyView';
import { IconTile } from '../../components/common/IconTile';
import { ListGroup } from '../../components/common/ListGroup';
import { ListRow } from '../../components/common/ListRow';
import { OfflineBanner } from '../../components/common/OfflineBanner';
import { ScreenFrame } from '../../components/common/ScreenFrame';
import { FormFooter } from '../../components/form/FormFooter';
import { FormIntro } from '../../components/form/FormIntro';
import { FormTextField } from '../../components/form/FormTextField';
import { describeRecordedPosition } from '../../components/stampReviews/describeRecordedPosition';
import { useBreweriesById } from '../../hooks/useBreweriesById';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { constraints } from '../../lib/api/generated/constraints';
import { useRequestStampReviewMutation } from '../../lib/api/generated/endpoints';
import { useAppNavigation, type RouteProps } from '../../navigation/appNavigation';
import { useServices } from '../../services/ServicesContext';
import { formatDateTime } from '../../utils/dateFormat';

export function RequestStampReviewScreen({ route }: RouteProps<'RequestStampReview'>) {
  const { breweryId, capturedAt, fix } = route.params;
  const { t } = useTranslation('stampReviews');
  const [id] = useState(useServices().createUuid);
  const brewery = useBreweriesById().get(breweryId);
  const [requestReview, { isSuccess }] = useRequestStampReviewMutation();
  const form = useForm({ defaultValues: { message: '' } });
  useDiscardGuard(form.formState.isDirty && !isSuccess);

  const submission = useFormSubmit(form, ({ message }) => {
    const sentAt = new Date().toISOString();
    return requestReview({ body: { id, breweryId, capturedAt, sentAt, fix, message } }).unwrap();
  });

  if (isSuccess) {
    return <SentConfirmation />;
  }
  return (
    <ScreenFrame
      title={t('request.title')}
      leading="close"
      footer={<FormFooter submission={submission} label={t('request.submit')} icon={Send} />}
    >
      <OfflineBanner message={t('request.offline')} />
      <FormIntro icon={Stamp} message={t('request.introduction')} />
      {brewery && (
        <ListGroup>
          <ListRow
            leading={<IconTile id={brewery.id} photoUrl={brewery.photoUrl} size={48} />}
            title={brewery.name}
            description={brewery.city}
          />
          <DetailRow label={t('visitTime')} value={formatDateTime(capturedAt, brewery.timeZone)} />
          <DetailRow label={t('position')} value={describeRecordedPosition(fix, brewery)} />
        </ListGroup>
      )}
      <FormTextField
        form={form}
        name="message"
        label={t('request.message')}
        placeholder={t('request.messagePlaceholder')}
        hint={t('request.privacy')}
        constraints={constraints.NewStampReview.message}
        isOptional
        multiline
      />
    </ScreenFrame>
  );
}

function SentConfirmation() {
  const { t } = useTranslation('stampReviews');
  const navigation = useAppNavigation();
  const openPassport = () => navigation.popTo('Tabs', { screen: 'Passport' });
  return (
    <ScreenFrame
      title={t('request.title')}
      leading="close"
      footer={<Button label={t('request.openPassport')} onPress={openPassport} />}
    >
      <EmptyView
        icon={MailCheck}
        title={t('request.sentTitle')}
        message={t('request.sentMessage')}
      />
    </ScreenFrame>
  );
}
