package billing

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"dogear/server/internal/account"
	"dogear/server/internal/database"
)

// subscription is the latest known state of one store subscription and the one user that it entitles.
type subscription struct {
	Platform       Platform `gorm:"primaryKey"`
	StoreID        string   `gorm:"primaryKey"`
	UserID         *uuid.UUID
	PurchasedAt    time.Time
	ReportedAt     time.Time
	ExpiresAt      time.Time
	GraceExpiresAt time.Time
	IsRevoked      bool
	// RevokedUntil is the latest end of a revoked period, which need not be the newest period.
	RevokedUntil time.Time
	CheckedAt    time.Time
}

// mergePurchase keeps the newest report on the newest period. Reports can arrive in any order, so a replayed receipt
// cannot undo a refund, and the refund of an earlier period does not end the current one.
func (s *subscription) mergePurchase(purchase Purchase) {
	isNewerPeriod := purchase.PurchasedAt.After(s.PurchasedAt)
	isNewerReport := purchase.PurchasedAt.Equal(s.PurchasedAt) && purchase.ReportedAt.After(s.ReportedAt)
	if isNewerPeriod || isNewerReport {
		s.PurchasedAt, s.ReportedAt = purchase.PurchasedAt, purchase.ReportedAt
		s.ExpiresAt, s.IsRevoked = purchase.ExpiresAt, purchase.IsRevoked
	}
	if purchase.IsRevoked && purchase.ExpiresAt.After(s.RevokedUntil) {
		s.RevokedUntil = purchase.ExpiresAt
	}
	// Only notifications carry the grace period, so a newer receipt without one does not end it.
	if purchase.GraceExpiresAt.After(s.GraceExpiresAt) {
		s.GraceExpiresAt = purchase.GraceExpiresAt
	}
}

func (s *subscription) isEntitled(now time.Time) bool {
	return !s.IsRevoked && (s.ExpiresAt.After(now) || s.GraceExpiresAt.After(now))
}

// savePurchase merges purchase into its subscription and updates the Pro expiry of each affected user. A non-nil
// newOwnerID takes the subscription from its current user.
func (s *Service) savePurchase(
	ctx context.Context, platform Platform, purchase Purchase, newOwnerID *uuid.UUID,
) (subscription, error) {
	current := subscription{Platform: platform, StoreID: purchase.StoreID}
	err := s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := lockSubscription(tx, &current, newOwnerID); err != nil {
			return err
		}
		affectedUserIDs := []*uuid.UUID{current.UserID, newOwnerID}
		current.mergePurchase(purchase)
		current.CheckedAt = s.Now()
		if newOwnerID != nil {
			if _, err := account.GetUser(tx, *newOwnerID); err != nil {
				return err
			}
			current.UserID = newOwnerID
		}
		if err := tx.Clauses(clause.OnConflict{UpdateAll: true}).Create(&current).Error; err != nil {
			return err
		}
		return tx.Exec(`UPDATE users SET pro_expires_at = (
			SELECT max(GREATEST(expires_at, grace_expires_at)) FROM subscriptions WHERE user_id = users.id AND NOT is_revoked
		) WHERE id IN ?`, affectedUserIDs).Error
	})
	if err != nil {
		return subscription{}, fmt.Errorf("save %s subscription: %w", platform, err)
	}
	return current, nil
}

// lockSubscription serializes changes to current, whose row may not exist yet, and loads it. It locks the users before
// the row, in the same order as sign-in and account deletion.
func lockSubscription(tx *gorm.DB, current *subscription, newOwnerID *uuid.UUID) error {
	if err := database.LockKey(tx, "subscription:"+current.StoreID); err != nil {
		return err
	}
	err := tx.Exec(`SELECT FROM users
		WHERE id = ? OR id = (SELECT user_id FROM subscriptions WHERE platform = ? AND store_id = ?)
		ORDER BY id FOR UPDATE`, newOwnerID, current.Platform, current.StoreID).Error
	if err != nil {
		return err
	}
	return tx.Clauses(clause.Locking{Strength: clause.LockingStrengthUpdate}).Find(current).Error
}
