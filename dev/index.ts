import '@expo/metro-runtime';
import { registerApp } from '@muselet/mobile/src/registerApp';
import { createDevServices } from './devServices';

registerApp(createDevServices());
