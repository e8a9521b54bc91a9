// Package auth signs users in and checks their bearer tokens.
package auth

import (
	"context"
	"crypto/hmac"
	"crypto/sha256"
	"fmt"
	"log/slog"
	"time"
	_ "time/tzdata" // The time zones of devices must load on a host without zone files.

	"github.com/google/uuid"
	"gorm.io/gorm"

	"dogear/server/internal/identity"
	"dogear/server/internal/ratelimit"
)

// Config holds the keys of sessions and of device hashes, and the address that email links point to.
type Config struct {
	SessionSecret    string `env:"SESSION_SECRET,notEmpty"`
	DeviceHashSecret string `env:"DEVICE_HASH_SECRET,notEmpty"`
	PublicURL        string `env:"PUBLIC_URL,notEmpty"`
}

// Mailer sends the email that holds a sign-in link.
type Mailer interface {
	SendSignInLink(ctx context.Context, recipient, language, link string) error
}

// SubscriptionTransferrer moves a guest's store subscriptions inside the sign-in transaction.
type SubscriptionTransferrer interface {
	TransferSubscriptions(tx *gorm.DB, fromUserID, toUserID uuid.UUID) error
}

// Service signs users in and out.
type Service struct {
	Config        Config
	DB            *gorm.DB
	Mailer        Mailer
	Limiter       *ratelimit.Limiter
	Providers     identity.Providers
	Subscriptions SubscriptionTransferrer
	Logger        *slog.Logger
	Now           func() time.Time
}

// Device is the phone that signs in.
type Device struct {
	ID       string
	TimeZone string
}

// PurgeExpiredCredentials deletes expired sessions and sign-in links.
func (s *Service) PurgeExpiredCredentials(ctx context.Context) error {
	for _, model := range []any{&session{}, &signInLink{}} {
		if err := s.DB.WithContext(ctx).Delete(model, "expires_at <= ?", s.Now()).Error; err != nil {
			return fmt.Errorf("purge expired credentials: %w", err)
		}
	}
	return nil
}

// hashIdentifier returns a keyed hash, which cannot be reversed by trying likely device IDs or addresses.
func (s *Service) hashIdentifier(identifier string) []byte {
	mac := hmac.New(sha256.New, []byte(s.Config.DeviceHashSecret))
	mac.Write([]byte(identifier))
	return mac.Sum(nil)
}

// normalizeTimeZone replaces a name outside the IANA database with UTC, so that it cannot lock a device out.
func normalizeTimeZone(name string) string {
	if _, err := time.LoadLocation(name); err != nil || name == "Local" {
		return "UTC"
	}
	return name
}
