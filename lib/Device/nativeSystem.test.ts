import {Linking} from 'react-native';
import {findBestLanguageTag} from 'react-native-localize';
import {nativeSystem} from './nativeSystem';

jest.mock('react-native-localize', () => ({findBestLanguageTag: jest.fn()}));

test('returns the best match among the supported languages', () => {
  findBestLanguageTag.mockReturnValue({languageTag: 'ja', isRTL: false});

  expect(nativeSystem.getLanguage()).toBe('ja');
  expect(findBestLanguageTag).toHaveBeenCalledWith(['ja', 'en']);
});

test('returns English when the phone lists no supported language', () => {
  findBestLanguageTag.mockReturnValue(undefined);

  expect(nativeSystem.getLanguage()).toBe('en');
});

test("opens the app's page in the system settings", async () => {
  await nativeSystem.openSettings();

  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});
