package billing

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestGoogleStateDecidesAccess(t *testing.T) {
	play := startPlayServer(t)

	for state, isEntitled := range map[string]bool{
		"ACTIVE": true, "IN_GRACE_PERIOD": true, "CANCELED": true,
		"PENDING": false, "PAUSED": false, "ON_HOLD": false, "EXPIRED": false, "PENDING_PURCHASE_CANCELED": false,
		"UNSPECIFIED": false,
	} {
		play.setSubscription("token-1", playSubscription{state: state, expiryDay: 30})

		purchase, err := play.store.FetchPurchase(t.Context(), "token-1")

		require.NoError(t, err)
		assert.Equal(t, isEntitled, !purchase.IsRevoked, state)
	}
}

func TestGooglePurchaseOfAnotherProductIsRejected(t *testing.T) {
	play := startPlayServer(t)
	play.setSubscription("token-1", playSubscription{state: "ACTIVE", productID: "coins", expiryDay: 30})

	_, err := play.store.FetchPurchase(t.Context(), "token-1")

	assert.ErrorIs(t, err, ErrReceiptInvalid)
}

func TestGoogleStatusSeparatesInvalidTokenFromOutage(t *testing.T) {
	play := startPlayServer(t)

	for status, expected := range map[int]error{
		http.StatusBadRequest: ErrReceiptInvalid, http.StatusNotFound: ErrReceiptInvalid, http.StatusGone: ErrReceiptInvalid,
		http.StatusUnauthorized: ErrStoreUnavailable, http.StatusForbidden: ErrStoreUnavailable,
		http.StatusTooManyRequests: ErrStoreUnavailable, http.StatusServiceUnavailable: ErrStoreUnavailable,
	} {
		play.setFailureStatus(http.MethodGet, status)

		_, err := play.store.FetchPurchase(t.Context(), "token-1")

		assert.ErrorIs(t, err, expected, "status %d", status)
	}
}

func TestMalformedGoogleTokenIsRejectedWithoutRequest(t *testing.T) {
	play := startPlayServer(t)

	for _, token := range []string{"..", "a/b", "a?b=1", "a b", "a:acknowledge", "dev-receipt:monthly:1"} {
		_, err := play.store.FetchPurchase(t.Context(), token)

		assert.ErrorIs(t, err, ErrReceiptInvalid, token)
	}
	assert.Zero(t, play.getRequestCount())
}

func TestGoogleWithoutServiceAccountIsUnavailable(t *testing.T) {
	play := startPlayServer(t)
	play.store.client = nil

	_, err := play.store.FetchPurchase(t.Context(), "token-1")

	assert.ErrorIs(t, err, ErrStoreUnavailable)
}

func TestNewStoresRejectsMalformedServiceAccount(t *testing.T) {
	_, err := NewStores(Config{GoogleServiceAccount: "key.json"})

	assert.ErrorContains(t, err, "GOOGLE_PLAY_SERVICE_ACCOUNT")
}
