import { concurrently } from 'concurrently';
import { getMetroCommand } from './metro_command';

const apiPort = process.env.PORT || '3000';
const appPort = Number(process.env.APP_PORT || 8081);

const { result } = concurrently(
  [
    { name: 'server', command: 'npm run dev --silent --prefix server', env: { PORT: apiPort } },
    { name: 'app', ...getMetroCommand(apiPort, appPort) },
  ],
  { killOthersOn: ['failure', 'success'], prefixColors: ['yellow', 'cyan'] },
);

result.catch(() => {
  process.exitCode = 1;
});
