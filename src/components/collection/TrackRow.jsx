import { Checkbox } from 'expo-checkbox';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { catalogueStrings } from '../../strings/catalogue';
import { sizes, spacing } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { formatDuration } from '../../utils/formatDuration';
import { joinDetails } from '../../utils/joinDetails';
import { getDistinctNativeTitle, isSongPlayable } from '../../utils/songs';
import { SongRow } from '../songs/SongRow';
import { AppText } from '../ui/AppText';
import { PressableScale } from '../ui/PressableScale';

const strings = catalogueStrings.collection;
const CHECKBOX_SIZE = 22;

// The checkbox is smaller than a touch target, so the wrapper takes the touch and the accessibility role.
function TrackCheckbox({ song, isChecked, onToggle }) {
  const { colors } = useTheme();
  const isPlayable = isSongPlayable(song);
  const uncheckedColor = isPlayable ? colors.textSecondary : colors.border;

  return (
    <PressableScale
      role="checkbox"
      aria-label={strings.selectSong(song.title)}
      aria-checked={isChecked}
      disabled={!isPlayable}
      onPress={() => onToggle(song)}
      style={styles.touchTarget}
    >
      <View aria-hidden style={styles.checkboxFrame}>
        <Checkbox
          value={isChecked}
          color={isChecked ? colors.checkboxFill : uncheckedColor}
          style={styles.checkbox}
        />
      </View>
    </PressableScale>
  );
}

/** @param {{startsDisc: boolean}} props `startsDisc` adds the disc's heading above the row. */
export const TrackRow = memo(function TrackRow({
  song,
  startsDisc,
  isChecked,
  onToggle,
  onPress,
}) {
  return (
    <View>
      {startsDisc && (
        <AppText
          role="heading"
          variant="label"
          color="textSecondary"
          style={styles.discHeading}
        >
          {strings.disc(song.discNumber)}
        </AppText>
      )}
      <SongRow
        song={song}
        subtitle={joinDetails(
          getDistinctNativeTitle(song) ?? song.singer,
          formatDuration(song.durationSec),
        )}
        leading={
          <TrackCheckbox
            song={song}
            isChecked={isChecked}
            onToggle={onToggle}
          />
        }
        onPress={onPress}
        style={styles.row}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  row: { paddingLeft: 0 },
  touchTarget: {
    minHeight: sizes.songRow,
    justifyContent: 'center',
    paddingLeft: spacing.gutter,
    paddingRight: spacing.lg,
  },
  checkboxFrame: { pointerEvents: 'none' },
  checkbox: { width: CHECKBOX_SIZE, height: CHECKBOX_SIZE, borderRadius: 6 },
  discHeading: { paddingHorizontal: spacing.gutter, paddingTop: spacing.md },
});
