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

// The checkbox is smaller than a touch target, so the wrapper takes the touch and the role, and draws the outline.
function TrackCheckbox({ song, isChecked, onToggle }) {
  const { colors } = useTheme();
  const isPlayable = isSongPlayable(song);
  const outlineColor = isPlayable ? colors.textSecondary : colors.border;

  return (
    <PressableScale
      role="checkbox"
      aria-label={strings.selectSong(song.title)}
      aria-checked={isChecked}
      disabled={!isPlayable}
      onPress={() => onToggle(song)}
      style={styles.touchTarget}
    >
      <View
        aria-hidden
        style={[
          styles.frame,
          { borderColor: outlineColor },
          isChecked && {
            backgroundColor: colors.checkboxFill,
            borderColor: colors.checkboxFill,
          },
        ]}
      >
        <Checkbox
          value={isChecked}
          color={colors.checkboxFill}
          style={[styles.checkbox, !isChecked && styles.hidden]}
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
  frame: {
    width: CHECKBOX_SIZE,
    height: CHECKBOX_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderRadius: 6,
    pointerEvents: 'none',
  },
  checkbox: { width: 17, height: 17 },
  hidden: { opacity: 0 },
  discHeading: { paddingHorizontal: spacing.gutter, paddingTop: spacing.md },
});
