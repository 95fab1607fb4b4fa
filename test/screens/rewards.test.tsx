import { screen, waitFor } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { shareAsync } from 'expo-sharing';
import { createScenario, createUser, deliverOrder, placeOrder } from '../support/api_fixtures';
import { openApp, pressControl, server, typeText } from '../support/app_harness';
import { openCheckout } from '../support/checkout_actions';
import { createPromotion } from '../support/payment_fixtures';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('react-native-view-shot', () => {
  const scheme = jest.requireActual('react-native').Platform.OS === 'android' ? 'file://' : '';
  return { captureRef: async () => `${scheme}/cache/card.png` };
});

describe('a promotion', () => {
  it('that is tapped on Home is applied at checkout', async () => {
    const scenario = await createScenario(server.url);
    await createPromotion(scenario, { title: 'Tap treat' });
    await openApp(scenario.customer);
    await pressControl('Use offer: Tap treat, $2.00 off');
    await pressControl('Add Margherita');
    await pressControl(/^View cart/);
    expect(await screen.findByRole('button', { name: 'Place order, $8.00' })).toBeOnTheScreen();
  });

  it('is applied by its typed code', async () => {
    const scenario = await createScenario(server.url);
    await createPromotion(scenario, { code: 'TYPED' });
    await openCheckout(scenario);
    await pressControl(/^Promo code/);
    await typeText('Enter a code', ' typed ');
    await pressControl('Apply code');
    expect(await screen.findByText('TYPED saves you $2.00')).toBeOnTheScreen();
  });

  it('says why a typed code does not apply', async () => {
    const scenario = await createScenario(server.url);
    const { code } = await createPromotion(scenario, { minLevel: 'platinum' });
    await openCheckout(scenario);
    await pressControl(/^Promo code/);
    await typeText('Enter a code', code);
    await pressControl('Apply code');
    expect(await screen.findByText('That offer unlocks at Platinum.')).toBeOnTheScreen();
  });

  it('that does not apply does not hold up the order', async () => {
    const scenario = await createScenario(server.url);
    await createPromotion(scenario, { minSubtotal: 1500 });
    await openCheckout(scenario);
    await pressControl(/^Promo code/);
    await pressControl(/Lunch treat/, 'radio');
    await screen.findByText(/Add \$5.00 more to use that offer/);
    await pressControl('Place order, $10.00');
    expect(await screen.findByText('Receipt')).toBeOnTheScreen();
  });

  it('of the next level is shown in Wallet', async () => {
    const scenario = await createScenario(server.url);
    await createPromotion(scenario, { title: 'Golden hour', minLevel: 'gold' });
    await openApp(scenario.customer, '/wallet');
    expect(await screen.findByText('$2.00 off · Golden hour')).toBeOnTheScreen();
  });
});

describe('a referral code', () => {
  async function enterCodeInWallet(user, referralCode) {
    await openApp(user, '/wallet');
    await pressControl(/^Invited by a friend/);
    await typeText('Referral code', referralCode);
    await pressControl('Use this code');
  }

  it('is shared as a picture', async () => {
    await openApp(await createUser(server.url), '/wallet');
    await pressControl('Share invitation');
    await waitFor(() =>
      expect(shareAsync).toHaveBeenCalledWith(
        'file:///cache/card.png',
        expect.objectContaining({ mimeType: 'image/png' }),
      ),
    );
  });

  it('is copied with its link', async () => {
    const user = await createUser(server.url);
    await openApp(user, '/wallet');
    await pressControl('Copy invitation');
    expect(setStringAsync).toHaveBeenCalledWith(expect.stringContaining(`${server.url}/invite/${user.referralCode}`));
  });

  it('is entered in Wallet', async () => {
    await enterCodeInWallet(await createUser(server.url), (await createUser(server.url)).referralCode);
    expect(await screen.findByText('Your $2.00 reward arrives with your first order.')).toBeOnTheScreen();
  });

  it('is refused to its owner', async () => {
    const user = await createUser(server.url);
    await enterCodeInWallet(user, user.referralCode);
    expect(await screen.findByText(/That's your own code/)).toBeOnTheScreen();
  });

  it('is taken from an invitation link while signed in', async () => {
    const referrer = await createUser(server.url);
    const invitee = await createUser(server.url);
    await openApp(invitee, `/invite/${referrer.referralCode}`);
    await pressControl('Accept invitation');
    await screen.findByText(/^Code added/);
    expect((await invitee.api.get('/me')).referredBy).toBe(referrer.id);
  });
});

describe('a celebration', () => {
  async function deliverOrderWhileOpen(scenario) {
    const order = await placeOrder(scenario);
    await openApp(scenario.customer);
    await screen.findByRole('button', { name: /^Track your order/ });
    await deliverOrder(scenario, order);
  }

  it('names the cashback', async () => {
    await deliverOrderWhileOpen(await createScenario(server.url));
    expect(await screen.findByText('You earned $0.10 back')).toBeOnTheScreen();
  });

  it('names a new level', async () => {
    const scenario = await createScenario(server.url);
    for (let orderCount = 0; orderCount < 19; orderCount += 1) await deliverOrder(scenario, await placeOrder(scenario));
    await deliverOrderWhileOpen(scenario);
    expect(await screen.findByText("You've reached Gold!")).toBeOnTheScreen();
  });
});
