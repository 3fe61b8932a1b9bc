// Runs every step of a release build that needs no SDK.
import { spawnSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

const PROJECT_DIRECTORY = fileURLToPath(new URL('..', import.meta.url));
const PLATFORMS = ['ios', 'android'];
const HERMESC_PATH = path.join(
  PROJECT_DIRECTORY,
  'node_modules/hermes-compiler/hermesc',
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin',
  'hermesc',
);
// Every test login is in the fictional range 555-0100 to 555-0199.
const TEST_LOGIN_PATTERN = /\+1\d{3}55501\d{2}/;

const apiUrl = process.env.FONDLY_API_URL || 'https://api.fondly.example';

function runCommand(command, commandArguments) {
  const { status, stdout, error } = spawnSync(command, commandArguments, {
    cwd: PROJECT_DIRECTORY,
    env: { ...process.env, FONDLY_API_URL: apiUrl },
    encoding: 'utf8',
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  if (status !== 0) {
    throw new Error(
      `${command} ${commandArguments[0]} exited with status ${status}\n${error ?? stdout}`,
    );
  }
  return stdout;
}

function runReactNative(command, options = {}) {
  const flags = Object.entries(options).map(
    ([name, value]) => `--${name}=${value}`,
  );
  return runCommand('node_modules/.bin/react-native', [command, ...flags]);
}

function formatFileSize(filePath) {
  return `${(statSync(filePath).size / 1e6).toFixed(2)} MB`;
}

function checkAutolinking() {
  const { project, dependencies } = JSON.parse(runReactNative('config'));
  for (const platform of PLATFORMS) {
    if (!project[platform]) {
      throw new Error(`react-native config found no ${platform} project`);
    }
    const linkedCount = Object.values(dependencies).filter(
      dependency => dependency.platforms[platform],
    ).length;
    console.log(`${platform}: ${linkedCount} autolinked libraries`);
  }
}

function checkBundleContent(bundlePath, modulePaths) {
  const developmentModules = modulePaths.filter(modulePath =>
    /^(dev|test|\.\.)\//.test(path.relative(PROJECT_DIRECTORY, modulePath)),
  );
  if (developmentModules.length > 0) {
    throw new Error(
      `The bundle holds development modules: ${developmentModules.join(', ')}`,
    );
  }

  const code = readFileSync(bundlePath, 'utf8');
  const testLogin = code.match(TEST_LOGIN_PATTERN);
  if (testLogin) {
    throw new Error(`The bundle holds the test login ${testLogin[0]}`);
  }
  if (!code.includes(apiUrl)) {
    throw new Error(`The bundle does not hold FONDLY_API_URL (${apiUrl})`);
  }
}

function checkBundle(platform, outputDirectory) {
  const bundlePath = path.join(outputDirectory, `${platform}.js`);
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = `${bundlePath}.hbc`;

  // Like Gradle and Xcode, leave minification to hermesc.
  runReactNative('bundle', {
    platform,
    dev: false,
    minify: false,
    'entry-file': 'index.js',
    'bundle-output': bundlePath,
    'sourcemap-output': sourceMapPath,
    'assets-dest': outputDirectory,
  });
  const modulePaths = JSON.parse(readFileSync(sourceMapPath, 'utf8')).sources;
  checkBundleContent(bundlePath, modulePaths.filter(path.isAbsolute));

  runCommand(HERMESC_PATH, [
    '-emit-binary',
    '-O',
    '-w',
    '-output-source-map',
    `-out=${bytecodePath}`,
    bundlePath,
  ]);
  console.log(
    `${platform}: ${modulePaths.length} modules, ${formatFileSize(bundlePath)} of JavaScript, ${formatFileSize(bytecodePath)} of bytecode`,
  );
}

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'fondly-release-'));
try {
  checkAutolinking();
  for (const platform of PLATFORMS) {
    runReactNative('codegen', { platform, outputPath: outputDirectory });
    console.log(`${platform}: codegen passed`);
    checkBundle(platform, outputDirectory);
  }
} finally {
  rmSync(outputDirectory, { recursive: true, force: true });
}
