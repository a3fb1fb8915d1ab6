import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from '@/App';
import { devServices } from './devServices';

registerRootComponent(() => createElement(App, { services: devServices }));
