// Package pages serves the terms, the privacy policy and the landing page of sign-in links.
package pages

import (
	"embed"
	"html/template"
	"net/http"
	"regexp"

	"github.com/gin-gonic/gin"
	"github.com/gin-gonic/gin/render"
)

const (
	appSignInURL          = "dogear://auth/verify?token="
	contentSecurityPolicy = "default-src 'none'; style-src 'unsafe-inline'; base-uri 'none'; frame-ancestors 'none'"
)

//go:embed templates
var templateFiles embed.FS

var (
	termsTemplate   = parsePage("terms.html")
	privacyTemplate = parsePage("privacy.html")
	signInTemplate  = parsePage("sign_in.html")

	tokenPattern = regexp.MustCompile(`^[\w-]{1,256}$`)
)

// Config names the company or person that runs the server.
type Config struct {
	OperatorName  string `env:"OPERATOR_NAME"`
	OperatorEmail string `env:"OPERATOR_EMAIL"`
}

type pageData struct {
	Config
	Language string
	// The remaining fields belong to the sign-in page. AppURL is empty when the link has no valid token.
	Text   signInText
	AppURL template.URL
}

// RegisterRoutes adds GET /terms, /privacy and /auth/link to router.
func RegisterRoutes(router gin.IRoutes, config Config) {
	legalData := pageData{Config: config, Language: "en"}
	router.GET("/terms", func(c *gin.Context) { renderPage(c, http.StatusOK, termsTemplate, legalData) })
	router.GET("/privacy", func(c *gin.Context) { renderPage(c, http.StatusOK, privacyTemplate, legalData) })
	router.GET("/auth/link", serveSignInPage)
}

// serveSignInPage hands the token to the app without looking it up, so a mail scanner's request cannot consume it.
func serveSignInPage(c *gin.Context) {
	languageCode := selectLanguage(c.GetHeader("Accept-Language"))
	data := pageData{Language: languageCode, Text: signInTextByLanguage[languageCode]}
	token := c.Query("token")
	if !tokenPattern.MatchString(token) {
		renderPage(c, http.StatusBadRequest, signInTemplate, data)
		return
	}
	data.AppURL = template.URL(appSignInURL + token) //nolint:gosec // tokenPattern admits no URL or HTML syntax.
	renderPage(c, http.StatusOK, signInTemplate, data)
}

func parsePage(fileName string) *template.Template {
	return template.Must(template.ParseFS(templateFiles, "templates/layout.html", "templates/style.css", "templates/"+fileName))
}

func renderPage(c *gin.Context, status int, page *template.Template, data pageData) {
	c.Header("Content-Security-Policy", contentSecurityPolicy)
	// The sign-in page's URL holds a credential.
	c.Header("Referrer-Policy", "no-referrer")
	c.Render(status, render.HTML{Template: page, Data: data})
}
