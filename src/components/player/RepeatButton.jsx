import { usePlayback } from '../../hooks/usePlayback';
import { useServices } from '../../hooks/useServices';
import { playerStrings } from '../../strings/player';
import { Repeat, Repeat1 } from '../../theme/icons';
import { ModeButton } from './ModeButton';

const strings = playerStrings.repeat;

function describeRepeat(repeatMode, repeatCount) {
  if (repeatCount) {
    const { currentPlay, totalPlays } = repeatCount;
    return {
      icon: Repeat,
      caption: strings.counter(currentPlay, totalPlays),
      state: strings.progress(currentPlay, totalPlays),
    };
  }
  return {
    icon: repeatMode === 'one' ? Repeat1 : Repeat,
    caption: strings.captions[repeatMode],
    state: strings.modes[repeatMode],
  };
}

export function RepeatButton() {
  const { overlays } = useServices();
  const repeatMode = usePlayback(state => state.repeatMode);
  const repeatCount = usePlayback(state => state.repeatCount);
  const { icon, caption, state } = describeRepeat(repeatMode, repeatCount);

  return (
    <ModeButton
      icon={icon}
      label={strings.buttonLabel(state)}
      caption={caption}
      onPress={() => overlays.open('repeat')}
    />
  );
}
