import { nativeDevice } from './src/native/device';
import { start } from './src/start';

start(nativeDevice, process.env.EXPO_PUBLIC_API_URL);
