import { registerRootComponent } from 'expo';
import * as SplashScreen from 'expo-splash-screen';
import App from './App';
import { runInBackground } from './services/device/backgroundTask';
import { flushQueues, resumeSession } from './services/session';
import './styles/browser.css';

SplashScreen.preventAutoHideAsync();
resumeSession();
runInBackground(flushQueues);
registerRootComponent(App);
