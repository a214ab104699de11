import Clock from 'lucide-react-native/icons/clock';
import Stamp from 'lucide-react-native/icons/stamp';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { constraints } from '../../lib/api/generated/constraints';
import type { Brewery, CheckInRules } from '../../lib/api/generated/endpoints';
import type { LocalPhoto } from '../../services/fileServices';
import { selectHasPendingCheckIn } from '../../store/checkInQueueSlice';
import { useAppSelector } from '../../store/hooks';
import { Banner } from '../common/Banner';
import { OfflineBanner } from '../common/OfflineBanner';
import { ScreenFrame } from '../common/ScreenFrame';
import { FormFooter } from '../form/FormFooter';
import { FormTextField } from '../form/FormTextField';
import { AskForReviewButton } from './AskForReviewButton';
import { CheckInPhotoField } from './CheckInPhotoField';
import { CheckInResult } from './CheckInResult';
import { LocationProblemView } from './LocationProblemView';
import { RangeIndicator } from './RangeIndicator';
import { useCheckInPosition } from './useCheckInPosition';
import { useCheckInSubmission } from './useCheckInSubmission';

/** The form and then its result. The note and photo survive a refusal, for the next try. */
export function CheckInForm({ brewery, rules }: { brewery: Brewery; rules: CheckInRules }) {
  const { t } = useTranslation('checkIn');
  const form = useForm({ defaultValues: { note: '' } });
  const [photo, setPhoto] = useState<LocalPhoto>();
  const { submitCheckIn, resetSubmission, isSubmitted, resultEntry } = useCheckInSubmission(
    brewery,
    rules,
  );
  const position = useCheckInPosition(!isSubmitted, rules.maxAccuracyM);
  const hasPendingCheckIn = useAppSelector(state => selectHasPendingCheckIn(state, brewery.id));
  const submission = useFormSubmit(form, async ({ note }) => {
    Keyboard.dismiss();
    const fix = await position.acquireFix();
    if (fix) {
      await submitCheckIn(fix, note, photo);
    }
  });
  const isSubmitting = submission.isSubmitting || isSubmitted;
  useDiscardGuard((form.formState.isDirty || photo !== undefined) && !isSubmitting);

  if (resultEntry) {
    return <CheckInResult entry={resultEntry} onRetry={resetSubmission} />;
  }
  return (
    <ScreenFrame
      title={t('title')}
      leading="close"
      footer={
        <FormFooter
          label={t(isSubmitting ? 'submitting' : 'submit')}
          icon={Stamp}
          isDisabled={position.problem !== undefined}
          submission={{ ...submission, isSubmitting }}
        />
      }
    >
      <OfflineBanner message={t('offline')} />
      {hasPendingCheckIn && !isSubmitted && (
        <Banner tone="primary" icon={Clock} message={t('alreadyPending')} />
      )}
      {position.problem ? (
        <LocationProblemView problem={position.problem} onResolve={position.resolveProblem} />
      ) : (
        <RangeIndicator brewery={brewery} rules={rules} fix={position.fix} />
      )}
      {position.problem === 'timeout' && <AskForReviewButton breweryId={brewery.id} />}
      <CheckInPhotoField photo={photo} onChange={setPhoto} />
      <FormTextField
        form={form}
        name="note"
        label={t('note')}
        placeholder={t('notePlaceholder')}
        constraints={constraints.NewCheckIn.note}
        isOptional
        multiline
      />
    </ScreenFrame>
  );
}
