package auth_test

import (
	"encoding/hex"
	"net/http"
	"strings"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"dogear/server/api"
	"dogear/server/internal/apptest"
	"dogear/server/internal/mailer/mailertest"
)

func postEmail(client *apptest.Client, email string) apptest.Response {
	return client.Post("/auth/email", api.SignInLinkRequest{Email: email})
}

func TestEmailLinkSignsIn(t *testing.T) {
	server := apptest.Start(t)
	client := server.NewClient()

	server.SignInWithEmail(client, "user@example.org")

	user := apptest.Decode[api.User](client.Get("/me"))
	assert.False(t, user.IsGuest)
	assert.Equal(t, new("user@example.org"), user.Email)
}

func TestEmailLinkPointsToTheLandingPage(t *testing.T) {
	server := apptest.Start(t)

	token := server.RequestLinkToken("user@example.org")

	assert.Equal(t, "https://api.example.org/auth/link?token="+token, server.Inbox.ListMessages("")[0].Link)
}

func TestSpellingsOfOneAddressShareAnAccount(t *testing.T) {
	server := apptest.Start(t)
	first, second := server.NewClient(), server.NewClient()

	server.SignInWithEmail(first, " User@Example.org ")
	server.SignInWithEmail(second, "user@example.org")

	assert.Equal(t, first.User.ID, second.User.ID)
}

func TestInternationalDomainIsSentAsPunycode(t *testing.T) {
	server := apptest.Start(t)

	postEmail(server.NewClient(), "o'neil+notes@Bücher.example").RequireStatus(http.StatusNoContent)

	assert.Equal(t, "o'neil+notes@xn--bcher-kva.example", server.Inbox.ListMessages("")[0].To)
}

func TestMalformedAddressIsRefusedAndNothingIsSent(t *testing.T) {
	server := apptest.Start(t)
	for _, email := range []string{
		"", "user", "user@", "@example.org", "user@localhost", "user@example..org", "user@example.org.", "us er@example.org",
		"a@example.org, b@example.org", "Name <user@example.org>", "user@example.org\r\nBcc: b@example.org",
		"us\x00er@example.org", "üser@example.org", strings.Repeat("a", 250) + "@example.org",
	} {
		assert.Equal(t, http.StatusUnprocessableEntity, postEmail(server.NewClient(), email).Status, "%q", email)
	}
	assert.Empty(t, server.Inbox.ListMessages(""))
}

func TestResponseIsTheSameForAnyAddress(t *testing.T) {
	server := apptest.Start(t)
	server.SignInWithEmail(server.NewClient(), "known@example.org")

	for _, email := range []string{"known@example.org", "new@example.org", mailertest.RefusedRecipient} {
		assert.Equal(t, http.StatusNoContent, postEmail(server.NewClient(), email).Status, email)
	}
}

func TestSMTPOutageIsReported(t *testing.T) {
	server := apptest.Start(t)

	server.Inbox.Close()

	postEmail(server.NewClient(), "user@example.org").RequireError(http.StatusServiceUnavailable, api.ErrorCodeServiceUnavailable)
}

func TestLinkWorksOnceAmongParallelRequests(t *testing.T) {
	server := apptest.Start(t)
	token := server.RequestLinkToken("user@example.org")

	statuses := make([]int, 4)
	var group sync.WaitGroup
	for index := range statuses {
		group.Go(func() { statuses[index] = server.NewClient().VerifyLinkToken(token).Status })
	}
	group.Wait()

	assert.ElementsMatch(t, []int{http.StatusOK, http.StatusGone, http.StatusGone, http.StatusGone}, statuses)
}

func TestLinkExpiresAfter15Minutes(t *testing.T) {
	server := apptest.Start(t)
	firstToken, secondToken := server.RequestLinkToken("user@example.org"), server.RequestLinkToken("user@example.org")

	server.Clock.Advance(15*time.Minute - time.Second)
	server.NewClient().VerifyLinkToken(firstToken).RequireStatus(http.StatusOK)
	server.Clock.Advance(time.Second)
	server.NewClient().VerifyLinkToken(secondToken).RequireError(http.StatusGone, api.ErrorCodeSignInLinkExpired)
}

func TestMailScannerDoesNotConsumeTheLink(t *testing.T) {
	server := apptest.Start(t)
	token := server.RequestLinkToken("user@example.org")

	server.NewClient().Get("/auth/link?token=" + token).RequireStatus(http.StatusOK)

	server.NewClient().VerifyLinkToken(token).RequireStatus(http.StatusOK)
}

func TestLinkTokenIsStoredOnlyAsAHash(t *testing.T) {
	server := apptest.Start(t)

	token := server.RequestLinkToken("user@example.org")

	assert.NotContains(t, server.DumpDatabase(), token)
	assert.NotContains(t, server.DumpDatabase(), hex.EncodeToString([]byte(token)))
}

func TestEmailIsWrittenInTheAppsLanguage(t *testing.T) {
	server := apptest.Start(t)
	expectedButtonByLanguage := map[api.SignInLinkRequestUILang]string{
		"en": "Sign in to Dogear", "de": "Bei Dogear anmelden", "es": "Iniciar sesión en Dogear",
	}
	for language, expectedButton := range expectedButtonByLanguage {
		server.NewClient().Post("/auth/email", api.SignInLinkRequest{Email: "user@example.org", UILang: &language}).
			RequireStatus(http.StatusNoContent)

		message := server.Inbox.ListMessages("")[0]
		assert.Contains(t, message.HTML, expectedButton)
		assert.Contains(t, message.HTML, `href="`+message.Link+`"`)
	}
}
