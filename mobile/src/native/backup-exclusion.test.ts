import { NativeModules, Platform } from 'react-native';
import { excludeDocumentsFromBackup } from './backup-exclusion';

const mkdir = jest.fn(async () => undefined);
NativeModules.ReactNativeFs = { mkdir, getConstants: () => ({ DocumentDirectoryPath: '/app/Documents' }) };

test('excludes the document directory from backups on iOS only', async () => {
  await excludeDocumentsFromBackup();

  expect(mkdir.mock.calls).toEqual(
    Platform.OS === 'ios' ? [['/app/Documents', { NSURLIsExcludedFromBackupKey: true }]] : [],
  );
});
