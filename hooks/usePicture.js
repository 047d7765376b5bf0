import { useEffect, useState } from 'react';
import { isOnPhone, pictureState, queuePictures } from '../db/pictures';
import { fileNameOf } from '../rules/pictures';
import { logoDataUri } from '../services/background/deliverSends';
import { fetchPictureSoon, useSession } from '../store/session';
import { useLive } from './useLive';

const readState = async (sql, id) => ({ id, state: id && (await pictureState(sql, id)) });

const fileUri = ({ files }, id, kind) => files.uri(fileNameOf(kind, id));

/** Undefined while it is being read, and null if it is not on this phone, in which case it is asked for. */
function useStoredPicture(kind, id, read) {
  const account = useSession((session) => session.account);
  const row = useLive(['picture'], readState, id);
  const state = row?.id === id ? row.state : undefined;
  const isHere = isOnPhone(state);
  const [loaded, setLoaded] = useState(null);

  useEffect(() => {
    if (id && state === null) account?.db.write(queuePictures, 'download', kind, [id]);
    if (state === 'download') fetchPictureSoon(id);
  }, [account, kind, id, state]);

  useEffect(() => {
    if (!account || !isHere) return;
    read(account, id, kind).then(
      (uri) => setLoaded({ id, uri }),
      () => setLoaded({ id, uri: null }),
    );
  }, [account, kind, id, isHere, read]);

  if (!id || (state !== undefined && !isHere)) return null;
  return loaded?.id === id ? loaded.uri : undefined;
}

export const usePictureUri = (kind, id) => useStoredPicture(kind, id, fileUri);

export const useInlineLogo = (id) => useStoredPicture('logo', id, logoDataUri);
