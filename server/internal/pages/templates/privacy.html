{{define "head"}}<title>Privacy · Dogear</title>{{end}}

{{define "body"}}
<header>{{template "icon"}} Dogear</header>
<main>
  <h1><span>Privacy</span></h1>
  <p class="secondary">What Dogear does with your data. “We” means {{.OperatorName}}, which runs this service.</p>
  <ul class="card">
    <li><strong>Your recordings stay on your phone.</strong> Speech is turned into text there.</li>
    <li><strong>Transcript text goes to our server</strong> for summaries, quizzes and chat, not to an outside AI service.</li>
    <li><strong>No tracking.</strong> The app has no analytics and no ad network.</li>
    <li><strong>You can delete everything</strong> in Settings, at any time.</li>
  </ul>

  <h2>On your phone</h2>
  <p>
    The app keeps your imported files and videos, transcripts, summaries, quiz scores, chats and settings. It imports only
    the files and videos that you pick. The microphone, or the sound of other apps, is used only while live captions are
    running, and that sound is neither saved nor sent.
  </p>

  <h2>On our server</h2>
  <dl class="card">
    <dt>Account</dt>
    <dd>
      Your email address, if you sign in, and the identifier that Apple or Google gives us if you use them. A guest
      account has neither. Kept until you delete your data.
    </dd>
    <dt>Device and usage</dt>
    <dd>
      A scrambled form of your device’s ID, its time zone, and the minutes and caption seconds you have used. We need
      these to count the free allowance.
    </dd>
    <dt>Transcripts</dt>
    <dd>
      Each item’s title, length, language and transcript, with the summaries and quiz questions written from it. Kept
      until you delete the item.
    </dd>
    <dt>Links</dt>
    <dd>
      When you paste a link, our server visits it and fetches its audio, subtitles and thumbnail. The audio is deleted
      within 7 days, and the rest when you delete the item.
    </dd>
    <dt>Chat and live captions</dt>
    <dd>Your messages and the caption text are sent to be answered or translated. We do not store them.</dd>
    <dt>Subscription</dt>
    <dd>The store’s reference for your subscription and when it ends. We never see your payment details.</dd>
    <dt>Technical records</dt>
    <dd>
      The kind, time and result of each request, with your account’s random ID. Your IP address is held for up to an
      hour to limit sign-in attempts.
    </dd>
  </dl>
  <p>
    We use this data to provide Dogear and to protect it from abuse. We do not sell it, and we do not train models on it.
    Everything between the app and our server is encrypted in transit.
  </p>

  <h2>Who else is involved</h2>
  <p>
    Apple or Google handles your payment, and your sign-in if you choose theirs. Our mail provider delivers sign-in
    links, and our hosting provider runs the machines. The site behind a link sees our server, not your phone.
  </p>

  <h2>Deleting your data</h2>
  <p>
    <strong>Settings › Delete all my data</strong> wipes the app and removes your account, transcripts and stored media
    from our server. If you are offline, the request is sent when you reconnect. You can also write to
    {{template "contact" .}}.
  </p>
  <p>
    Two things remain for a while, without any link to your account. Usage counts stay under the scrambled device ID for
    at most 30 days, so that deleting does not restart the free allowance. The reference of a refunded or replaced
    subscription stays until its period would have ended.
  </p>
  <p>Deleting your data does not cancel Pro. Cancel it in the App Store or Google Play.</p>

  <h2>Your rights</h2>
  <p>
    You can ask for a copy of your data, have it corrected or deleted, or object to its use. Write to
    {{template "contact" .}}. You can also complain to the data protection authority where you live.
  </p>
</main>
<footer><a href="/terms">Terms of use</a></footer>
{{end}}
