import ShareSheet from 'react-native-share';
import {nativeShare} from './nativeShare';

jest.mock('react-native-share', () => ({open: jest.fn()}));

const card = {path: '/cache/share/card.png', mimeType: 'image/png'};

beforeEach(() => {
  jest.resetAllMocks();
});

test('passes one file URL with its MIME type', async () => {
  await nativeShare.shareFile(card);

  expect(ShareSheet.open).toHaveBeenCalledWith({
    url: 'file:///cache/share/card.png',
    type: 'image/png',
    failOnCancel: false,
  });
});

test('resolves when the user cancels the sheet', async () => {
  ShareSheet.open.mockResolvedValue({success: false, dismissedAction: true});

  await expect(nativeShare.shareFile(card)).resolves.toBeUndefined();
});

test('rejects when the sheet fails', async () => {
  ShareSheet.open.mockRejectedValue(new Error('activityError'));

  await expect(nativeShare.shareFile(card)).rejects.toThrow('activityError');
});
