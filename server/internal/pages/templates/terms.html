{{define "head"}}<title>Terms of use · Dogear</title>{{end}}

{{define "body"}}
<header>{{template "icon"}} Dogear</header>
<main>
  <h1><span>Terms of use</span></h1>
  <p class="secondary">By using Dogear you accept these terms. “We” means {{.OperatorName}}, which runs this service.</p>
  <ul class="card">
    <li><strong>Your content stays yours.</strong> Import only what you have the right to use.</li>
    <li><strong>Summaries can be wrong.</strong> Tap the time to check what was said.</li>
    <li><strong>Pro renews until you cancel it</strong> in the App Store or Google Play.</li>
  </ul>

  <h2>Free and Pro</h2>
  <dl class="card">
    <dt>Free</dt>
    <dd>
      60 transcription minutes a day, reset at midnight, and five minutes of live captions to try, with ads. Each
      recording is rounded up to a whole minute. If transcription fails, you get the minutes back.
    </dd>
    <dt>Pro</dt>
    <dd>No daily limit, unlimited live captions and no ads, billed monthly or yearly.</dd>
  </dl>
  <p>On both plans a recording can be up to 4 hours long, and we limit how quickly requests can be sent.</p>

  <h2>Subscriptions</h2>
  <ul>
    <li>The App Store or Google Play shows the price and charges your account there when you confirm.</li>
    <li>
      Pro renews automatically for the same period. To stop it, cancel in your store’s subscription settings at least 24
      hours before the period ends. You keep Pro until then.
    </li>
    <li>The store decides on refunds. A refund ends Pro.</li>
    <li>A subscription applies to one Dogear account at a time. Restoring it on another account moves it there.</li>
    <li>Deleting your data or the app does not cancel a subscription.</li>
  </ul>

  <h2>Your content</h2>
  <p>
    You allow us to store and process your links and transcripts only to provide Dogear to you, as the
    <a href="/privacy">privacy page</a> describes. Respect copyright and the terms of the sites you link to, and get
    people’s consent before you record or caption them where the law requires it.
  </p>

  <h2>Accuracy</h2>
  <p>
    Transcripts, summaries, quizzes, answers and translations are made automatically and can contain mistakes. Check the
    recording before you quote them or rely on them for a medical, legal or financial decision.
  </p>

  <h2>Fair use</h2>
  <p>
    Do not use Dogear to break the law, get around its limits, reach other people’s data or disrupt the service. We may
    suspend an account that does.
  </p>

  <h2>Availability and liability</h2>
  <p>
    Dogear is provided as it is. It may be unavailable at times, and some links cannot be imported. Your library lives
    on your phone, so export what you cannot afford to lose. As far as the law allows, we are not liable for indirect
    losses. Nothing here limits your rights as a consumer.
  </p>

  <h2>Changes and contact</h2>
  <p>
    You can stop at any time with <strong>Settings › Delete all my data</strong>. When these terms change, the new
    version appears on this page. Questions go to {{template "contact" .}}.
  </p>
</main>
<footer><a href="/privacy">Privacy</a></footer>
{{end}}
