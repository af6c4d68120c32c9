import '@expo/metro-runtime';
import './browser-shims';
import './preview.css';

import { registerRootComponent } from 'expo';

import { App } from '@/src/App';
import { configureReachability } from '@/src/device/reachability';

import { createBrowserServices } from './services/browser-services';

const services = createBrowserServices(process.env.EXPO_PUBLIC_API_URL ?? 'http://127.0.0.1:8000');

configureReachability(services.apiUrl);
registerRootComponent(() => <App services={services} />);
