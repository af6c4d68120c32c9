import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from '@/src/App';
import { deleteTemporaryFiles } from '@/src/device/native-file-storage';
import { createNativeServices } from '@/src/device/native-services';
import { enableForegroundNotifications } from '@/src/device/notifier';
import { configureReachability } from '@/src/device/reachability';

const services = createNativeServices(process.env.EXPO_PUBLIC_API_URL);

void deleteTemporaryFiles();
configureReachability(services.apiUrl);
enableForegroundNotifications();
registerRootComponent(() => createElement(App, { services }));
