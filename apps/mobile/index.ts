import './src/zod-settings';
import { registerRootComponent } from 'expo';
import { App } from './src/App';
import { syncUnseen } from './src/data/session';
import { syncInBackground } from './src/device/background';

syncInBackground(syncUnseen);
registerRootComponent(App);
