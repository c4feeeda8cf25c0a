import { StyleSheet } from 'react-native';

import { useRowLineCount } from '../songs/useRowLineCount';
import { AppText } from '../ui/AppText';
import { Artwork } from '../ui/Artwork';
import { PressableScale } from '../ui/PressableScale';

/** Square artwork above a title and a subtitle. Other props go to the pressable. */
export function ArtworkCard({
  id,
  artworkUrl,
  title,
  titleColor,
  titleLineCount,
  subtitle,
  isUnavailable,
  ...pressableProps
}) {
  const lineCount = useRowLineCount();
  return (
    <PressableScale
      aria-label={[title, subtitle].filter(Boolean).join(', ')}
      {...pressableProps}
    >
      <Artwork
        id={id}
        url={artworkUrl}
        size="card"
        isUnavailable={isUnavailable}
        style={styles.artwork}
      />
      <AppText
        variant="chip"
        color={titleColor}
        numberOfLines={titleLineCount ?? lineCount}
      >
        {title}
      </AppText>
      <AppText variant="caption" color="textSecondary" numberOfLines={1}>
        {subtitle}
      </AppText>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  artwork: { marginBottom: 6 },
});
