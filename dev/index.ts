import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { LogBox } from 'react-native';
import { DevApp } from './DevApp';
import { createDevServices } from './devServices';

// react-native-modal subscribes to Android Back on every platform.
LogBox.ignoreLogs(['BackHandler is not supported on web']);

const services = createDevServices();

registerRootComponent(() => createElement(DevApp, { services }));
