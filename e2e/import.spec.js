const { execFileSync } = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');

const { runPythonModule } = require('../dev/runner/privateStack');
const { signIn } = require('./support/app');
const { getMediaSessionTitle, waitForPosition } = require('./support/audio');
const { catalogueEditingTest: test, expect } = require('./support/fixtures');

const TITLES_BY_FILE_NAME = {
  '01.mp3': 'Prabhat Vandana',
  '02.flac': 'संध्या वंदना',
};

function writeTaggedAlbum(directory) {
  fs.mkdirSync(directory);
  Object.entries(TITLES_BY_FILE_NAME).forEach(([fileName, title], index) => {
    execFileSync('ffmpeg', [
      ...`-v error -f lavfi -i sine=frequency=${220 * (index + 1)}:duration=20`.split(
        ' ',
      ),
      ...['-metadata', `title=${title}`, '-metadata', 'album=Vandana'],
      path.join(directory, fileName),
    ]);
  });
}

test('a song imported from a directory plays when tapped on Home', async ({
  page,
  stack,
  listener,
}, testInfo) => {
  const directory = testInfo.outputPath('album');
  writeTaggedAlbum(directory);
  await runPythonModule(
    stack.env,
    'manjira',
    'import-directory',
    directory,
    '--language',
    'hi',
  );
  await signIn(page, listener);

  await page.getByRole('button', { name: /^संध्या वंदना,/ }).click();

  await waitForPosition(page, 2);
  expect(await getMediaSessionTitle(page)).toBe('संध्या वंदना');
});
