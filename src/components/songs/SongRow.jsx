import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsCurrentSong } from '../../hooks/usePlayback';
import { useServices } from '../../hooks/useServices';
import { commonStrings } from '../../strings/common';
import { Ellipsis } from '../../theme/icons';
import { WIDE_PRESSED_SCALE } from '../../theme/motion';
import { opacities, sizes, spacing } from '../../theme/tokens';
import { formatSongSubtitle, isSongPlayable } from '../../utils/songs';
import { AppText } from '../ui/AppText';
import { Artwork } from '../ui/Artwork';
import { IconButton } from '../ui/IconButton';
import { PressableScale } from '../ui/PressableScale';
import { buildMenuAccessibilityProps } from './menuAccessibility';
import { useRowLineCount } from './useRowLineCount';

/**
 * Other props, such as `accessibilityActions`, go to the row's pressable area.
 *
 * @param {object} props
 * @param {import('../../api/schema').components['schemas']['Song']} props.song
 * @param {(song: object) => void} props.onPress Not called for a withdrawn song, whose row is disabled or, without a menu button, opens the menu.
 * @param {import('react').ReactNode} [props.leading] Replaces the artwork.
 * @param {import('react').ReactNode} [props.trailing] Replaces the menu button; null removes it.
 * @param {import('react').ReactNode} [props.accessory] Static content after the text; describe it in `aria-label`.
 * @param {boolean} [props.isCurrent] Overrides the match by song id, for a list that can hold a song twice.
 * @param {boolean} [props.isDimmed] De-emphasises a song that remains playable.
 * @param {{icon: object, label: string, onPress: () => void}[]} [props.extraActions] Added to the song's action sheet.
 */
export const SongRow = memo(function SongRow({
  song,
  onPress,
  subtitle = formatSongSubtitle(song),
  leading,
  trailing,
  accessory,
  isCurrent,
  isDimmed = false,
  extraActions,
  style,
  ...pressableProps
}) {
  const { overlays } = useServices();
  const isCurrentSong = useIsCurrentSong(song.id);
  const lineCount = useRowLineCount();
  const isPlayable = isSongPlayable(song);
  const hasMenuButton = trailing === undefined;
  const isHighlighted = isCurrent ?? isCurrentSong;
  const isGreyedOut = isDimmed || !isPlayable;
  const activeTitleColor = isHighlighted ? 'accent' : 'textPrimary';
  const secondLine = isPlayable ? subtitle : commonStrings.songUnavailable;
  const openActions = () =>
    overlays.open('songActions', { song, extraActions });

  return (
    <View style={[styles.row, style]}>
      {leading}
      <PressableScale
        aria-label={`${song.title}, ${secondLine}`}
        aria-selected={isHighlighted}
        disabled={!isPlayable && hasMenuButton}
        pressedScale={WIDE_PRESSED_SCALE}
        onPress={isPlayable ? () => onPress(song) : openActions}
        onLongPress={openActions}
        {...(trailing === null &&
          buildMenuAccessibilityProps(song, openActions))}
        style={styles.pressable}
        {...pressableProps}
      >
        {leading === undefined && (
          <Artwork
            id={song.id}
            url={song.artworkUrl}
            isUnavailable={!isPlayable}
            style={isDimmed && styles.dimmed}
          />
        )}
        <View style={styles.text}>
          <AppText
            variant="rowTitle"
            color={isGreyedOut ? 'textSecondary' : activeTitleColor}
            numberOfLines={lineCount}
          >
            {song.title}
          </AppText>
          <AppText
            variant="caption"
            color="textSecondary"
            numberOfLines={lineCount}
          >
            {secondLine}
          </AppText>
        </View>
        {accessory}
      </PressableScale>
      {hasMenuButton ? (
        <IconButton
          icon={Ellipsis}
          iconSize={20}
          color="textSecondary"
          label={commonStrings.songActions(song.title)}
          onPress={openActions}
        />
      ) : (
        trailing
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.gutter,
    paddingRight: 10,
  },
  pressable: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.songRow,
    paddingVertical: spacing.xs,
  },
  dimmed: { opacity: opacities.disabled },
  text: { flex: 1 },
});
