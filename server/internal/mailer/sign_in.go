package mailer

import (
	"crypto/rand"
	_ "embed"
	"fmt"
	"html/template"
	netmail "net/mail"
	"strings"

	"github.com/go-mail/mail/v2"
)

const defaultLanguage = "en"

//go:embed sign_in.html
var signInHTML string

var signInTemplate = template.Must(template.New("sign_in").Parse(signInHTML))

type signInText struct {
	Subject  string
	Heading  string
	Intro    string
	Button   string
	Expiry   string
	Fallback string
	Footer   string
}

var signInTextByLanguage = map[string]signInText{
	"en": {
		Subject:  "Your Dogear sign-in link",
		Heading:  "Your sign-in link",
		Intro:    "Open this link on the phone that has Dogear, and you're in. No password needed.",
		Button:   "Sign in to Dogear",
		Expiry:   "The link works once and expires in 15 minutes.",
		Fallback: "If the button doesn't work, paste this address into your phone's browser:",
		Footer:   "Didn't ask for this? You can ignore this email. Nobody can sign in without the link.",
	},
	"de": {
		Subject:  "Dein Anmeldelink für Dogear",
		Heading:  "Dein Anmeldelink",
		Intro:    "Öffne diesen Link auf dem Handy, auf dem Dogear installiert ist. Ein Passwort brauchst du nicht.",
		Button:   "Bei Dogear anmelden",
		Expiry:   "Der Link funktioniert einmal und läuft in 15 Minuten ab.",
		Fallback: "Falls der Button nicht funktioniert, füge diese Adresse im Browser deines Handys ein:",
		Footer:   "Du hast das nicht angefordert? Dann ignoriere diese E-Mail. Ohne den Link kann sich niemand anmelden.",
	},
	"es": {
		Subject:  "Tu enlace para entrar en Dogear",
		Heading:  "Tu enlace de acceso",
		Intro:    "Abre este enlace en el teléfono donde tienes Dogear y listo. No necesitas contraseña.",
		Button:   "Iniciar sesión en Dogear",
		Expiry:   "El enlace funciona una sola vez y caduca en 15 minutos.",
		Fallback: "Si el botón no funciona, pega esta dirección en el navegador de tu teléfono:",
		Footer:   "¿No lo has pedido tú? Puedes ignorar este correo. Nadie puede entrar sin el enlace.",
	},
}

func composeSignInMessage(from *netmail.Address, recipient, language, link string) (*mail.Message, error) {
	if _, ok := signInTextByLanguage[language]; !ok {
		language = defaultLanguage
	}
	text := signInTextByLanguage[language]
	var html strings.Builder
	if err := signInTemplate.Execute(&html, map[string]any{"Text": text, "Language": language, "Link": link}); err != nil {
		return nil, fmt.Errorf("render sign-in email: %w", err)
	}
	senderDomain := from.Address[strings.LastIndex(from.Address, "@")+1:]

	message := mail.NewMessage()
	message.SetAddressHeader("From", from.Address, from.Name)
	message.SetHeader("To", recipient)
	message.SetHeader("Subject", text.Subject)
	message.SetHeader("Message-ID", fmt.Sprintf("<%s@%s>", rand.Text(), senderDomain))
	message.SetHeader("Auto-Submitted", "auto-generated")
	message.SetBody("text/plain", strings.Join([]string{text.Heading, text.Intro, link, text.Expiry, text.Footer}, "\n\n"))
	message.AddAlternative("text/html", html.String())
	return message, nil
}
