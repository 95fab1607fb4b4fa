import { Router } from 'express';
import type { FakeOrder, FakePayPalAccount } from './fake_paypal_account.ts';

function renderApprovalPage({ id, amount, isGuestCheckout }: FakeOrder): string {
  const price = Number(amount.value).toLocaleString('en', { style: 'currency', currency: amount.currency_code });
  return `<!doctype html>
<html lang="en">
  <meta charset="utf-8" />
  <meta name="viewport" content="width=device-width, initial-scale=1" />
  <title>Test payment</title>
  <style>
    body { margin: 0; min-height: 100vh; display: grid; place-items: center; background: #f1f4f9; color: #0c1c3d; font: 16px/1.4 system-ui, sans-serif; }
    main { box-sizing: border-box; width: min(92vw, 400px); padding: 28px; border-radius: 20px; background: #fff; text-align: center; }
    h1 { margin: 0 0 20px; font-size: 40px; }
    p, small { color: #4a5670; }
    strong { display: block; padding: 16px; border: 1px solid #d5dbe7; border-radius: 12px; }
    button { width: 100%; margin-top: 20px; padding: 15px; border: 0; border-radius: 999px; background: #0544b5; color: #fff; font: inherit; font-weight: 700; cursor: pointer; }
    a { display: block; padding: 15px; color: #0544b5; font-weight: 600; text-decoration: none; }
  </style>
  <main>
    <p>Pay Tuckin</p>
    <h1>${price}</h1>
    <strong>${isGuestCheckout ? 'Test card ending in 1111' : 'Test PayPal balance'}</strong>
    <form method="post"><button>Approve</button></form>
    <a href="/checkoutnow/${id}/cancel">Cancel</a>
    <small>This page stands in for PayPal, and no money moves. It declines 20,000 minor units or more.</small>
  </main>
</html>`;
}

export function createApprovalRouter(account: FakePayPalAccount): Router {
  return Router()
    .get('/checkoutnow/:id', (request, response) => {
      response.send(renderApprovalPage(account.getOrder(request.params.id)));
    })
    .post('/checkoutnow/:id', (request, response) => {
      response.redirect(303, account.approveOrder(request.params.id).returnUrl);
    })
    .get('/checkoutnow/:id/cancel', (request, response) => {
      response.redirect(303, account.getOrder(request.params.id).cancelUrl);
    });
}
