// Gradle and Xcode run this with plain Node before a release build. It checks the file that
// react-native-config compiles into the app: ENVFILE, or .env by default.
const { existsSync, readFileSync } = require('node:fs');
const { resolve } = require('node:path');
const { parseEnv } = require('node:util');

const projectDirectory = resolve(__dirname, '..');

function readEnvironmentFile(fileName) {
  return parseEnv(readFileSync(resolve(projectDirectory, fileName), 'utf8'));
}

function listErrors(fileName) {
  if (!existsSync(resolve(projectDirectory, fileName))) {
    return [`${fileName} does not exist`];
  }
  const values = readEnvironmentFile(fileName);
  const exampleValues = readEnvironmentFile('.env.example');
  const errors = Object.keys(values)
    .filter(name => !(name in exampleValues))
    .map(name => `${name} is not in .env.example, and would be compiled into the app`);

  const apiUrl = values.API_URL ?? '';
  if (!apiUrl.startsWith('https://') || !URL.canParse(apiUrl)) {
    errors.push(`API_URL must be an https URL in a release build, got "${apiUrl}"`);
  }
  return errors;
}

for (const error of listErrors(process.env.ENVFILE || '.env')) {
  // Xcode shows a line with this prefix as a build error.
  console.error(`error: ${error}`);
  process.exitCode = 1;
}
