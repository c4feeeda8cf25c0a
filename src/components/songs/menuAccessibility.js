import { commonStrings } from '../../strings/common';

/** Gives screen readers an action that opens the song's menu, for controls that open it only on a long press. */
export function buildMenuAccessibilityProps(song, openMenu) {
  return {
    accessibilityActions: [
      { name: 'openMenu', label: commonStrings.songActions(song.title) },
    ],
    onAccessibilityAction: openMenu,
  };
}
