import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  types,
} from '@react-native-documents/picker';
import type { LocalFile } from '../fileServices';

export async function pickSpreadsheet(): Promise<LocalFile | null> {
  const document = await pickDocument();
  if (!document) {
    return null;
  }
  const name = document.name ?? 'spreadsheet';
  // Access to the picked URI is short-lived, and the file is uploaded again after its preview.
  const [copy] = await keepLocalCopy({
    files: [{ uri: document.uri, fileName: name }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(`keepLocalCopy failed: ${copy.copyError}`);
  }
  // Android rejects a form part without a type.
  return { uri: copy.localUri, name, type: document.type ?? 'application/octet-stream' };
}

async function pickDocument() {
  try {
    const [document] = await pick({ type: [types.csv, types.xlsx].flat() });
    return document;
  } catch (error) {
    if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
      return null;
    }
    throw error;
  }
}
