package pages_test

import (
	"net/http"
	"net/http/httptest"
	"net/url"
	"testing"

	"github.com/gin-gonic/gin"
	"github.com/stretchr/testify/assert"

	"dogear/server/internal/pages"
)

func getPage(t *testing.T, path, acceptLanguage string) *httptest.ResponseRecorder {
	gin.SetMode(gin.TestMode)
	router := gin.New()
	pages.RegisterRoutes(router, pages.Config{OperatorName: "Example & Co <Ltd>", OperatorEmail: "privacy@example.org"})
	request := httptest.NewRequestWithContext(t.Context(), http.MethodGet, path, nil)
	request.Header.Set("Accept-Language", acceptLanguage)
	response := httptest.NewRecorder()
	router.ServeHTTP(response, request)
	return response
}

func TestLegalPagesNameConfiguredOperator(t *testing.T) {
	for _, path := range []string{"/terms", "/privacy"} {
		response := getPage(t, path, "")

		assert.Equal(t, http.StatusOK, response.Code)
		assert.Contains(t, response.Body.String(), "Example &amp; Co &lt;Ltd&gt;")
		assert.Contains(t, response.Body.String(), `href="mailto:privacy@example.org"`)
	}
}

func TestSignInPageOpensAppWithToken(t *testing.T) {
	response := getPage(t, "/auth/link?token=ABC234", "")

	assert.Equal(t, http.StatusOK, response.Code)
	assert.Contains(t, response.Body.String(), `href="dogear://auth/verify?token=ABC234"`)
	assert.Contains(t, response.Body.String(), `content="0; url=dogear://auth/verify?token=ABC234"`)
}

func TestSignInPageSendsNoReferrer(t *testing.T) {
	assert.Equal(t, "no-referrer", getPage(t, "/auth/link?token=ABC234", "").Header().Get("Referrer-Policy"))
}

func TestSignInPageRefusesMalformedToken(t *testing.T) {
	for _, token := range []string{"", `"><b>`, "ABC&next=1", "ABC\n"} {
		response := getPage(t, "/auth/link?token="+url.QueryEscape(token), "")

		assert.Equal(t, http.StatusBadRequest, response.Code, "token %q", token)
		assert.NotContains(t, response.Body.String(), "dogear://", "token %q", token)
	}
}

func TestSignInPageFollowsAcceptLanguage(t *testing.T) {
	for acceptLanguage, expected := range map[string]string{
		"de-AT,de;q=0.9": "Dogear öffnen", "es-MX": "Abrir Dogear", "ja": "Open Dogear", "not a header": "Open Dogear",
	} {
		assert.Contains(t, getPage(t, "/auth/link?token=ABC234", acceptLanguage).Body.String(), expected)
	}
}
