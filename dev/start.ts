// Starts the server, Metro and the browser preview. When one exits, the others are stopped.
import concurrently from 'concurrently';
import { apiPort, metroPort, previewPort } from './ports.mts';

console.log(`Preview      http://localhost:${previewPort}
API          http://localhost:${apiPort}
Metro        http://localhost:${metroPort}
Test logins  dev/accounts.json
`);

const { result } = concurrently(
  [
    { name: 'server', command: `go -C server run ./dev -port ${apiPort}` },
    { name: 'metro', command: `react-native start --port ${metroPort} --no-interactive` },
    { name: 'preview', command: 'vite --config dev/preview/vite.config.mts --logLevel warn' },
  ],
  { killOthersOn: ['failure', 'success'] },
);

result.catch(() => {
  process.exitCode = 1;
});
