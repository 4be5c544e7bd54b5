import { logFailure } from './src/lib/log';
import { excludeDocumentsFromBackup } from './src/native/backup-exclusion';
import { nativeDevice } from './src/native/device';
import { start } from './src/start';

start(nativeDevice, process.env.EXPO_PUBLIC_API_URL);
// Not part of `nativeDevice`, which also runs in Expo Go, where the native module is missing.
excludeDocumentsFromBackup().catch(logFailure('Backup exclusion'));
