package billing

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestGooglePurchaseIsAcknowledged(t *testing.T) {
	f := newFixture(t)

	f.createGoogleSubscriber()

	assert.True(t, f.play.isAcknowledged("token-1"))
}

func TestFailedAcknowledgementIsRetriedByBackgroundRefresh(t *testing.T) {
	f := newFixture(t)
	f.play.setFailureStatus(http.MethodPost, http.StatusServiceUnavailable)
	f.createGoogleSubscriber()
	f.play.setFailureStatus(http.MethodPost, 0)
	f.advanceClock(day)

	require.NoError(t, f.RefreshStaleSubscriptions(t.Context()))

	assert.True(t, f.play.isAcknowledged("token-1"))
}

func TestPendingPurchaseIsNeitherGrantedNorAcknowledged(t *testing.T) {
	f := newFixture(t)
	f.play.setSubscription("token-1", playSubscription{state: "PENDING", expiryDay: 30})

	err := f.submitGoogle(f.createUser(), "token-1")

	assert.ErrorIs(t, err, ErrReceiptInvalid)
	assert.False(t, f.play.isAcknowledged("token-1"))
}

func TestGoogleChangeTakesEffectAtNextCheck(t *testing.T) {
	for name, testCase := range map[string]struct {
		change         playSubscription
		expectedEndDay int
	}{
		"renewal":      {playSubscription{state: "ACTIVE", expiryDay: 60}, 60},
		"grace period": {playSubscription{state: "IN_GRACE_PERIOD", expiryDay: 37}, 37},
		"cancellation": {playSubscription{state: "CANCELED", expiryDay: 30}, 30},
		"refund":       {playSubscription{state: "EXPIRED"}, 0},
		"account hold": {playSubscription{state: "ON_HOLD", expiryDay: 30}, 0},
	} {
		t.Run(name, func(t *testing.T) {
			f := newFixture(t)
			userID := f.createGoogleSubscriber()

			f.play.setSubscription("token-1", testCase.change)
			f.advanceClock(userRefreshInterval)

			assert.Equal(t, testCase.expectedEndDay, f.checkProEndDay(userID))
		})
	}
}

func TestRecoveryFromAccountHoldRestoresPro(t *testing.T) {
	f := newFixture(t)
	userID := f.createGoogleSubscriber()
	f.play.setSubscription("token-1", playSubscription{state: "ON_HOLD", expiryDay: 30})
	f.advanceClock(35 * day)
	require.Zero(t, f.checkProEndDay(userID))

	f.play.setSubscription("token-1", playSubscription{state: "ACTIVE", expiryDay: 66})
	f.advanceClock(day)

	assert.Equal(t, 66, f.checkProEndDay(userID))
}

func TestTokenThatGoogleNoLongerKnowsEndsPro(t *testing.T) {
	f := newFixture(t)
	userID := f.createGoogleSubscriber()

	f.play.setFailureStatus(http.MethodGet, http.StatusGone)
	f.advanceClock(day)

	assert.Zero(t, f.checkProEndDay(userID))
}

func TestGoogleOutageKeepsPro(t *testing.T) {
	f := newFixture(t)
	userID := f.createGoogleSubscriber()

	f.play.setFailureStatus(http.MethodGet, http.StatusServiceUnavailable)
	f.advanceClock(day)

	assert.Equal(t, 30, f.checkProEndDay(userID))
}

func TestRepeatedCheckSendsNoRequest(t *testing.T) {
	f := newFixture(t)
	userID := f.createGoogleSubscriber()
	requestCount := f.play.getRequestCount()

	f.checkProEndDay(userID)

	assert.Equal(t, requestCount, f.play.getRequestCount())
}

func TestRepeatedCheckDuringGoogleOutageSendsNoRequest(t *testing.T) {
	f := newFixture(t)
	userID := f.createGoogleSubscriber()
	f.play.setFailureStatus(http.MethodGet, http.StatusServiceUnavailable)
	f.advanceClock(day)
	f.checkProEndDay(userID)
	requestCount := f.play.getRequestCount()

	f.checkProEndDay(userID)

	assert.Equal(t, requestCount, f.play.getRequestCount())
}

func TestBackgroundRefreshRetriesAfterGoogleOutage(t *testing.T) {
	f := newFixture(t)
	userID := f.createGoogleSubscriber()
	f.play.setSubscription("token-1", playSubscription{state: "EXPIRED"})
	f.play.setFailureStatus(http.MethodGet, http.StatusServiceUnavailable)
	f.advanceClock(day)
	require.ErrorIs(t, f.RefreshStaleSubscriptions(t.Context()), ErrStoreUnavailable)
	f.play.setFailureStatus(http.MethodGet, 0)
	f.advanceClock(time.Hour)

	require.NoError(t, f.RefreshStaleSubscriptions(t.Context()))

	assert.Zero(t, f.readProEndDay(userID))
}

func TestRefundReachesUserWhoNeverChecks(t *testing.T) {
	f := newFixture(t)
	userID := f.createGoogleSubscriber()
	f.play.setSubscription("token-1", playSubscription{state: "EXPIRED"})
	f.advanceClock(day)

	require.NoError(t, f.RefreshStaleSubscriptions(t.Context()))

	assert.Zero(t, f.readProEndDay(userID))
}

func TestReplacedTokenEntitlesNobody(t *testing.T) {
	f := newFixture(t)
	firstUserID := f.createGoogleSubscriber()
	f.play.setSubscription("token-2", playSubscription{state: "ACTIVE", linkedToken: "token-1", startDay: 1, expiryDay: 366})
	f.advanceClock(day)

	require.NoError(t, f.submitGoogle(f.createUser(), "token-2"))

	assert.Zero(t, f.checkProEndDay(firstUserID))
	assert.ErrorIs(t, f.submitGoogle(firstUserID, "token-1"), ErrReceiptInvalid)
}

func TestPendingPlanChangeKeepsOldSubscription(t *testing.T) {
	f := newFixture(t)
	userID := f.createGoogleSubscriber()
	f.play.setSubscription("token-2", playSubscription{state: "PENDING", linkedToken: "token-1", startDay: 1})

	require.ErrorIs(t, f.submitGoogle(userID, "token-2"), ErrReceiptInvalid)

	assert.Equal(t, 30, f.checkProEndDay(userID))
}
