<!doctype html>
<html lang="{{.Language}}">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <title>{{.Text.Subject}}</title>
    <style>
      @media (prefers-color-scheme: dark) {
        .page { background: #191714 !important; }
        .card { background: #26231e !important; border-color: #3e382f !important; }
        .text { color: #f3ecdd !important; }
        .muted { color: #b6ac99 !important; border-color: #3e382f !important; }
        .accent { color: #f2936a !important; }
        .marker { background: #6a5713 !important; }
        .button { background: #f2936a !important; color: #2a1206 !important; }
        .fold { border-color: #191714 #191714 #e9c070 #e9c070 !important; }
      }
    </style>
  </head>
  <body class="page" style="margin: 0; background: #f1eada">
    <div style="display: none; max-height: 0; overflow: hidden">{{.Text.Expiry}}</div>
    <table class="page" role="presentation" width="100%" cellpadding="0" cellspacing="0" style="background: #f1eada">
      <tr>
        <td align="center" style="padding: 32px 20px; font-family: 'Noto Sans', -apple-system, 'Segoe UI', Roboto, Arial, sans-serif">
          <table role="presentation" width="100%" cellpadding="0" cellspacing="0" style="max-width: 480px; text-align: left">
            <tr>
              <td class="accent" style="padding: 0 4px 16px; color: #ae431d; font: italic bold 30px/36px Georgia, serif">Dogear</td>
            </tr>
            <tr>
              <td class="card" style="background: #fffcf4; border-radius: 16px 0 16px 16px">
                <div class="fold" style="width: 0; margin-left: auto; border: 16px solid; border-color: #f1eada #f1eada #fae07a #fae07a"></div>
                <div style="padding: 4px 28px 28px">
                  <h1 class="text" style="margin: 0 0 12px; color: #26221c; font-size: 22px; line-height: 30px">
                    <span class="marker" style="background: #fae07a; border-radius: 4px; padding: 0 4px">{{.Text.Heading}}</span>
                  </h1>
                  <p class="text" style="margin: 0 0 24px; color: #26221c; font-size: 16px; line-height: 24px">{{.Text.Intro}}</p>
                  <a class="button" href="{{.Link}}" style="display: block; padding: 14px 20px; background: #ae431d; border-radius: 14px; color: #fffaf0; font-size: 16px; font-weight: 600; line-height: 24px; text-align: center; text-decoration: none">{{.Text.Button}}</a>
                  <p class="muted" style="margin: 12px 0 24px; color: #635b4d; font-size: 13px; line-height: 18px; text-align: center">{{.Text.Expiry}}</p>
                  <p class="muted" style="margin: 0; padding-top: 20px; border-top: 1px dashed #d9ceb5; color: #635b4d; font-size: 13px; line-height: 18px">
                    {{.Text.Fallback}}<br />
                    <a class="accent" href="{{.Link}}" style="color: #ae431d; word-break: break-all">{{.Link}}</a>
                  </p>
                </div>
              </td>
            </tr>
            <tr>
              <td class="muted" style="padding: 16px 4px 0; color: #635b4d; font-size: 13px; line-height: 18px">{{.Text.Footer}}</td>
            </tr>
          </table>
        </td>
      </tr>
    </table>
  </body>
</html>
