import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { resolveUrl } from '../../api/urls';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useServices } from '../../hooks/useServices';
import { commonStrings } from '../../strings/common';
import { playerStrings } from '../../strings/player';
import { CircleAlert, CloudOff, RotateCw } from '../../theme/icons';
import { radii, spacing } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';

const strings = playerStrings.videos;
// YouTube requires an embedded player of at least 200 by 200.
const MIN_PLAYER_HEIGHT = 200;
const VIDEO_ASPECT_RATIO = 16 / 9;

export function VideoPlayer({ video }) {
  const { platform, apiBaseUrl } = useServices();
  const { colors } = useTheme();
  const isOnline = useIsOnline();
  const playerWidth = useWindowDimensions().width - 2 * spacing.barInset;
  const height = Math.max(MIN_PLAYER_HEIGHT, playerWidth / VIDEO_ASPECT_RATIO);
  // A web view reports no error for a frame that fails to load.
  const [hasFailed, setHasFailed] = useState(!isOnline);

  return (
    <View style={styles.container}>
      {hasFailed ? (
        <View
          style={[
            styles.frame,
            styles.error,
            { minHeight: height, backgroundColor: colors.fill },
          ]}
        >
          <Icon
            icon={isOnline ? CircleAlert : CloudOff}
            size={28}
            color="accent"
          />
          <AppText role="alert" variant="rowTitle">
            {isOnline ? strings.playbackError : commonStrings.offlineTitle}
          </AppText>
          <Button
            icon={RotateCw}
            label={commonStrings.tryAgain}
            onPress={() => setHasFailed(!isOnline)}
          />
        </View>
      ) : (
        <platform.VideoView
          embedUrl={resolveUrl(apiBaseUrl, video.embedUrl)}
          title={video.title}
          onError={() => setHasFailed(true)}
          style={[styles.frame, { height, backgroundColor: colors.scrim }]}
        />
      )}
      <View style={styles.caption}>
        <AppText role="heading" variant="cardTitle" numberOfLines={2}>
          {video.title}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {strings.musicPaused}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.md, paddingVertical: spacing.sm },
  frame: {
    marginHorizontal: spacing.barInset,
    borderRadius: radii.card,
    overflow: 'hidden',
  },
  error: { alignItems: 'center', justifyContent: 'center', gap: spacing.sm },
  caption: { paddingHorizontal: spacing.gutter },
});
