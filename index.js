import { registerRootComponent } from 'expo';
import * as SplashScreen from 'expo-splash-screen';
import App from './App';
import { resumeSession } from './services/session';

SplashScreen.preventAutoHideAsync();
resumeSession();
registerRootComponent(App);
