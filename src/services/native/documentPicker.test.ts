import { keepLocalCopy, pick } from '@react-native-documents/picker';
import { pickSpreadsheet } from './documentPicker';

jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: (error: object) => 'code' in error,
  types: { csv: ['text/csv'], xlsx: 'application/xlsx' },
  pick: jest.fn(async () => [{ uri: 'content://documents/1', name: 'members.csv', type: null }]),
  keepLocalCopy: jest.fn(async () => [
    { status: 'success', localUri: 'file:///cache/members.csv' },
  ]),
}));

it('returns a local copy with a type that Android can upload', async () => {
  expect(await pickSpreadsheet()).toEqual({
    uri: 'file:///cache/members.csv',
    name: 'members.csv',
    type: 'application/octet-stream',
  });
});

it('returns null when the picker is cancelled', async () => {
  jest.mocked(pick).mockRejectedValueOnce({ code: 'OPERATION_CANCELED' });

  expect(await pickSpreadsheet()).toBeNull();
});

it('rejects when the file cannot be copied', async () => {
  jest
    .mocked(keepLocalCopy)
    .mockResolvedValueOnce([{ status: 'error', sourceUri: '', copyError: 'disk full' }]);

  await expect(pickSpreadsheet()).rejects.toThrow('disk full');
});
