package item_test

import (
	"fmt"
	"net/http"
	"slices"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dogear/server/api"
	"dogear/server/internal/account"
	"dogear/server/internal/apptest"
	"dogear/server/internal/item"
	"dogear/server/internal/transcript"
)

func getTranscript(client *apptest.Client, itemID uuid.UUID) apptest.Response {
	return client.Get(apptest.GetItemPath(itemID) + "/transcript")
}

func withVersion(source api.Transcript, version int) api.Transcript {
	source.TranscriptVersion = &version
	return source
}

func readRevision(t *testing.T, server *apptest.Server, client *apptest.Client, itemID uuid.UUID) int {
	stored, err := server.Items.ReadTranscript(t.Context(), client.User.ID, itemID)
	require.NoError(t, err)
	return stored.Revision
}

// createSubtitledLinkItem stores what the link job stores for a 10-minute video with subtitles.
func createSubtitledLinkItem(t *testing.T, server *apptest.Server, client *apptest.Client) uuid.UUID {
	linkItem := item.Item{
		ID: uuid.New(), UserID: client.User.ID, SourceURL: "https://example.org/video", DurationSec: 600, SourceLang: "en",
		Status: api.ItemStatusTranscribing, AudioStatus: api.ItemAudioStatusAvailable, HasSubtitles: true, TranscriptVersion: 1,
	}
	require.NoError(t, server.DB.Create(&linkItem).Error)
	_, err := item.ReplaceSegments(server.DB, linkItem.ID, []transcript.Segment{{EndMs: 1000, Text: "Hello."}})
	require.NoError(t, err)
	return linkItem.ID
}

// newFourHourTranscript returns 4,800 segments with about 43,000 words.
func newFourHourTranscript() api.Transcript {
	fourHours := api.Transcript{Title: "Long lecture", DurationSec: 14400, SourceLang: "en"}
	for index := range 4800 {
		text := fmt.Sprintf("Sentence %d explains how plants turn sunlight into sugar.", index)
		fourHours.Segments = append(fourHours.Segments, api.Segment{StartMs: index * 3000, EndMs: (index + 1) * 3000, Text: text})
	}
	return fourHours
}

func TestUploadCreatesTheItem(t *testing.T) {
	server := apptest.Start(t)
	guest := server.NewGuest()

	itemID := guest.CreateItem(apptest.NewTranscript())

	assert.Equal(t, api.Item{
		ID: itemID, Title: "Photosynthesis", DurationSec: 120, SourceLang: new("en"), Status: api.ItemStatusSummarizing,
		AudioStatus: api.ItemAudioStatusNone, TranscriptVersion: 1, CreatedAt: server.Clock.Now(),
	}, apptest.Decode[api.Item](guest.Get(apptest.GetItemPath(itemID))))
}

func TestTextIsStoredVerbatim(t *testing.T) {
	guest := apptest.Start(t).NewGuest()
	uploaded := withVersion(apptest.NewTranscript(`'); DROP TABLE items; -- ? @userID $1`, "<i>光合作用</i> 🌱 \\u0000"), 1)
	uploaded.Title = `../a: "b" <i>`

	itemID := guest.CreateItem(uploaded)

	assert.Equal(t, uploaded, apptest.Decode[api.Transcript](getTranscript(guest, itemID)))
}

func TestMalformedSegmentsAreNormalized(t *testing.T) {
	guest := apptest.Start(t).NewGuest()
	uploaded := apptest.NewTranscript()
	uploaded.Title = "Ti\x00tle"
	uploaded.Segments = []api.Segment{
		{StartMs: 9000, EndMs: 100, Text: "ends before it starts"},
		{StartMs: 5000, EndMs: 6000, Text: " \x00 "},
		{StartMs: 0, EndMs: 4000, Text: "has a N\x00UL"},
	}

	stored := apptest.Decode[api.Transcript](getTranscript(guest, guest.CreateItem(uploaded)))

	assert.Equal(t, "Title", stored.Title)
	assert.Equal(t, []api.Segment{
		{StartMs: 0, EndMs: 4000, Text: "has a NUL"},
		{StartMs: 9000, EndMs: 9000, Text: "ends before it starts"},
	}, stored.Segments)
}

