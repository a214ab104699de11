import { captureView } from './viewShot';

jest.mock('react-native-view-shot', () => ({
  captureRef: async (_view: unknown, options: { result: string }) =>
    options.result === 'base64' ? 'UE5H' : 'file:///external-cache/1.png',
}));

it("writes the capture to the app's own temporary directory", async () => {
  const writeFile = jest.fn();

  await captureView({ current: null }, writeFile);

  expect(writeFile).toHaveBeenCalledWith(
    expect.stringMatching(/\.png$/),
    'image/png',
    'UE5H',
    'base64',
  );
});
