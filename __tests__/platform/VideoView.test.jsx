import { render, screen } from '@testing-library/react-native';
import { VideoView } from '../../src/platform/VideoView';

jest.mock('react-native-webview', () => ({
  WebView: require('react-native').View,
}));

const EMBED_URL = 'https://videos.example/embed/1';

function renderWebViewProps({ embedUrl = EMBED_URL, title = 'Trailer' } = {}) {
  render(<VideoView embedUrl={embedUrl} title={title} />);
  return screen.getByLabelText(title).props;
}

test('the embed page sends the application id as its referrer', () => {
  const { source } = renderWebViewProps();

  expect(source.baseUrl).toBe('https://app.manjira/');
  expect(source.html).toContain(
    'referrerpolicy="strict-origin-when-cross-origin"',
  );
});

test('a title is text, never markup', () => {
  const { source } = renderWebViewProps({ title: '"><script>' });

  expect(source.html).not.toContain('<script>');
});

test('an http embed loads directly, since it cannot be framed', () => {
  const embedUrl = 'http://localhost:8000/videos/1.html';

  expect(renderWebViewProps({ embedUrl }).source).toEqual({ uri: embedUrl });
});

test.each([
  [EMBED_URL, true],
  ['https://app.manjira/', true],
  ['about:blank', true],
  ['https://videos.example.other.example/', false],
  ['intent://videos.example/#Intent;end', false],
])('navigation to %s is allowed: %s', (url, isAllowed) => {
  const { onShouldStartLoadWithRequest } = renderWebViewProps();

  expect(onShouldStartLoadWithRequest({ url })).toBe(isAllowed);
});
