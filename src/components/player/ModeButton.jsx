import { StyleSheet } from 'react-native';

import { sizes } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { PressableScale } from '../ui/PressableScale';

/** A playback mode's button. `caption` marks the mode as active, so that colour is not the only signal. */
export function ModeButton({ icon, label, caption, ...pressableProps }) {
  return (
    <PressableScale
      aria-label={label}
      style={styles.button}
      {...pressableProps}
    >
      <Icon icon={icon} color={caption ? 'accent' : 'textPrimary'} />
      {caption ? (
        <AppText variant="small" color="accent" style={styles.caption}>
          {caption}
        </AppText>
      ) : null}
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  caption: { textAlign: 'center' },
});
