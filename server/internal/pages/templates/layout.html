<!doctype html>
<html lang="{{.Language}}">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <meta name="theme-color" content="#F1EADA" media="(prefers-color-scheme: light)" />
    <meta name="theme-color" content="#191714" media="(prefers-color-scheme: dark)" />
    {{template "head" .}}
    <style>
      {{template "style.css"}}
    </style>
  </head>
  <body>
    {{template "body" .}}
  </body>
</html>

{{define "icon"}}
<svg class="icon" viewBox="0 0 1024 1024" aria-hidden="true">
  <rect width="1024" height="1024" rx="230" fill="#AE431D" />
  <path fill="#FFFAF0" d="M320 196H572L768 392V764A64 64 0 0 1 704 828H320A64 64 0 0 1 256 764V260A64 64 0 0 1 320 196Z" />
  <path fill="#F7D353" d="M572 196L768 392H628A56 56 0 0 1 572 336Z" />
  <path fill="#AE431D" d="M422 474V682Q422 718 453 700L625 596Q654 578 625 560L453 456Q422 438 422 474Z" />
</svg>
{{end}}

{{define "contact"}}<a href="mailto:{{.OperatorEmail}}">{{.OperatorEmail}}</a>{{end}}
