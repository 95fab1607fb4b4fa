import { init } from '@sentry/react-native';
import { startSentry } from '@/lib/errors/sentry_reporter';

jest.mock('@sentry/react-native', () => ({ init: jest.fn(), captureException: jest.fn() }));

it('sends a crash without the user, the URL or breadcrumbs', () => {
  startSentry('https://key@sentry.example/1');
  const [{ beforeSend }] = init.mock.lastCall;
  const event = {
    message: 'Crash',
    user: { ip_address: '192.0.2.1' },
    request: { url: '/venues?lat=1' },
    breadcrumbs: [{ message: 'Typed' }],
  };
  expect(beforeSend(event)).toEqual({ message: 'Crash' });
});
