import { registerRootComponent } from 'expo';
import * as SplashScreen from 'expo-splash-screen';
import App from './App';
import { resumeSession } from './services/session';
import './styles/browser.css';

SplashScreen.preventAutoHideAsync();
resumeSession();
registerRootComponent(App);
