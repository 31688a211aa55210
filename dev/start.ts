/** Starts one Metro server for the phone app and the browser preview. Arguments go to Expo. */
import { spawn } from 'node:child_process';
import { parseArgs } from 'node:util';

const DEFAULT_PORT = '8081';

const { values } = parseArgs({
  options: { port: { type: 'string', short: 'p', default: DEFAULT_PORT } },
  strict: false,
});
const port = String(values.port);

console.log(`Browser preview:  http://localhost:${port}/preview/`);
console.log(`With sample data: http://localhost:${port}/preview/?scenario=sample\n`);

const nodeArguments = ['--require', require.resolve('./promiseWithResolvers.cjs')];
const expoCliPath = require.resolve('expo/bin/cli');
const expoArguments = ['start', '--go', '--port', port, ...process.argv.slice(2)];
const expo = spawn(process.execPath, [...nodeArguments, expoCliPath, ...expoArguments], {
  stdio: 'inherit',
  env: {
    ...process.env,
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    EXPO_UNSTABLE_BONJOUR: '0',
    EXPO_PUBLIC_FOLDER: 'dev/served',
  },
});

process.on('SIGTERM', () => expo.kill());
expo.on('exit', (exitCode) => process.exit(exitCode ?? 0));
