import { registerRootComponent } from 'expo';
import { installBrowserAudioHandling } from './browserAudio';
import { DevApp } from './DevApp';

installBrowserAudioHandling();
registerRootComponent(DevApp);
