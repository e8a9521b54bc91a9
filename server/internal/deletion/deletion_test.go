package deletion_test

import (
	"context"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dogear/server/api"
	"dogear/server/internal/apptest"
	"dogear/server/internal/identity"
	"dogear/server/internal/storage"
)

const (
	day          = 24 * time.Hour
	waitTimeout  = time.Minute
	pollInterval = 20 * time.Millisecond
)

func newProvider() *apptest.IdentityProvider {
	return &apptest.IdentityProvider{IdentityByToken: map[string]identity.Identity{
		"token": {Subject: "apple-subject", Email: "user@example.org", IsEmailAuthoritative: true},
	}}
}

func signInWithApple(client *apptest.Client) {
	client.Session = apptest.Decode[api.Session](client.PostIdentityToken("apple", "token", "code"))
}

func putMedia(t *testing.T, server *apptest.Server, itemID uuid.UUID) {
	key := storage.GetItemPrefix(itemID) + "audio.m4a"
	require.NoError(t, server.Store.Put(t.Context(), key, strings.NewReader("audio"), storage.Attributes{ContentType: "audio/mp4"}))
}

func createItemWithMedia(t *testing.T, server *apptest.Server, client *apptest.Client) uuid.UUID {
	itemID := client.CreateItem(apptest.NewTranscript())
	putMedia(t, server, itemID)
	return itemID
}

func listKeys(t require.TestingT, server *apptest.Server) []string {
	keys, err := server.Store.ListKeys(context.Background(), "")
	require.NoError(t, err)
	return keys
}

func runCleanups(t *testing.T, server *apptest.Server) {
	require.NoError(t, server.Deletion.RunCleanups(t.Context()))
}

// createFullAccount returns an account that has used every feature that stores something.
func createFullAccount(t *testing.T, server *apptest.Server) *apptest.Client {
	client := server.NewGuest()
	itemID := createItemWithMedia(t, server, client)
	client.Post(apptest.GetItemPath(itemID)+"/summary", api.SummaryRequest{Lang: "en"}).RequireStatus(http.StatusOK)
	client.Post("/usage/captions", api.CaptionReport{RunID: uuid.New(), Seconds: 30}).RequireStatus(http.StatusOK)
	signInWithApple(client)
	server.RequestLinkToken("user@example.org")
	return client
}

func TestAccountDeletionRevokesEveryDevice(t *testing.T) {
	server := apptest.Start(t)
	phone, tablet := server.NewClient(), server.NewClient()
	server.SignInWithEmail(phone, "user@example.org")
	server.SignInWithEmail(tablet, "user@example.org")

	phone.Delete("/me").RequireStatus(http.StatusNoContent)

	phone.Get("/me").RequireError(http.StatusUnauthorized, api.ErrorCodeUnauthorized)
	tablet.Get("/me").RequireError(http.StatusUnauthorized, api.ErrorCodeUnauthorized)
}

func TestAccountDeletionRemovesContentAndIdentifiersAtOnce(t *testing.T) {
	server := apptest.Start(t, newProvider().Install)
	client := createFullAccount(t, server)

	client.Delete("/me").RequireStatus(http.StatusNoContent)

	for _, personalData := range []string{client.User.ID.String(), "user@example.org", "apple-subject", "Photosynthesis", "sunlight"} {
		assert.NotContains(t, server.DumpDatabase(), personalData)
	}
}

func TestNoTableOrBucketHoldsAnythingAfterDeletionAndPurge(t *testing.T) {
	server := apptest.Start(t, newProvider().Install)
	client := createFullAccount(t, server)
	client.Delete("/me").RequireStatus(http.StatusNoContent)

	server.Clock.Advance(29 * day)
	server.StartWorker()

	assert.EventuallyWithT(t, func(t *assert.CollectT) {
		assert.Empty(t, server.DumpDatabase())
		assert.Empty(t, listKeys(t, server))
	}, waitTimeout, pollInterval)
}

func TestPurgeKeepsUsageWithinItsRetention(t *testing.T) {
	server := apptest.Start(t, newProvider().Install)
	client := createFullAccount(t, server)
	client.Delete("/me").RequireStatus(http.StatusNoContent)

	server.Clock.Advance(28 * day)
	require.NoError(t, server.Usage.PurgeAnonymizedUsage(t.Context()))

	client.SignInAsGuest()
	assert.Equal(t, 30, client.GetUsage().CaptionTrialSecondsUsed)
}

