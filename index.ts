import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { App } from './App';
import { unavailableBilling } from './src/services/billing';
import { createDeviceServices } from './src/services/deviceServices';
import { haptics } from './src/services/haptics';
import type { Services } from './src/services/services';
import { createShareApi } from './src/services/shareApi';

const services: Services = {
  ...createDeviceServices(),
  billing: unavailableBilling,
  haptics,
  shareApi: createShareApi(process.env.EXPO_PUBLIC_API_URL),
};

registerRootComponent(() =>
  createElement(SafeAreaProvider, null, createElement(App, { services })),
);
