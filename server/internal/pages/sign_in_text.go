package pages

import "golang.org/x/text/language"

type signInText struct {
	Heading           string
	Intro             string
	Button            string
	OtherDevice       string
	IncompleteHeading string
	IncompleteIntro   string
	Terms             string
	Privacy           string
}

var (
	// pageLanguages lists the app's interface languages. The first is the default.
	pageLanguages   = []language.Tag{language.English, language.German, language.Spanish}
	languageMatcher = language.NewMatcher(pageLanguages)
)

var signInTextByLanguage = map[string]signInText{
	"en": {
		Heading:           "Almost there",
		Intro:             "Open Dogear to finish signing in. The link works once, for 15 minutes.",
		Button:            "Open Dogear",
		OtherDevice:       "Reading this on a computer? Open the same email on the phone that has Dogear.",
		IncompleteHeading: "This link is incomplete",
		IncompleteIntro:   "Part of the address is missing. Tap the button in the email again, or ask for a new link in Dogear.",
		Terms:             "Terms",
		Privacy:           "Privacy",
	},
	"de": {
		Heading:           "Fast geschafft",
		Intro:             "Öffne Dogear, um die Anmeldung abzuschließen. Der Link funktioniert einmal und gilt 15 Minuten.",
		Button:            "Dogear öffnen",
		OtherDevice:       "Du liest das am Computer? Öffne dieselbe E-Mail auf dem Handy, auf dem Dogear installiert ist.",
		IncompleteHeading: "Dieser Link ist unvollständig",
		IncompleteIntro:   "Ein Teil der Adresse fehlt. Tippe noch einmal auf den Button in der E-Mail oder fordere in Dogear einen neuen Link an.",
		Terms:             "Nutzungsbedingungen",
		Privacy:           "Datenschutz",
	},
	"es": {
		Heading:           "Ya casi está",
		Intro:             "Abre Dogear para terminar de iniciar sesión. El enlace funciona una vez, durante 15 minutos.",
		Button:            "Abrir Dogear",
		OtherDevice:       "¿Lees esto en un ordenador? Abre el mismo correo en el teléfono donde tienes Dogear.",
		IncompleteHeading: "Este enlace está incompleto",
		IncompleteIntro:   "Falta parte de la dirección. Vuelve a tocar el botón del correo o pide un enlace nuevo en Dogear.",
		Terms:             "Condiciones",
		Privacy:           "Privacidad",
	},
}

func selectLanguage(acceptLanguage string) string {
	_, index := language.MatchStrings(languageMatcher, acceptLanguage)
	return pageLanguages[index].String()
}
