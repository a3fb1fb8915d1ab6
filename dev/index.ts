import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from '@/App';
import { installBrowserAudioHandling } from './browserAudio';
import { devServices } from './devServices';

installBrowserAudioHandling();
registerRootComponent(() => createElement(App, { services: devServices }));
