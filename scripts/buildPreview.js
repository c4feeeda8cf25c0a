// Writes a production build of the browser preview to dist/preview/, which the dev API serves under /preview/.
const fs = require('node:fs');
const path = require('node:path');
const { resolveProjectPath, runCommand } = require('./runCommand');

const outputDirectory = resolveProjectPath('dist/preview');
fs.mkdirSync(resolveProjectPath('dist'), { recursive: true });
// The previous build keeps being served until the new one is complete.
const buildDirectory = fs.mkdtempSync(`${outputDirectory}-`);

try {
  runCommand('npx', [
    'expo',
    'export:embed',
    '--platform=web',
    '--dev=false',
    '--minify=true',
    '--entry-file=dev/preview/index.js',
    `--bundle-output=${path.join(buildDirectory, 'bundle.js')}`,
    `--assets-dest=${buildDirectory}`,
  ]);

  const page = fs.readFileSync(
    resolveProjectPath('dev/preview/public/index.html'),
    'utf8',
  );
  fs.writeFileSync(
    path.join(buildDirectory, 'index.html'),
    page.replace(/<script src="[^"]+"/, '<script src="bundle.js"'),
  );
  fs.cpSync(
    resolveProjectPath('assets/fonts'),
    path.join(buildDirectory, 'fonts'),
    { recursive: true },
  );

  fs.rmSync(outputDirectory, { recursive: true, force: true });
  fs.renameSync(buildDirectory, outputDirectory);
} finally {
  fs.rmSync(buildDirectory, { recursive: true, force: true });
}
