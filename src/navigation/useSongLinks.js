import { useEffect, useState } from 'react';
import { useServices } from '../hooks/useServices';
import { useIsSignedIn } from '../hooks/useSession';
import { navigationRef } from './navigationRef';

const SONG_LINK_PATTERN = /^manjira:\/\/songs\/([\w-]+)\/?(?:[?#]|$)/i;

/** Opens `manjira://songs/<id>` links. One that arrives while signed out waits for the sign-in. */
export function useSongLinks(isNavigationReady) {
  const { platform, overlays } = useServices();
  const isSignedIn = useIsSignedIn();
  const [pendingSongId, setPendingSongId] = useState(null);

  useEffect(
    () =>
      platform.deepLinks.subscribe(url => {
        const match = SONG_LINK_PATTERN.exec(url);
        if (match) {
          setPendingSongId(match[1]);
        }
      }),
    [platform],
  );

  useEffect(() => {
    if (pendingSongId && isSignedIn && isNavigationReady) {
      overlays.close();
      navigationRef.navigate('SongLink', { songId: pendingSongId });
      setPendingSongId(null);
    }
  }, [pendingSongId, isSignedIn, isNavigationReady, overlays]);
}
