import { View } from 'react-native';
import { WebView } from 'react-native-webview';

// YouTube refuses to play (errors 152 and 153) unless the referrer identifies the app.
const BASE_URL = 'https://app.manjira/';

const escapeAttribute = text =>
  text.replace(/[&"<>]/g, character => `&#${character.charCodeAt(0)};`);

function buildEmbedPage(embedUrl, title) {
  return `<!doctype html>
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="referrer" content="strict-origin-when-cross-origin">
<style>html, body, iframe { display: block; width: 100%; height: 100%; margin: 0; border: 0; background: #000; }</style>
<iframe src="${escapeAttribute(embedUrl)}" title="${escapeAttribute(title)}"
  referrerpolicy="strict-origin-when-cross-origin"
  allow="autoplay; encrypted-media; fullscreen"></iframe>`;
}

export function VideoView({ embedUrl, title, onError, style }) {
  return (
    <View style={style}>
      <WebView
        source={{ html: buildEmbedPage(embedUrl, title), baseUrl: BASE_URL }}
        accessibilityLabel={title}
        allowsFullscreenVideo
        allowsInlineMediaPlayback
        mediaPlaybackRequiresUserAction={false}
        scrollEnabled={false}
        onError={onError}
        onHttpError={onError}
      />
    </View>
  );
}
