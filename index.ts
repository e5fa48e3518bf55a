import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from './App';
import { unavailableBilling } from './src/services/billing';
import { createDeviceServices } from './src/services/deviceServices';
import { haptics } from './src/services/haptics';
import type { Services } from './src/services/services';

const services: Services = {
  ...createDeviceServices(),
  billing: unavailableBilling,
  haptics,
};

registerRootComponent(() => createElement(App, { services }));
