import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { Platform } from 'react-native';
import { ignoreLibraryErrors } from './browser/ignoreLibraryErrors';
import { DevApp } from './DevApp';
import { createDevServices } from './devServices';

if (Platform.OS === 'web') {
  ignoreLibraryErrors();
}

const services = createDevServices();

registerRootComponent(() => createElement(DevApp, { services }));