func TestBlankTranscriptIsRefusedAndStaysRefundable(t *testing.T) {
	guest := apptest.Start(t).NewGuest()
	itemID := uuid.New()
	guest.Charge(itemID, 2).RequireStatus(http.StatusOK)

	guest.PutTranscript(itemID, apptest.NewTranscript(" ")).RequireError(http.StatusBadRequest, api.ErrorCodeInvalidRequest)

	guest.Refund(itemID).RequireStatus(http.StatusOK)
}

func TestTranscriptWithMoreTextThanItsDurationCanHoldIsRefused(t *testing.T) {
	guest := apptest.Start(t).NewGuest()
	itemID := uuid.New()
	guest.Charge(itemID, 2).RequireStatus(http.StatusOK)
	uploaded := apptest.NewTranscript(slices.Repeat([]string{strings.Repeat("word ", 1000)}, 20)...)

	guest.PutTranscript(itemID, uploaded).RequireError(http.StatusRequestEntityTooLarge, api.ErrorCodeRequestTooLarge)
}

func TestFourHourTranscriptIsStoredWhole(t *testing.T) {
	server := apptest.Start(t)
	guest := server.NewGuest()
	server.GrantPro(guest, time.Hour)
	uploaded := newFourHourTranscript()

	itemID := guest.CreateItem(uploaded)

	assert.Equal(t, uploaded.Segments, apptest.Decode[api.Transcript](getTranscript(guest, itemID)).Segments)
}

func TestUploadNeedsAChargeThatCoversIt(t *testing.T) {
	lateSegment := apptest.NewTranscript()
	lateSegment.Segments[0].StartMs = 3_600_000
	testCases := map[string]struct {
		chargedMinutes int
		isRefunded     bool
		upload         api.Transcript
	}{
		"no charge":                 {upload: apptest.NewTranscript()},
		"too few minutes":           {chargedMinutes: 1, upload: apptest.NewTranscript()},
		"refunded charge":           {chargedMinutes: 2, isRefunded: true, upload: apptest.NewTranscript()},
		"segment past the duration": {chargedMinutes: 2, upload: lateSegment},
	}
	guest := apptest.Start(t).NewGuest()
	for name, testCase := range testCases {
		itemID := uuid.New()
		if testCase.chargedMinutes > 0 {
			guest.Charge(itemID, testCase.chargedMinutes).RequireStatus(http.StatusOK)
		}
		if testCase.isRefunded {
			guest.Refund(itemID).RequireStatus(http.StatusOK)
		}

		assert.Equal(t, http.StatusPaymentRequired, guest.PutTranscript(itemID, testCase.upload).Status, name)
		assert.Equal(t, http.StatusNotFound, guest.Get(apptest.GetItemPath(itemID)).Status, name)
	}
}

func TestUploadMakesTheChargeFinal(t *testing.T) {
	guest := apptest.Start(t).NewGuest()

	itemID := guest.CreateItem(apptest.NewTranscript())

	guest.Refund(itemID).RequireError(http.StatusConflict, api.ErrorCodeChargeFinal)
}

func TestSubtitlesNeedACharge(t *testing.T) {
	server := apptest.Start(t)
	guest := server.NewGuest()

	itemID := createSubtitledLinkItem(t, server, guest)

	getTranscript(guest, itemID).RequireError(http.StatusPaymentRequired, api.ErrorCodeChargeRequired)
}

func TestReadingSubtitlesMakesTheChargeFinal(t *testing.T) {
	server := apptest.Start(t)
	guest := server.NewGuest()
	itemID := createSubtitledLinkItem(t, server, guest)
	guest.Charge(itemID, 10).RequireStatus(http.StatusOK)

	getTranscript(guest, itemID).RequireStatus(http.StatusOK)

	guest.Refund(itemID).RequireError(http.StatusConflict, api.ErrorCodeChargeFinal)
}

