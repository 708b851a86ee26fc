import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from '@/App';
import { createNativeServices } from '@/services/native/createNativeServices';
import { holdSplashScreen } from '@/services/native/splashScreen';

holdSplashScreen();
const services = createNativeServices();

registerRootComponent(() => createElement(App, { services }));
