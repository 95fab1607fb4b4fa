/** What a browser shows after PayPal. The app's own window has the outcome, and closes this one when it can. */
export const RETURN_PAGE_HTML = `<!doctype html>
<html lang="en">
  <meta charset="utf-8" />
  <meta name="viewport" content="width=device-width, initial-scale=1" />
  <meta name="color-scheme" content="light dark" />
  <title>Back to Tuckin</title>
  <style>
    body { margin: 0; min-height: 100vh; display: grid; place-items: center; font: 16px/1.4 system-ui, sans-serif; }
    main { padding: 24px; text-align: center; }
  </style>
  <main>
    <h1>Back to Tuckin</h1>
    <p>You can close this window. Tuckin shows how your payment went.</p>
  </main>
</html>`;
