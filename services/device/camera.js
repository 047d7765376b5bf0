import { Camera } from 'expo-camera';

const TRIES = 10;
const PAUSE_MS = 150;

export const askForCamera = async () => (await Camera.requestCameraPermissionsAsync()).granted;

export const mayUseCamera = async () => (await Camera.getCameraPermissionsAsync()).granted;

/** The shot's URI. A camera can say that it is ready a moment before it has a frame. */
export async function takeShot(cameraView, triesLeft = TRIES) {
  try {
    return (await cameraView.takePictureAsync({ quality: 0.9, imageType: 'jpg' })).uri;
  } catch (error) {
    if (triesLeft === 1) throw error;
    await new Promise((resolve) => setTimeout(resolve, PAUSE_MS));
    return takeShot(cameraView, triesLeft - 1);
  }
}
