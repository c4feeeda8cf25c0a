import { useCallback, useEffect } from 'react';
import { useStore } from 'zustand';
import { useServices } from '../hooks/useServices';

const OVERLAY_LOADERS = {
  songActions: () => require('./SongActionsSheet').SongActionsSheet,
  reportProblem: () => require('./ReportProblemSheet').ReportProblemSheet,
  playerMenu: () => require('./PlayerMenuSheet').PlayerMenuSheet,
  sleepTimer: () => require('./SleepTimerSheet').SleepTimerSheet,
  repeat: () => require('./RepeatSheet').RepeatSheet,
  addToPlaylist: () => require('./AddToPlaylistSheet').AddToPlaylistSheet,
  playlistName: () => require('./PlaylistNameSheet').PlaylistNameSheet,
  playlistActions: () => require('./PlaylistActionsSheet').PlaylistActionsSheet,
  confirm: () => require('./ConfirmSheet').ConfirmSheet,
};

function ActiveOverlay({ id, name, props }) {
  const { overlays, platform } = useServices();
  const close = useCallback(() => overlays.closeById(id), [overlays, id]);

  useEffect(() => platform.backButton.intercept(close), [platform, close]);

  const Overlay = OVERLAY_LOADERS[name]();
  return <Overlay {...props} onClose={close} />;
}

export function OverlayHost() {
  const overlay = useStore(
    useServices().overlays.store,
    state => state.overlay,
  );
  return overlay && <ActiveOverlay key={overlay.id} {...overlay} />;
}
