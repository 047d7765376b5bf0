import { useState } from 'react';
import { declineInstall, promptInstall, useInstall } from '../../store/install';
import { useSession } from '../../store/session';
import { useBacklog, useSyncStatus } from '../../store/sync';
import { Dialog } from '../common/Dialog';
import { PressTarget } from '../common/PressTarget';
import { Tip } from '../common/Tip';

const TITLE = 'Install this app';

const HOW = {
  prompt: 'It goes on your home screen and opens with no signal. Your work comes with it.',
  menu: "In the browser's menu, tap Install or Add to Home screen. Your work comes with it.",
  ios: "Save what you are typing. Tap the browser's Share button, then Add to Home Screen. Open the app from there and sign in again.",
};

// On iOS the installed app has storage of its own, and starts from what the server has.
const SYNC_FIRST =
  'Get a signal and let your work sync first. Work that has not synced stays in this browser, and the installed app would not have it.';

/** On a phone's browser, offers the home screen. Once declined, it shows only while work is at risk. */
export function InstallOffer() {
  const { way, isDeclined, isPersisted } = useInstall();
  const { changes, uploads, sends } = useBacklog();
  const { trouble } = useSyncStatus();
  const standing = useSession((session) => session.standing);
  const [asking, setAsking] = useState(false);
  const isUnsynced = changes + uploads + sends > 0;
  // Work that is on its way to the server now is not worth a warning.
  const isAtRisk = isUnsynced && !isPersisted && (Boolean(trouble) || standing !== 'good');
  if (!way || (isDeclined && !isAtRisk)) return null;

  const answers = [
    way === 'prompt' && { title: 'Install', look: 'main', onPress: promptInstall },
    !isAtRisk && { title: 'Stop offering', onPress: declineInstall },
  ].filter(Boolean);

  return (
    <>
      <PressTarget onPress={() => setAsking(true)}>
        {isAtRisk ? (
          <Tip
            icon="warning"
            lines={['This browser may erase unsynced work', 'Sync soon, then install the app.']}
          />
        ) : (
          <Tip tone="info" icon="download" lines={[TITLE, 'It keeps your work safe.']} />
        )}
      </PressTarget>
      {asking && (
        <Dialog
          title={TITLE}
          message={way === 'ios' && isUnsynced ? SYNC_FIRST : HOW[way]}
          answers={answers}
          closeTitle="Close"
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
