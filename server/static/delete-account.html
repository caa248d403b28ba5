<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta http-equiv="Content-Security-Policy" content="default-src 'self'; form-action 'none'" />
    <title>Delete your account · Pullthru</title>
    <link rel="stylesheet" href="pages.css" />
    <script type="module" src="delete-account.js"></script>
  </head>
  <body>
    <header>
      <span class="brand">Pullthru</span>
      <nav>
        <a href="terms">Terms</a>
        <a href="privacy">Privacy</a>
        <a href="delete-account" aria-current="page">Delete account</a>
      </nav>
    </header>
    <main>
      <h1>Delete your account</h1>
      <p class="lead">
        This erases your email address, rigs, trips and routes from Pullthru, and signs out all your phones. It can't be
        undone.
      </p>
      <aside>
        <h2>Cancel Pro separately</h2>
        <p>
          Store billing continues until you cancel in the
          <a href="https://apps.apple.com/account/subscriptions">App Store</a> or on
          <a href="https://play.google.com/store/account/subscriptions">Google Play</a>.
        </p>
      </aside>
      <form id="email-form">
        <label for="email">Email address</label>
        <input id="email" type="email" autocomplete="email" required />
        <p role="alert"></p>
        <button>Email me a code</button>
      </form>
      <form id="code-form" hidden>
        <label for="code">6-digit code from the email</label>
        <input id="code" inputmode="numeric" autocomplete="one-time-code" required />
        <p role="alert"></p>
        <button class="destructive">Delete my account</button>
      </form>
      <p id="confirmation" class="confirmation" tabindex="-1" hidden>
        Your account is deleted. To remove the copies on a phone, uninstall the app.
      </p>
      <h2>Never signed in?</h2>
      <p>We have no email address for you. In the app, open Settings to delete your data.</p>
    </main>
  </body>
</html>
