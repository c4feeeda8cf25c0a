import { commonStrings } from '../../strings/common';
import { buildAccessibilityActionProps } from '../../utils/accessibilityActions';

/** Gives screen readers an action that opens the song's menu, for controls that open it only on a long press. */
export function buildMenuAccessibilityProps(song, openMenu) {
  return buildAccessibilityActionProps([
    { label: commonStrings.songActions(song.title), onPress: openMenu },
  ]);
}
