// Generates server/openapi.json and src/api/schema.d.ts. With --check, fails if either is stale instead.
const fs = require('node:fs');
const { captureCommand, resolveProjectPath } = require('./runCommand');

const isCheck = process.argv.includes('--check');

function updateFile(relativePath, content) {
  const filePath = resolveProjectPath(relativePath);
  if (!isCheck) {
    fs.writeFileSync(filePath, content);
  } else if (fs.readFileSync(filePath, 'utf8') !== content) {
    console.error(`${relativePath} is stale. Run \`npm run api:generate\`.`);
    process.exitCode = 1;
  }
}

updateFile(
  'server/openapi.json',
  captureCommand(
    resolveProjectPath('server/.venv/bin/python'),
    ['-m', 'manjira', 'export-openapi'],
    { cwd: resolveProjectPath('server') },
  ),
);
updateFile(
  'src/api/schema.d.ts',
  captureCommand('npx', ['openapi-typescript', 'server/openapi.json']),
);
