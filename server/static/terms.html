<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta http-equiv="Content-Security-Policy" content="default-src 'self'; form-action 'none'" />
    <title>Terms of Use · Pullthru</title>
    <link rel="stylesheet" href="pages.css" />
  </head>
  <body>
    <header>
      <span class="brand">Pullthru</span>
      <nav>
        <a href="terms" aria-current="page">Terms</a>
        <a href="privacy">Privacy</a>
        <a href="delete-account">Delete account</a>
      </nav>
    </header>
    <main>
      <h1>Terms of Use</h1>
      <p class="lead">Pullthru helps you plan trips for your RV. By using it, you agree to these terms.</p>
      <aside>
        <h2>Posted signs come first</h2>
        <p>Signs, clearances and weight limits override what Pullthru shows.</p>
      </aside>
      <h2>You are the driver</h2>
      <p>
        We check routes against the dimensions you enter and the limits on the map. Maps, positions and forecasts can be
        missing, out of date or wrong, so you use route guidance at your own risk. Measure your rig loaded, watch the
        road, and don't handle the phone while driving.
      </p>
      <h2>Stops</h2>
      <p>
        A listed stop is not a booking or permission to stay. Check hours, fees and overnight rules with the place
        itself.
      </p>
      <h2>Pullthru Pro</h2>
      <p>
        Pro is an optional monthly or annual subscription, billed by your app store at the price shown before you buy. A
        free trial turns into a paid plan, and a plan renews, unless you cancel in the store at least 24 hours before it
        ends. The store handles refunds.
      </p>
      <h2>Maps and data</h2>
      <p>
        The map is drawn by Google Maps, and your use of it is subject to the
        <a href="https://maps.google.com/help/terms_maps/">Google Maps Additional Terms of Service</a> and the
        <a href="https://policies.google.com/privacy">Google Privacy Policy</a>. Roads, limits and places are
        <a href="https://www.openstreetmap.org/copyright">© OpenStreetMap contributors</a>, under the Open Database
        License. Forecasts come from the US National Weather Service.
      </p>
      <h2>No warranty</h2>
      <p>
        Pullthru is provided as is. As far as the law allows, we are not liable for damage, fines or losses that come
        from using it. Don't disrupt the service or use another person's account.
      </p>
      <h2>Your data</h2>
      <p>
        Your rigs and trips are yours. The <a href="privacy">Privacy Policy</a> says what we store, and you can
        <a href="delete-account">delete it</a> at any time.
      </p>
    </main>
  </body>
</html>
