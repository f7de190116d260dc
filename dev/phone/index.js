import { createElement } from 'react';
import { AppRegistry } from 'react-native';
import App from '../../App';
import { name } from '../../app.json';
import { phoneServices } from '../../src/services/phoneServices';
import { debugAccountServices } from './debugAccountServices';

const services = { ...phoneServices, ...debugAccountServices() };

AppRegistry.registerComponent(name, () => () => createElement(App, { services }));
