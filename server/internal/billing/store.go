// Package billing verifies App Store and Google Play subscriptions and derives each user's Pro expiry from them.
package billing

import (
	"context"
	"errors"
	"fmt"
	"time"
)

// Platform names the store that sold a subscription.
type Platform string

// The platforms of the API.
const (
	PlatformIOS     Platform = "ios"
	PlatformAndroid Platform = "android"
)

var proProductIDs = []string{"dogear_pro_monthly", "dogear_pro_yearly"}

var (
	// ErrReceiptInvalid means that a receipt is forged, belongs to another app or product, or grants no access now.
	ErrReceiptInvalid = errors.New("receipt is invalid")
	// ErrStoreUnavailable means that the store could not be asked, so the same receipt can succeed later.
	ErrStoreUnavailable = errors.New("store is unavailable")
)

// Config holds the stores' settings.
type Config struct {
	AppleBundleID string `env:"APPLE_BUNDLE_ID" envDefault:"app.dogear.mobile"`
	// AppleEnvironments lists the accepted values of a transaction's environment: Production, Sandbox or both.
	AppleEnvironments []string `env:"APPLE_ENVIRONMENTS" envDefault:"Production"`
	GooglePackageName string   `env:"GOOGLE_PLAY_PACKAGE_NAME" envDefault:"app.dogear.mobile"`
	// GoogleServiceAccount is the JSON text of a service account key.
	GoogleServiceAccount string `env:"GOOGLE_PLAY_SERVICE_ACCOUNT"`
}

// Purchase is a store's verified report on one period of a subscription.
type Purchase struct {
	// StoreID identifies the subscription across renewals.
	StoreID   string
	ProductID string
	// PurchasedAt orders periods, and ReportedAt orders reports on the same period.
	PurchasedAt time.Time
	ReportedAt  time.Time
	ExpiresAt   time.Time
	// GraceExpiresAt is zero unless the store extends access while it retries a payment.
	GraceExpiresAt time.Time
	// IsRevoked means that the store grants no access, whatever ExpiresAt is.
	IsRevoked bool
	// ReplacedStoreID is the subscription that this one ends, such as the monthly plan after a change to yearly.
	ReplacedStoreID      string
	NeedsAcknowledgement bool
}

// AppleStore verifies the App Store's signed data.
type AppleStore interface {
	VerifyTransaction(signedTransaction string) (Purchase, error)
	// VerifyNotification sets hasPurchase to false for a notification without a transaction, such as TEST.
	VerifyNotification(signedPayload string) (purchase Purchase, hasPurchase bool, err error)
}

// GoogleStore calls the Google Play Developer API.
type GoogleStore interface {
	FetchPurchase(ctx context.Context, purchaseToken string) (Purchase, error)
	AcknowledgePurchase(ctx context.Context, purchase Purchase) error
}

// Stores groups the clients of both stores.
type Stores struct {
	Apple  AppleStore
	Google GoogleStore
}

// NewStores returns the production clients and opens no connection.
func NewStores(config Config) (Stores, error) {
	for _, environment := range config.AppleEnvironments {
		if environment != "Production" && environment != "Sandbox" {
			return Stores{}, fmt.Errorf("APPLE_ENVIRONMENTS has %q; expected Production or Sandbox", environment)
		}
	}
	google, err := newGoogleStore(config, googleAPIURL)
	if err != nil {
		return Stores{}, err
	}
	return Stores{Apple: &appleStore{config: config, rootFingerprint: appleRootFingerprint}, Google: google}, nil
}
