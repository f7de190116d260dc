import { createElement } from 'react';
import { AppRegistry } from 'react-native';
import App from './App';
import { name } from './app.json';
import { releaseAccountServices } from './src/services/account/releaseAccountServices';
import { phoneServices } from './src/services/phoneServices';

const services = { ...phoneServices, ...releaseAccountServices() };

AppRegistry.registerComponent(name, () => () => createElement(App, { services }));
