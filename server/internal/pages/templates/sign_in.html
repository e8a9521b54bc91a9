{{define "head"}}
<title>Dogear</title>
<meta name="robots" content="noindex" />
{{with .AppURL}}<meta http-equiv="refresh" content="0; url={{.}}" />{{end}}
{{end}}

{{define "body"}}
<main class="card dialog">
  {{template "icon"}}
  {{if .AppURL}}
  <h1><span>{{.Text.Heading}}</span></h1>
  <p>{{.Text.Intro}}</p>
  <a class="button" href="{{.AppURL}}">{{.Text.Button}}</a>
  <p class="secondary">{{.Text.OtherDevice}}</p>
  {{else}}
  <h1><span>{{.Text.IncompleteHeading}}</span></h1>
  <p>{{.Text.IncompleteIntro}}</p>
  {{end}}
</main>
<footer><a href="/terms">{{.Text.Terms}}</a><a href="/privacy">{{.Text.Privacy}}</a></footer>
{{end}}
