import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useEmailTrouble } from '../../hooks/emails';
import { NEEDS_UPDATE } from '../../rules/records/validate';
import { countOf, joinWithDots } from '../../rules/text/format';
import { eraseThisPhone, keepEarlierRecords, syncNow, useSession } from '../../store/session';
import { useBacklog, useSyncStatus } from '../../store/sync';
import { Dialog } from '../common/Dialog';
import { PressTarget } from '../common/PressTarget';
import { Tip } from '../common/Tip';

const ERASE = { title: "Erase this phone's copy", look: 'danger', onPress: eraseThisPhone };

const QUESTIONS = {
  gone: {
    title: 'This account was deleted',
    message:
      'It is gone from the server, so nothing syncs. This phone still has its own copy of the records.',
    answers: [ERASE],
  },
  earlier: {
    title: 'Records from an earlier account',
    message:
      'This phone holds records made with this email before the server deleted or lost that account. Nothing syncs until you choose.',
    answers: [{ title: 'Keep them and sync', look: 'main', onPress: keepEarlierRecords }, ERASE],
  },
};

const TROUBLES = { offline: 'Offline', server: 'Server trouble', phone: 'Trouble on this phone' };

function waitingWords({ changes, uploads, sends }) {
  const counts = Object.entries({ change: changes, upload: uploads, email: sends }).filter(
    ([, count]) => count > 0,
  );
  return (
    counts.length > 0 && `${counts.map(([noun, count]) => countOf(count, noun)).join(', ')} waiting`
  );
}

function Notice({ onPress, ...tip }) {
  return (
    <PressTarget onPress={onPress}>
      <Tip {...tip} />
    </PressTarget>
  );
}

function AllClear({ words }) {
  const troubled = useEmailTrouble().length;
  return troubled > 0 ? (
    <Tip icon="mail-unread" lines={[`${countOf(troubled, 'email')} to look at, on Today`]} />
  ) : (
    <Tip tone="good" icon="cloud-done" lines={[words]} />
  );
}

/** What has not reached the server, and why. When all has, it shows `whenClear` or nothing. */
export function SyncBanner({ whenClear }) {
  const navigation = useNavigation();
  const standing = useSession((session) => session.standing);
  const { trouble, causes } = useSyncStatus();
  const backlog = useBacklog();
  const [asking, setAsking] = useState(false);
  const waiting = waitingWords(backlog);
  const lasting = [...new Set(Object.values(causes).filter(Boolean))];
  const isHeldUp = Boolean(trouble || waiting) || lasting.length > 0;
  const question = QUESTIONS[standing];
  const logged = [
    backlog.unreadConflicts > 0 &&
      `${backlog.unreadConflicts} new ${backlog.unreadConflicts === 1 ? 'entry' : 'entries'} in the conflict log`,
    backlog.refused > 0 && `${countOf(backlog.refused, 'change')} refused by the server`,
  ].filter(Boolean);
  const isClear = standing === 'good' && !isHeldUp && logged.length === 0 && !backlog.unreadable;

  return (
    <>
      {question && (
        <Notice
          tone="bad"
          icon="warning"
          lines={[question.title, 'Tap to choose what to do.']}
          onPress={() => setAsking(true)}
        />
      )}
      {standing === 'expired' && (
        <Notice
          icon="log-in"
          lines={['Sign in to sync', waiting]}
          onPress={() => navigation.navigate('SignInAgain')}
        />
      )}
      {standing === 'good' && isHeldUp && (
        <Notice
          icon={trouble || lasting.length > 0 ? 'cloud-offline' : 'cloud-upload'}
          lines={[
            joinWithDots(lasting.length > 0 ? 'Sync is held up' : TROUBLES[trouble], waiting),
            ...lasting,
          ]}
          onPress={syncNow}
        />
      )}
      {whenClear && isClear && <AllClear words={whenClear} />}
      {backlog.unreadable > 0 && (
        <Tip
          icon="arrow-up-circle"
          lines={[
            NEEDS_UPDATE,
            `${countOf(backlog.unreadable, 'record')} came from a newer version.`,
          ]}
        />
      )}
      {logged.length > 0 && (
        <Notice
          icon="git-compare"
          lines={[...logged, 'Tap to read the log.']}
          onPress={() => navigation.navigate('ConflictLog')}
        />
      )}
      {asking && question && (
        <Dialog {...question} closeTitle="Not now" onClose={() => setAsking(false)} />
      )}
    </>
  );
}
