import { useServices } from '../../hooks/useServices';
import { catalogueStrings } from '../../strings/catalogue';
import { Play } from '../../theme/icons';
import { isSongPlayable } from '../../utils/songs';
import { Button } from '../ui/Button';

/** Replaces the queue with `songs`. Disabled until one of them is playable. Other props go to Button. */
export function PlayAllButton({ songs, sourceTitle, ...buttonProps }) {
  const { playback } = useServices();
  return (
    <Button
      label={catalogueStrings.playAll}
      icon={Play}
      isIconFilled
      disabled={!songs?.some(isSongPlayable)}
      onPress={() => playback.playSongs(songs, { sourceTitle })}
      {...buttonProps}
    />
  );
}
