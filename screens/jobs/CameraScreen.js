import { CameraView } from 'expo-camera';
import { useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/common/Button';
import { Page } from '../../components/common/Page';
import { Badge } from '../../components/common/Pills';
import { Tip } from '../../components/common/Tip';
import { useCameraAccess } from '../../hooks/useCameraAccess';
import { PHOTO_PHASES } from '../../rules/trade';
import { takeShot } from '../../services/device/camera';
import { openPhoneSettings } from '../../services/device/phoneSettings';
import { addPhoto, addPhotoFromLibrary } from '../../store/jobs';

/** Stays open between shots, since a job takes several. */
export function CameraScreen({ navigation, route }) {
  const { jobId, phase } = route.params;
  const allowed = useCameraAccess();
  const camera = useRef(null);
  const [state, setState] = useState('starting');
  const [saved, setSaved] = useState(0);
  const works = allowed && state !== 'broken';

  async function shoot() {
    await addPhoto(jobId, phase, await takeShot(camera.current));
    setSaved((count) => count + 1);
  }

  const actions = (
    <>
      {works && (
        <Button
          look="main"
          icon="camera"
          title="Take photo"
          repeats
          disabled={state !== 'ready'}
          onPress={shoot}
        />
      )}
      {allowed === false && (
        <Button icon="settings-outline" title="Open settings" onPress={openPhoneSettings} />
      )}
      <Button
        icon="images-outline"
        title="Choose from library"
        onPress={async () => (await addPhotoFromLibrary(jobId, phase)) && navigation.goBack()}
      />
    </>
  );

  return (
    <Page
      fixed={works}
      title={`${PHOTO_PHASES[phase]} photos`}
      aside={saved > 0 && <Badge tone="good" icon="checkmark" label={`${saved} saved`} />}
      actions={actions}
    >
      {works && (
        <CameraView
          ref={camera}
          style={styles.viewfinder}
          // Under rotation lock iOS would otherwise save a landscape shot on its side.
          responsiveOrientationWhenOrientationLocked
          onCameraReady={() => setState((now) => (now === 'starting' ? 'ready' : now))}
          onMountError={() => setState('broken')}
        />
      )}
      {allowed === false && (
        <Tip
          icon="camera"
          lines={[
            'The camera is turned off for this app.',
            'It is used only to photograph your jobs. Allow it in settings, or choose a photo that you have already taken.',
          ]}
        />
      )}
      {state === 'broken' && (
        <Tip
          icon="camera"
          lines={['The camera would not start.', 'You can still choose a photo from your library.']}
        />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  viewfinder: { flex: 1 },
});
