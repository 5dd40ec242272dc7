import { startApp } from './app/main';
import { createNativePlatform } from './app/platform';

startApp(createNativePlatform());