func TestAccountDeletionDoesNotAffectOtherUsers(t *testing.T) {
	server := apptest.Start(t)
	deletedUser, otherUser := server.NewGuest(), server.NewGuest()
	createItemWithMedia(t, server, deletedUser)
	otherItemID := createItemWithMedia(t, server, otherUser)

	deletedUser.Delete("/me").RequireStatus(http.StatusNoContent)
	server.Clock.Advance(30 * day)
	runCleanups(t, server)
	require.NoError(t, server.Usage.PurgeAnonymizedUsage(t.Context()))

	otherUser.Get(apptest.GetItemPath(otherItemID) + "/transcript").RequireStatus(http.StatusOK)
	assert.Equal(t, []string{storage.GetItemPrefix(otherItemID) + "audio.m4a"}, listKeys(t, server))
}

func TestItemDeletionRemovesItsTextAndMedia(t *testing.T) {
	server := apptest.Start(t)
	server.StartWorker()
	guest := server.NewGuest()
	itemID := createItemWithMedia(t, server, guest)

	guest.Delete(apptest.GetItemPath(itemID)).RequireStatus(http.StatusNoContent)

	assert.NotContains(t, server.DumpDatabase(), "sunlight")
	assert.EventuallyWithT(t, func(t *assert.CollectT) { assert.Empty(t, listKeys(t, server)) }, waitTimeout, pollInterval)
}

func TestItemDeletionReturnsNoMinutes(t *testing.T) {
	guest := apptest.Start(t).NewGuest()
	itemID := guest.CreateItem(apptest.NewTranscript())

	guest.Delete(apptest.GetItemPath(itemID)).RequireStatus(http.StatusNoContent)

	assert.Equal(t, 2, guest.GetUsage().MinutesUsed)
}

func TestUsedChargeOfADeletedItemDoesNotCoverANewItemWithTheSameID(t *testing.T) {
	guest := apptest.Start(t).NewGuest()
	itemID := guest.CreateItem(apptest.NewTranscript())
	guest.Delete(apptest.GetItemPath(itemID)).RequireStatus(http.StatusNoContent)

	response := guest.PutTranscript(itemID, apptest.NewTranscript("Another recording."))

	response.RequireError(http.StatusPaymentRequired, api.ErrorCodeChargeRequired)
}

func TestOpenChargeOfADeletedItemStaysRefundable(t *testing.T) {
	guest := apptest.Start(t).NewGuest()
	itemID := guest.CreateItem(apptest.NewTranscript())
	guest.Post("/usage/charge", api.ChargeRequest{ItemID: itemID, Minutes: 2, Attempt: new(2)}).RequireStatus(http.StatusOK)
	guest.Delete(apptest.GetItemPath(itemID)).RequireStatus(http.StatusNoContent)

	usage := apptest.Decode[api.Usage](guest.Post("/usage/refund", api.RefundRequest{ItemID: itemID, Attempt: new(2)}))

	assert.Equal(t, 2, usage.MinutesUsed)
}

func TestGuestDeletionRemovesTheAddressOfItsUnusedSignInLink(t *testing.T) {
	server := apptest.Start(t)
	guest := server.NewGuest()
	server.RequestLinkTokenAs(guest, "user@example.org")

	guest.Delete("/me").RequireStatus(http.StatusNoContent)

	assert.NotContains(t, server.DumpDatabase(), "user@example.org")
}

func TestSecondPassRemovesMediaUploadedAfterTheDeletion(t *testing.T) {
	server := apptest.Start(t)
	guest := server.NewGuest()
	itemID := guest.CreateItem(apptest.NewTranscript())
	guest.Delete("/me").RequireStatus(http.StatusNoContent)
	runCleanups(t, server)
	putMedia(t, server, itemID)

	server.Clock.Advance(6 * time.Hour)
	runCleanups(t, server)

	assert.Empty(t, listKeys(t, server))
}

func TestCleanupKeepsTheMediaOfANewItemWithTheSameID(t *testing.T) {
	server := apptest.Start(t)
	guest := server.NewGuest()
	itemID := guest.CreateItem(apptest.NewTranscript())
	guest.Delete(apptest.GetItemPath(itemID)).RequireStatus(http.StatusNoContent)
	guest.Charge(itemID, 2).RequireStatus(http.StatusOK)
	guest.PutTranscript(itemID, apptest.NewTranscript()).RequireStatus(http.StatusOK)
	putMedia(t, server, itemID)

	server.Clock.Advance(day)
	runCleanups(t, server)

	assert.Len(t, listKeys(t, server), 1)
}

func TestAppleTokenRevocationIsRetriedUntilItSucceeds(t *testing.T) {
	provider := newProvider()
	server := apptest.Start(t, provider.Install)
	client := server.NewClient()
	signInWithApple(client)
	provider.SetUnavailable(true)
	client.Delete("/me").RequireStatus(http.StatusNoContent)
	runCleanups(t, server)

	provider.SetUnavailable(false)
	server.Clock.Advance(time.Hour)
	runCleanups(t, server)

	assert.Equal(t, []string{"refresh:code"}, provider.ListRevokedTokens())
}
