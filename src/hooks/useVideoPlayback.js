import { useEffect, useState } from 'react';

import { useServices } from './useServices';

const MUSIC_ACTIVE_STATUSES = ['loading', 'playing'];

/** Selects the video to embed, so that it and the music never play together. */
export function useVideoPlayback() {
  const { playback } = useServices();
  const [video, setVideo] = useState(null);

  // The lock screen or a headset can resume the music while a video is open.
  useEffect(
    () =>
      playback.store.subscribe(({ status }) => {
        if (MUSIC_ACTIVE_STATUSES.includes(status)) {
          setVideo(null);
        }
      }),
    [playback],
  );

  async function playVideo(selectedVideo) {
    await playback.pause();
    setVideo(selectedVideo);
  }

  return { video, playVideo };
}
