package httpapi_test

import (
	"bytes"
	"net/http"
	"runtime"
	"slices"
	"strings"
	"testing"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"dogear/server/api"
	"dogear/server/internal/apptest"
	"dogear/server/internal/mailer/mailertest"
)

func TestUnknownPathIsAJSONError(t *testing.T) {
	apptest.Start(t).NewClient().Get("/unknown").RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestMalformedItemIDIsRefused(t *testing.T) {
	apptest.Start(t).NewGuest().Get("/items/1").RequireError(http.StatusBadRequest, api.ErrorCodeInvalidRequest)
}

func TestNilUUIDIsRefused(t *testing.T) {
	guest := apptest.Start(t).NewGuest()

	for _, response := range []apptest.Response{guest.Charge(uuid.Nil, 2), guest.PutTranscript(uuid.Nil, apptest.NewTranscript())} {
		response.RequireError(http.StatusBadRequest, api.ErrorCodeInvalidRequest)
	}
}

func TestDeeplyNestedBodyIsRefusedInBoundedMemory(t *testing.T) {
	const nestingDepth, maxAllocatedBytes = 5000, 20 << 20
	client := apptest.Start(t).NewClient()
	body := `{"timeZone": "UTC", "deviceId": ` + strings.Repeat("[", nestingDepth) + strings.Repeat("]", nestingDepth) + "}"
	var before, after runtime.MemStats
	runtime.ReadMemStats(&before)

	client.Post("/auth/guest", []byte(body)).RequireError(http.StatusBadRequest, api.ErrorCodeInvalidRequest)

	runtime.ReadMemStats(&after)
	assert.Less(t, after.TotalAlloc-before.TotalAlloc, uint64(maxAllocatedBytes))
}

func TestValidationErrorNamesTheField(t *testing.T) {
	guest := apptest.Start(t).NewGuest()

	for _, minutes := range []int{-5, 0, 241} {
		failure := guest.Charge(uuid.New(), minutes).RequireError(http.StatusBadRequest, api.ErrorCodeInvalidRequest)

		assert.Contains(t, failure.Message, "/minutes")
	}
}

func TestOversizedBodyIsRefused(t *testing.T) {
	guest := apptest.Start(t).NewGuest()

	response := guest.Post("/usage/charge", bytes.Repeat([]byte(" "), 1<<20+1))

	response.RequireError(http.StatusRequestEntityTooLarge, api.ErrorCodeRequestTooLarge)
}

func TestTranscriptHasALargerBodyLimit(t *testing.T) {
	server := apptest.Start(t)
	guest := server.NewGuest()
	server.GrantPro(guest, time.Hour)
	texts := slices.Repeat([]string{strings.Repeat("語", 130)}, 2880)

	itemID := guest.CreateItem(apptest.NewTranscript(texts...))

	guest.Get(apptest.GetItemPath(itemID)).RequireStatus(http.StatusOK)
}

func TestPanicIsLoggedAndNotSent(t *testing.T) {
	server := apptest.Start(t)
	server.Router.GET("/panic", func(*gin.Context) { panic("internal detail") })

	failure := server.NewClient().Get("/panic").RequireError(http.StatusInternalServerError, api.ErrorCodeInternalError)

	assert.NotContains(t, failure.Message, "internal detail")
	assert.Contains(t, server.GetLogs(), "internal detail")
}

func TestLogsHoldNoTokenAddressOrTranscriptText(t *testing.T) {
	server := apptest.Start(t)
	client := server.NewGuest()
	guestToken := client.Token
	client.CreateItem(apptest.NewTranscript("Confidential words."))
	client.PutTranscript(uuid.New(), apptest.NewTranscript(strings.Repeat("Confidential ", 500))).RequireStatus(http.StatusBadRequest)
	client.Post("/auth/email", api.SignInLinkRequest{Email: mailertest.RefusedRecipient}).RequireStatus(http.StatusNoContent)
	linkToken := server.RequestLinkTokenAs(client, "user@example.org")
	client.Get("/auth/link?token=" + linkToken).RequireStatus(http.StatusOK)
	client.VerifyLinkToken(linkToken).RequireStatus(http.StatusOK)

	logs := server.GetLogs()

	assert.Contains(t, logs, "PUT /items/:id/transcript")
	for _, privateText := range []string{guestToken, linkToken, client.DeviceID, "@example.org", "Confidential"} {
		assert.NotContains(t, logs, privateText)
	}
}
