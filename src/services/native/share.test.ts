import Share from 'react-native-share';
import { openShareSheet } from './share';

// The user always cancels, which the library rejects by default.
jest.mock('react-native-share', () => ({
  open: jest.fn(async ({ failOnCancel = true }) => {
    if (failOnCancel) {
      throw new Error('User did not share');
    }
  }),
}));

it('resolves when the user cancels', async () => {
  await expect(openShareSheet({ message: 'Join me' })).resolves.toBeUndefined();
});

it('shares a file by its URI and type', async () => {
  await openShareSheet({ file: { uri: 'file:///cache/1.png', name: '1.png', type: 'image/png' } });

  expect(Share.open).toHaveBeenLastCalledWith(
    expect.objectContaining({ url: 'file:///cache/1.png', type: 'image/png' }),
  );
});