func TestReadingAPaidTranscriptDoesNotWaitForTheUserLock(t *testing.T) {
	server := apptest.Start(t)
	guest := server.NewGuest()
	itemID := guest.CreateItem(apptest.NewTranscript())
	tx := server.DB.Begin()
	defer tx.Rollback()
	_, err := account.LockUser(tx, guest.User.ID)
	require.NoError(t, err)

	getTranscript(guest, itemID).RequireStatus(http.StatusOK)
}

func TestUploadCannotShortenALinkItem(t *testing.T) {
	server := apptest.Start(t)
	guest := server.NewGuest()
	itemID := createSubtitledLinkItem(t, server, guest)
	guest.Charge(itemID, 2).RequireStatus(http.StatusOK)

	guest.PutTranscript(itemID, apptest.NewTranscript()).RequireError(http.StatusPaymentRequired, api.ErrorCodeChargeRequired)
}

func TestEditCostsNothing(t *testing.T) {
	guest := apptest.Start(t).NewGuest()
	itemID := guest.CreateItem(apptest.NewTranscript())

	guest.PutTranscript(itemID, withVersion(apptest.NewTranscript("Edited."), 2)).RequireStatus(http.StatusOK)

	assert.Equal(t, 2, guest.GetUsage().MinutesUsed)
}

func TestOlderVersionIsRefused(t *testing.T) {
	guest := apptest.Start(t).NewGuest()
	itemID := guest.CreateItem(withVersion(apptest.NewTranscript(), 2))

	guest.PutTranscript(itemID, apptest.NewTranscript("Stale.")).RequireError(http.StatusConflict, api.ErrorCodeTranscriptOutdated)
}

func TestChangedTextGetsANewRevision(t *testing.T) {
	server := apptest.Start(t)
	guest := server.NewGuest()
	itemID := guest.CreateItem(apptest.NewTranscript())
	firstRevision := readRevision(t, server, guest, itemID)

	guest.PutTranscript(itemID, apptest.NewTranscript("Edited.")).RequireStatus(http.StatusOK)

	assert.NotEqual(t, firstRevision, readRevision(t, server, guest, itemID))
}

func TestRepeatedUploadKeepsTheRevision(t *testing.T) {
	server := apptest.Start(t)
	guest := server.NewGuest()
	itemID := guest.CreateItem(apptest.NewTranscript())
	firstRevision := readRevision(t, server, guest, itemID)

	guest.PutTranscript(itemID, apptest.NewTranscript()).RequireStatus(http.StatusOK)

	assert.Equal(t, firstRevision, readRevision(t, server, guest, itemID))
}

func TestSecondAttemptStaysRefundableWhileTheFirstTranscriptIsRead(t *testing.T) {
	guest := apptest.Start(t).NewGuest()
	itemID := guest.CreateItem(apptest.NewTranscript())
	guest.Post("/usage/charge", api.ChargeRequest{ItemID: itemID, Minutes: 2, Attempt: new(2)}).RequireStatus(http.StatusOK)

	getTranscript(guest, itemID).RequireStatus(http.StatusOK)

	guest.Post("/usage/refund", api.RefundRequest{ItemID: itemID, Attempt: new(2)}).RequireStatus(http.StatusOK)
}

func TestNewVersionMakesTheSecondAttemptFinal(t *testing.T) {
	guest := apptest.Start(t).NewGuest()
	itemID := guest.CreateItem(apptest.NewTranscript())
	guest.Post("/usage/charge", api.ChargeRequest{ItemID: itemID, Minutes: 2, Attempt: new(2)}).RequireStatus(http.StatusOK)

	guest.PutTranscript(itemID, withVersion(apptest.NewTranscript("More accurate."), 2)).RequireStatus(http.StatusOK)

	guest.Post("/usage/refund", api.RefundRequest{ItemID: itemID, Attempt: new(2)}).
		RequireError(http.StatusConflict, api.ErrorCodeChargeFinal)
}
