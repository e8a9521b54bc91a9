package billing

import (
	"log/slog"
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"dogear/server/internal/account"
	"dogear/server/internal/database/databasetest"
)

// fixture is a Service on PostgreSQL with both stores and a clock that starts at purchaseTime.
type fixture struct {
	*Service
	t     *testing.T
	apple appleSigner
	play  *playServer
	now   time.Time
}

func newFixture(t *testing.T) *fixture {
	f := &fixture{t: t, apple: newAppleSigner(t), play: startPlayServer(t), now: purchaseTime}
	f.Service = &Service{
		DB:     databasetest.Open(t),
		Stores: Stores{Apple: f.apple.newStore(), Google: f.play.store},
		Logger: slog.New(slog.DiscardHandler),
		Now:    func() time.Time { return f.now },
	}
	return f
}

func (f *fixture) advanceClock(duration time.Duration) { f.now = f.now.Add(duration) }

func (f *fixture) createUser() uuid.UUID {
	user := account.User{ID: uuid.New()}
	require.NoError(f.t, f.DB.Create(&user).Error)
	return user.ID
}

func (f *fixture) deleteUser(userID uuid.UUID) {
	require.NoError(f.t, f.DB.Delete(&account.User{ID: userID}).Error)
	require.NoError(f.t, f.PurgeSubscriptions(f.t.Context()))
}

func (f *fixture) submitApple(userID uuid.UUID, overrides jwt.MapClaims) error {
	_, err := f.SubmitReceipt(f.t.Context(), userID, PlatformIOS, f.apple.signTransaction(overrides))
	return err
}

func (f *fixture) submitGoogle(userID uuid.UUID, token string) error {
	_, err := f.SubmitReceipt(f.t.Context(), userID, PlatformAndroid, token)
	return err
}

func (f *fixture) createAppleSubscriber() uuid.UUID {
	userID := f.createUser()
	require.NoError(f.t, f.submitApple(userID, nil))
	return userID
}

// createGoogleSubscriber returns a user who bought "token-1" for 30 days.
func (f *fixture) createGoogleSubscriber() uuid.UUID {
	userID := f.createUser()
	f.play.setSubscription("token-1", playSubscription{state: "ACTIVE", expiryDay: 30})
	require.NoError(f.t, f.submitGoogle(userID, "token-1"))
	return userID
}

func (f *fixture) notify(overrides jwt.MapClaims, signedRenewalInfo string) {
	payload := f.apple.signNotification(f.apple.signTransaction(overrides), signedRenewalInfo)
	require.NoError(f.t, f.ApplyAppleNotification(f.t.Context(), payload))
}

// checkProEndDay does what GET /me does. It returns the day on which Pro ends, or 0 for the free plan.
func (f *fixture) checkProEndDay(userID uuid.UUID) int {
	require.NoError(f.t, f.RefreshEntitlement(f.t.Context(), userID))
	return f.readProEndDay(userID)
}

func (f *fixture) readProEndDay(userID uuid.UUID) int {
	user, err := account.GetUser(f.DB, userID)
	require.NoError(f.t, err)
	if !user.IsPro(f.now) {
		return 0
	}
	return int(user.ProExpiresAt.Sub(purchaseTime) / day)
}

func (f *fixture) countSubscriptions() (count int64) {
	require.NoError(f.t, f.DB.Model(&subscription{}).Count(&count).Error)
	return count
}
