package billing

import (
	"context"
	"fmt"
	"log/slog"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"dogear/server/internal/account"
)

// Service records subscriptions and sets users.pro_expires_at from them.
type Service struct {
	DB     *gorm.DB
	Stores Stores
	Logger *slog.Logger
	Now    func() time.Time
}

// SubmitReceipt verifies receipt and moves its subscription to the user. If the subscription grants no access now, its
// state is recorded and the error is ErrReceiptInvalid.
func (s *Service) SubmitReceipt(ctx context.Context, userID uuid.UUID, platform Platform, receipt string) (account.User, error) {
	purchase, err := s.verifyReceipt(ctx, platform, receipt)
	if err != nil {
		return account.User{}, err
	}
	current, err := s.applyPurchase(ctx, platform, purchase, &userID)
	if err != nil {
		return account.User{}, err
	}
	if !current.isEntitled(s.Now()) {
		return account.User{}, fmt.Errorf("%w: subscription is expired, revoked or pending", ErrReceiptInvalid)
	}
	return account.GetUser(s.DB.WithContext(ctx), userID)
}

// ApplyAppleNotification records a renewal, grace period, refund or expiry. Repeating a notification changes nothing.
func (s *Service) ApplyAppleNotification(ctx context.Context, signedPayload string) error {
	purchase, hasPurchase, err := s.Stores.Apple.VerifyNotification(signedPayload)
	if err != nil || !hasPurchase {
		return err
	}
	_, err = s.applyPurchase(ctx, PlatformIOS, purchase, nil)
	return err
}

// TransferSubscriptions moves a guest's subscriptions inside the sign-in transaction, which also moves the Pro expiry.
func (s *Service) TransferSubscriptions(tx *gorm.DB, fromUserID, toUserID uuid.UUID) error {
	if err := tx.Model(&subscription{}).Where("user_id = ?", fromUserID).Update("user_id", toUserID).Error; err != nil {
		return fmt.Errorf("transfer subscriptions: %w", err)
	}
	return nil
}

// PurgeSubscriptions deletes the subscriptions that have no user. One stays until each of its revoked periods has
// ended, since the earlier receipt of such a period would otherwise be valid again.
func (s *Service) PurgeSubscriptions(ctx context.Context) error {
	err := s.DB.WithContext(ctx).Delete(&subscription{}, "user_id IS NULL AND revoked_until <= ?", s.Now()).Error
	if err != nil {
		return fmt.Errorf("purge subscriptions: %w", err)
	}
	return nil
}

func (s *Service) verifyReceipt(ctx context.Context, platform Platform, receipt string) (Purchase, error) {
	if platform == PlatformIOS {
		return s.Stores.Apple.VerifyTransaction(receipt)
	}
	return s.Stores.Google.FetchPurchase(ctx, receipt)
}

// applyPurchase saves purchase, ends the subscription that it replaces, and acknowledges it.
func (s *Service) applyPurchase(
	ctx context.Context, platform Platform, purchase Purchase, newOwnerID *uuid.UUID,
) (subscription, error) {
	current, err := s.savePurchase(ctx, platform, purchase, newOwnerID)
	if err != nil {
		return subscription{}, err
	}
	if purchase.ReplacedStoreID != "" {
		// The replacement's PurchasedAt is later than that of any report on the replaced subscription, so this is final.
		replaced := purchase
		replaced.StoreID, replaced.IsRevoked = purchase.ReplacedStoreID, true
		if _, err := s.savePurchase(ctx, platform, replaced, nil); err != nil {
			return subscription{}, err
		}
	}
	if purchase.NeedsAcknowledgement {
		// Google allows three days, and each refresh tries again.
		if err := s.Stores.Google.AcknowledgePurchase(ctx, purchase); err != nil {
			s.Logger.WarnContext(ctx, "Google Play acknowledgement failed", "error", err)
		}
	}
	return current, nil
}
