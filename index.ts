import { registerRootComponent } from 'expo';
import * as SplashScreen from 'expo-splash-screen';
import { createElement } from 'react';
import { App } from './src/App';
import { createDeviceServices } from './src/services/device/createDeviceServices';
import { excludeFromCloudBackup } from './src/services/device/excludeFromCloudBackup';

void SplashScreen.preventAutoHideAsync();
void excludeFromCloudBackup();

const services = createDeviceServices();

registerRootComponent(() => createElement(App, { services }));
