import { registerApp } from './src/registerApp';
import { createNativeServices } from './src/services/nativeServices';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (apiUrl === undefined) throw new Error('EXPO_PUBLIC_API_URL must be set when the app is built');

registerApp(createNativeServices(apiUrl));
