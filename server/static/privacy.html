<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta http-equiv="Content-Security-Policy" content="default-src 'self'; form-action 'none'" />
    <title>Privacy Policy · Pullthru</title>
    <link rel="stylesheet" href="pages.css" />
  </head>
  <body>
    <header>
      <span class="brand">Pullthru</span>
      <nav>
        <a href="terms">Terms</a>
        <a href="privacy" aria-current="page">Privacy</a>
        <a href="delete-account">Delete account</a>
      </nav>
    </header>
    <main>
      <h1>Privacy Policy</h1>
      <p class="lead">We store what it takes to plan your trips and keep them on your phones. We don't sell it.</p>
      <h2>What we store</h2>
      <dl>
        <dt>Rigs and trips</dt>
        <dd>
          With their stops and arrival times, until you delete them. If you never sign in, they are deleted after 400
          days without use.
        </dd>
        <dt>Planned routes</dt>
        <dd>While a trip uses them, and for 90 days after that trip was last changed or deleted.</dd>
        <dt>Your email address</dt>
        <dd>Only if you sign in, and only to send you sign-in codes.</dd>
        <dt>Sign-in records</dt>
        <dd>
          A hashed token for each signed-in phone. To stop abuse, we also count sign-in attempts by hashed email and
          network address, for about a day.
        </dd>
      </dl>
      <h2>Your location</h2>
      <p>
        Pullthru asks before it uses your location, and you can turn that off in your phone's settings. Guidance runs on
        the phone. Your position is sent to us when you search or explore nearby, and when a trip or route uses where you
        are, in which case it is saved with that trip or route. We don't store your searches.
      </p>
      <h2>Who else is involved</h2>
      <p>
        Our routing, search and weather services get the places or words that you ask about, without your email address.
        Our mail provider delivers sign-in codes. Google draws the map, under the
        <a href="https://policies.google.com/privacy">Google Privacy Policy</a>. Your app store takes payments, so we
        never see your card.
      </p>
      <h2>Deleting your data</h2>
      <p>
        In the app, open Settings and choose Delete account, or <a href="delete-account">delete your account here</a>.
        Your email address, rigs, trips and routes are erased at once.
      </p>
    </main>
  </body>
</html>
