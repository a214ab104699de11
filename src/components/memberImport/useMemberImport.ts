import { useState } from 'react';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { toApiError } from '../../lib/api/apiError';
import {
  useImportMemberListMutation,
  usePreviewMemberListMutation,
  type ImportReport,
} from '../../lib/api/generated/endpoints';
import type { LocalFile } from '../../services/fileServices';
import { useServices } from '../../services/ServicesContext';

interface ImportResult {
  file: LocalFile;
  report: ImportReport;
  isApplied: boolean;
}

/** The server keeps nothing between a preview and an import, so each step sends the file. */
export function useMemberImport() {
  const { files } = useServices();
  const [previewMemberList] = usePreviewMemberListMutation();
  const [importMemberList] = useImportMemberListMutation();
  const [result, setResult] = useState<ImportResult>();
  const [errorMessage, setErrorMessage] = useState<string>();

  const [runStep, isBusy] = useAsyncAction(
    async (step: 'choose' | 'preview' | 'apply') => {
      const file = step === 'choose' ? await files.pickSpreadsheet() : result?.file;
      if (!file) {
        return;
      }
      setErrorMessage(undefined);
      if (step === 'choose') {
        setResult(undefined);
      }
      const sendFile = step === 'apply' ? importMemberList : previewMemberList;
      const report = await sendFile({ body: { file: await files.toFormDataPart(file) } }).unwrap();
      setResult({ file, report, isApplied: step === 'apply' });
    },
    error => setErrorMessage(toApiError(error).message),
  );

  return { result, errorMessage, isBusy, runStep };
}
