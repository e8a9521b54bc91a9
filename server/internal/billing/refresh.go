package billing

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

// The App Store sends its changes as notifications. Google Play is polled.
const (
	userRefreshInterval       = time.Minute
	backgroundRefreshInterval = 24 * time.Hour
	// userRefreshTimeout keeps the user's request responsive while Google Play is slow.
	userRefreshTimeout = 5 * time.Second
	// purchaseTokenLifetime is how long after expiry Google Play answers for a purchase token.
	purchaseTokenLifetime = 60 * 24 * time.Hour
)

// RefreshEntitlement updates the user's Google Play subscriptions. While Google Play is unavailable, the last known
// entitlement holds and the error is nil.
func (s *Service) RefreshEntitlement(ctx context.Context, userID uuid.UUID) error {
	ctx, cancel := context.WithTimeout(ctx, userRefreshTimeout)
	defer cancel()
	err := s.refreshSubscriptions(ctx, s.DB.WithContext(ctx).Where("user_id = ?", userID), userRefreshInterval)
	if errors.Is(err, ErrStoreUnavailable) || errors.Is(err, context.DeadlineExceeded) {
		s.Logger.WarnContext(ctx, "subscription refresh failed", "error", err)
		return nil
	}
	return err
}

// RefreshStaleSubscriptions updates the Google Play subscriptions that nobody has checked for a day, so a refund takes
// effect even for a client that never calls RefreshEntitlement.
func (s *Service) RefreshStaleSubscriptions(ctx context.Context) error {
	return s.refreshSubscriptions(ctx, s.DB.WithContext(ctx).Where("user_id IS NOT NULL"), backgroundRefreshInterval)
}

func (s *Service) refreshSubscriptions(ctx context.Context, query *gorm.DB, interval time.Duration) error {
	now := s.Now()
	var subscriptions []subscription
	err := query.Order("checked_at").Find(&subscriptions, "platform = ? AND checked_at <= ? AND expires_at > ?",
		PlatformAndroid, now.Add(-interval), now.Add(-purchaseTokenLifetime)).Error
	if err != nil {
		return fmt.Errorf("list subscriptions to refresh: %w", err)
	}
	var failures []error
	for _, current := range subscriptions {
		if ctx.Err() != nil {
			return ctx.Err()
		}
		failures = append(failures, s.refreshSubscription(ctx, current))
	}
	return errors.Join(failures...)
}

// refreshSubscription first claims the row, so parallel and failing refreshes send one request in userRefreshInterval.
func (s *Service) refreshSubscription(ctx context.Context, current subscription) error {
	now := s.Now()
	claim := s.DB.WithContext(ctx).Model(&current).Where("polled_at <= ?", now.Add(-userRefreshInterval)).Update("polled_at", now)
	if claim.Error != nil || claim.RowsAffected == 0 {
		return claim.Error
	}
	purchase, err := s.Stores.Google.FetchPurchase(ctx, current.StoreID)
	if errors.Is(err, ErrReceiptInvalid) {
		purchase = Purchase{
			StoreID:     current.StoreID,
			PurchasedAt: current.PurchasedAt,
			ReportedAt:  current.ReportedAt.Add(time.Millisecond),
			ExpiresAt:   current.ExpiresAt,
			IsRevoked:   true,
		}
	} else if err != nil {
		return err
	}
	_, err = s.applyPurchase(ctx, PlatformAndroid, purchase, nil)
	return err
}
