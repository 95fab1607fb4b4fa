import { concurrently } from 'concurrently';
import { OFFLINE_EXPO_ENVIRONMENT } from './expo_cli';

const apiPort = process.env.PORT || '3000';
const appPort = Number(process.env.APP_PORT || 8081);

const { result } = concurrently(
  [
    { name: 'server', command: 'npm run dev --silent --prefix server', env: { PORT: apiPort } },
    {
      name: 'app',
      command: `expo start --dev-client --scheme tuckin --port ${appPort} dev`,
      env: { ...OFFLINE_EXPO_ENVIRONMENT, EXPO_PUBLIC_DEV_API_PORT: apiPort },
    },
  ],
  { killOthersOn: ['failure', 'success'], prefixColors: ['yellow', 'cyan'] },
);

result.catch(() => {
  process.exitCode = 1;
});
