import { View } from 'react-native';
import { WebView } from 'react-native-webview';

// YouTube refuses to play (errors 152 and 153) unless the referrer identifies the app.
// The host is the application id.
const BASE_URL = 'https://app.manjira/';
const EMBED_PAGE_URLS = [BASE_URL, 'about:blank', 'about:srcdoc'];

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

/** An https page cannot frame an http one, which only debug builds can load at all. */
function buildSource(embedUrl, title) {
  return embedUrl.startsWith('https:')
    ? { html: buildEmbedPage(embedUrl, title), baseUrl: BASE_URL }
    : { uri: embedUrl };
}

function isNavigationAllowed({ url }, embedUrl) {
  const isVideoOrigin = url.startsWith(`${new URL(embedUrl).origin}/`);
  return EMBED_PAGE_URLS.includes(url) || isVideoOrigin;
}

export function VideoView({ embedUrl, title, onError, style }) {
  return (
    <View style={style}>
      <WebView
        source={buildSource(embedUrl, title)}
        accessibilityLabel={title}
        allowsFullscreenVideo
        allowsInlineMediaPlayback
        mediaPlaybackRequiresUserAction={false}
        scrollEnabled={false}
        // A URL outside the whitelist would be handed to another app without reaching the check below.
        originWhitelist={['*']}
        onShouldStartLoadWithRequest={request =>
          isNavigationAllowed(request, embedUrl)
        }
        // Without this handler, iOS loads a target="_blank" link in place of the video.
        onOpenWindow={() => {}}
        onError={onError}
        onHttpError={onError}
      />
    </View>
  );
}
