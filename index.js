import { registerRootComponent } from 'expo';
import * as SplashScreen from 'expo-splash-screen';
import App from './App';
import { runInBackground } from './services/device/backgroundTask';
import { watchInstall } from './services/device/install';
import { stayAboveKeyboard } from './services/device/keyboard';
import { registerServiceWorker } from './services/device/serviceWorker';
import { flushQueues, resumeSession } from './services/session';
import './styles/browser.css';

SplashScreen.preventAutoHideAsync();
resumeSession();
runInBackground(flushQueues);
registerServiceWorker();
watchInstall();
stayAboveKeyboard();
registerRootComponent(App);
