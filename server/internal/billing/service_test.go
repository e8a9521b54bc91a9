package billing

import (
	"flag"
	"sync"
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"
)

var (
	refundClaims  = jwt.MapClaims{"signedDate": getMillisAfterDays(2), "revocationDate": getMillisAfterDays(2)}
	renewalClaims = jwt.MapClaims{
		"purchaseDate": getMillisAfterDays(30), "signedDate": getMillisAfterDays(30), "expiresDate": getMillisAfterDays(60),
	}
)

func TestProEndsAtExpiry(t *testing.T) {
	f := newFixture(t)
	userID := f.createAppleSubscriber()
	require.Equal(t, 30, f.checkProEndDay(userID))

	f.advanceClock(30 * day)

	assert.Zero(t, f.checkProEndDay(userID))
}

func TestExpiredOrRevokedReceiptStaysFree(t *testing.T) {
	for name, overrides := range map[string]jwt.MapClaims{
		"expired": {"expiresDate": getMillisAfterDays(-1)}, "no expiry": {"expiresDate": nil}, "revoked": refundClaims,
	} {
		t.Run(name, func(t *testing.T) {
			f := newFixture(t)
			userID := f.createUser()

			assert.ErrorIs(t, f.submitApple(userID, overrides), ErrReceiptInvalid)
			assert.Zero(t, f.checkProEndDay(userID))
		})
	}
}

func TestRestoreMovesSubscription(t *testing.T) {
	f := newFixture(t)
	firstUserID := f.createAppleSubscriber()

	secondUserID := f.createAppleSubscriber()

	assert.Zero(t, f.checkProEndDay(firstUserID))
	assert.Equal(t, 30, f.checkProEndDay(secondUserID))
}

func TestParallelRestoresEntitleOneUser(t *testing.T) {
	f := newFixture(t)
	userIDs := make([]uuid.UUID, 8)
	var group sync.WaitGroup
	for index := range userIDs {
		userIDs[index] = f.createUser()
		group.Go(func() { assert.NoError(t, f.submitApple(userIDs[index], nil)) })
	}
	group.Wait()

	proCount := 0
	for _, userID := range userIDs {
		if f.checkProEndDay(userID) > 0 {
			proCount++
		}
	}
	assert.Equal(t, 1, proCount)
}

func TestRenewalNotificationExtendsPro(t *testing.T) {
	f := newFixture(t)
	userID := f.createAppleSubscriber()

	f.notify(renewalClaims, "")

	assert.Equal(t, 60, f.checkProEndDay(userID))
}

func TestGracePeriodSurvivesNewerReceiptOfExpiredPeriod(t *testing.T) {
	f := newFixture(t)
	userID := f.createAppleSubscriber()
	f.advanceClock(31 * day)
	f.notify(jwt.MapClaims{"signedDate": getMillisAfterDays(30)}, f.apple.signRenewalInfo(46))

	require.NoError(t, f.submitApple(userID, jwt.MapClaims{"signedDate": getMillisAfterDays(31)}))

	assert.Equal(t, 46, f.checkProEndDay(userID))
}

func TestRefundNotificationEndsPro(t *testing.T) {
	f := newFixture(t)
	userID := f.createAppleSubscriber()

	f.notify(refundClaims, "")

	assert.Zero(t, f.checkProEndDay(userID))
}

func TestRefundOfEarlierPeriodKeepsPro(t *testing.T) {
	f := newFixture(t)
	userID := f.createAppleSubscriber()
	f.notify(renewalClaims, "")

	f.notify(jwt.MapClaims{"signedDate": getMillisAfterDays(35), "revocationDate": getMillisAfterDays(35)}, "")

	assert.Equal(t, 60, f.checkProEndDay(userID))
}

func TestReversedRefundRestoresPro(t *testing.T) {
	f := newFixture(t)
	userID := f.createAppleSubscriber()
	f.notify(refundClaims, "")

	f.notify(jwt.MapClaims{"signedDate": getMillisAfterDays(3)}, "")

	assert.Equal(t, 30, f.checkProEndDay(userID))
}

func TestRefundKeepsOtherStoresSubscription(t *testing.T) {
	f := newFixture(t)
	userID := f.createGoogleSubscriber()
	require.NoError(t, f.submitApple(userID, jwt.MapClaims{"expiresDate": getMillisAfterDays(365)}))

	f.notify(refundClaims, "")

	assert.Equal(t, 30, f.checkProEndDay(userID))
}

func TestRefundedReceiptStaysInvalidAfterAccountDeletion(t *testing.T) {
	f := newFixture(t)
	userID := f.createAppleSubscriber()
	f.notify(refundClaims, "")
	f.deleteUser(userID)

	assert.ErrorIs(t, f.submitApple(f.createUser(), nil), ErrReceiptInvalid)
}

func TestRefundedYearStaysInvalidAfterNewPurchaseAndAccountDeletion(t *testing.T) {
	f := newFixture(t)
	userID := f.createUser()
	yearEnd := getMillisAfterDays(365)
	yearlyClaims := jwt.MapClaims{"expiresDate": yearEnd}
	require.NoError(t, f.submitApple(userID, yearlyClaims))
	f.notify(jwt.MapClaims{"expiresDate": yearEnd, "signedDate": getMillisAfterDays(2), "revocationDate": getMillisAfterDays(2)}, "")
	require.NoError(t, f.submitApple(userID, renewalClaims))
	f.advanceClock(61 * day)
	f.deleteUser(userID)

	assert.ErrorIs(t, f.submitApple(f.createUser(), yearlyClaims), ErrReceiptInvalid)
}

func TestPurgeRemovesSubscriptionOfDeletedUser(t *testing.T) {
	f := newFixture(t)

	f.deleteUser(f.createGoogleSubscriber())

	assert.Zero(t, f.countSubscriptions())
}

func TestPurgeRemovesRefundedSubscriptionAfterItsPeriod(t *testing.T) {
	f := newFixture(t)
	f.notify(refundClaims, "")
	f.advanceClock(30 * day)

	require.NoError(t, f.PurgeSubscriptions(t.Context()))

	assert.Zero(t, f.countSubscriptions())
}

func TestReportOrderDoesNotChangeState(t *testing.T) {
	require.NoError(t, flag.Set("rapid.seed", "1"))
	rapid.Check(t, func(t *rapid.T) {
		purchases := make([]Purchase, rapid.IntRange(1, 8).Draw(t, "reportCount"))
		drawTime := func(label string) time.Time { return purchaseTime.AddDate(0, rapid.IntRange(0, 2).Draw(t, label), 0) }
		for index := range purchases {
			purchases[index] = Purchase{
				PurchasedAt:    drawTime("purchaseMonth"),
				ReportedAt:     purchaseTime.AddDate(0, 0, index),
				ExpiresAt:      drawTime("expiryMonth"),
				GraceExpiresAt: drawTime("graceMonth"),
				IsRevoked:      rapid.Bool().Draw(t, "isRevoked"),
			}
		}

		var inOrder, shuffledTwice subscription
		for _, purchase := range purchases {
			inOrder.mergePurchase(purchase)
		}
		for _, purchase := range rapid.Permutation(append(purchases, purchases...)).Draw(t, "deliveries") {
			shuffledTwice.mergePurchase(purchase)
		}

		assert.Equal(t, inOrder, shuffledTwice)
	})
}
