import { useEffect, useState } from 'react';
import { nullable, string, type } from 'superstruct';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { definePreference, usePreference } from '../../hooks/usePreference';
import { toApiError, type ApiError } from '../../lib/api/apiError';
import { useLookUpCodeMutation } from '../../lib/api/deals';
import { useConfirmCodeMutation } from '../../lib/api/generated/endpoints';
import { useServices } from '../../services/ServicesContext';
import { codeLength } from './CodeInput';

/** The last confirmation that has not succeeded. Sending its ID again is safe, also after a restart. */
const pendingConfirmationPreference = definePreference({
  name: 'pendingConfirmation',
  scope: 'user',
  schema: nullable(type({ id: string(), code: string() })),
  defaultValue: null,
});

const invalidScanError: ApiError = { code: 'code_unknown', message: '' };

/** The state of Staff Confirm: a complete code is looked up, then confirmed, then cleared. */
export function useCodeCheck() {
  const { createUuid, haptics } = useServices();
  const [code, setCode] = useState('');
  const [scanError, setScanError] = useState<ApiError>();
  const [pendingRequest, setPendingRequest] = usePreference(pendingConfirmationPreference);
  const [lookUpCode, lookup] = useLookUpCodeMutation();
  const [sendConfirmation, confirmation] = useConfirmCodeMutation();
  const error = scanError ?? (confirmation.isUninitialized ? lookup.error : confirmation.error);

  useEffect(() => {
    if (error) {
      haptics.playFeedback('error');
    }
  }, [haptics, error]);

  const [confirmCode, isConfirming] = useAsyncAction(async (confirmedCode: string) => {
    const body =
      pendingRequest?.code === confirmedCode
        ? pendingRequest
        : { id: createUuid(), code: confirmedCode };
    setPendingRequest(body);
    const result = await sendConfirmation({ body });
    if (result.data) {
      haptics.playFeedback('success');
      setPendingRequest(null);
      setCode('');
      lookup.reset();
    }
  });

  async function changeCode(enteredCode: string) {
    if (isConfirming) {
      return;
    }
    setCode(enteredCode);
    setScanError(undefined);
    confirmation.reset();
    lookup.reset();
    if (enteredCode.length < codeLength) {
      return;
    }
    const result = await lookUpCode({ body: { code: enteredCode } });
    // The replay tells whether the request whose response was lost is the one that used the code.
    if (
      toApiError(result.error).code === 'code_already_used' &&
      pendingRequest?.code === enteredCode
    ) {
      await confirmCode(enteredCode);
    }
  }

  function acceptScan(scannedText: string) {
    const scannedCode = scannedText.replace(/[\s-]/g, '').toUpperCase();
    if (scannedCode.length === codeLength) {
      changeCode(scannedCode);
    } else {
      setScanError(invalidScanError);
    }
  }

  return {
    code,
    changeCode,
    acceptScan,
    confirmCode: () => confirmCode(code),
    isLookingUp: lookup.isLoading || (lookup.isError && isConfirming),
    isConfirming,
    /** The code that can be confirmed. */
    details: lookup.data,
    /** The previous code, until the next one is started. */
    confirmedDetails: confirmation.data,
    error: error && toApiError(error),
  };
}

export type CodeCheck = ReturnType<typeof useCodeCheck>;
