package usage

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"dogear/server/api"
	"dogear/server/internal/account"
	"dogear/server/internal/apierror"
)

// The states of a charge. An open charge becomes final or refunded, and neither changes again.
const (
	stateOpen     = "open"
	stateFinal    = "final"
	stateRefunded = "refunded"
)

// Attempt identifies one transcription of an item.
type Attempt struct {
	ItemID uuid.UUID
	Number int
}

type charge struct {
	ID         int64
	UserID     uuid.UUID
	DeviceHash []byte
	ItemID     uuid.UUID
	Attempt    int
	Minutes    int
	State      string
	ResetsAt   time.Time
}

// ChargeMinutes adds minutes to today's count, once for each attempt.
func (s *Service) ChargeMinutes(ctx context.Context, caller account.Caller, attempt Attempt, minutes int) (Usage, error) {
	return s.changeUsage(ctx, caller, func(tx *gorm.DB, usage *Usage, isPro bool) error {
		existing, err := findCharge(tx, caller.User.ID, attempt)
		switch {
		case err != nil:
			return err
		case existing != nil && existing.State == stateRefunded:
			return apierror.New(api.ErrorCodeChargeRefunded, "attempt %d was refunded; charge a new attempt", attempt.Number)
		case existing != nil:
			return nil
		case !isPro && usage.MinutesUsed+minutes > DailyMinutes:
			return apierror.New(api.ErrorCodeMinutesExhausted,
				"minutes=%d with %d used exceeds the daily limit of %d", minutes, usage.MinutesUsed, DailyMinutes)
		}
		usage.MinutesUsed += minutes
		return insertCharge(tx, caller, attempt, charge{Minutes: minutes, State: stateOpen, ResetsAt: usage.ResetsAt})
	})
}

// RefundMinutes closes an attempt and returns its minutes to the day that was charged. It also closes an attempt
// that has no charge, so a charge request that timed out cannot take effect after its refund.
func (s *Service) RefundMinutes(ctx context.Context, caller account.Caller, attempt Attempt) (Usage, error) {
	return s.changeUsage(ctx, caller, func(tx *gorm.DB, usage *Usage, _ bool) error {
		existing, err := findCharge(tx, caller.User.ID, attempt)
		switch {
		case err != nil:
			return err
		case existing == nil:
			return insertCharge(tx, caller, attempt, charge{State: stateRefunded, ResetsAt: usage.ResetsAt})
		case existing.State == stateFinal:
			return apierror.New(api.ErrorCodeChargeFinal, "attempt %d was used and cannot be refunded", attempt.Number)
		}
		if err := tx.Model(existing).Update("state", stateRefunded).Error; err != nil {
			return fmt.Errorf("refund charge %d: %w", existing.ID, err)
		}
		*usage, err = readUsage(tx, caller, s.now())
		return err
	})
}

// findCharge returns nil if the attempt has no charge, and not_found if its item belongs to another user.
func findCharge(tx *gorm.DB, userID uuid.UUID, attempt Attempt) (*charge, error) {
	var isForeign bool
	err := tx.Raw(`SELECT EXISTS (SELECT FROM items WHERE id = @itemID AND user_id <> @userID)
		OR EXISTS (SELECT FROM charges WHERE item_id = @itemID AND user_id <> @userID)`,
		map[string]any{"itemID": attempt.ItemID, "userID": userID}).Scan(&isForeign).Error
	if err != nil {
		return nil, fmt.Errorf("read owner of item %s: %w", attempt.ItemID, err)
	}
	if isForeign {
		return nil, apierror.NewItemNotFound(attempt.ItemID)
	}
	var existing charge
	err = tx.Take(&existing, "user_id = ? AND item_id = ? AND attempt = ?", userID, attempt.ItemID, attempt.Number).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return nil, nil
	}
	if err != nil {
		return nil, fmt.Errorf("read charge of item %s: %w", attempt.ItemID, err)
	}
	return &existing, nil
}

func insertCharge(tx *gorm.DB, caller account.Caller, attempt Attempt, row charge) error {
	row.UserID, row.DeviceHash = caller.User.ID, caller.DeviceHash
	row.ItemID, row.Attempt = attempt.ItemID, attempt.Number
	err := tx.Create(&row).Error
	if errors.Is(err, gorm.ErrDuplicatedKey) {
		// Another user charged the same item ID after findCharge.
		return apierror.NewItemNotFound(attempt.ItemID)
	}
	if err != nil {
		return fmt.Errorf("insert charge of item %s: %w", attempt.ItemID, err)
	}
	return nil
}

// HasFinalCharge reports whether a final charge covers durationSec. It needs no lock, since that state never changes.
func HasFinalCharge(db *gorm.DB, userID, itemID uuid.UUID, durationSec int) (bool, error) {
	var chargeCount int64
	err := selectCoveringCharges(db, userID, itemID, durationSec).Where("state = ?", stateFinal).Count(&chargeCount).Error
	if err != nil {
		return false, fmt.Errorf("count final charges of item %s: %w", itemID, err)
	}
	return chargeCount > 0, nil
}

// UseCharge requires a charge that covers durationSec and makes it final. It prefers a charge that is final already,
// so reading the current transcript leaves the charge of a transcription in progress refundable.
// tx must hold account.LockUser.
func UseCharge(tx *gorm.DB, userID, itemID uuid.UUID, durationSec int) error {
	return finalizeCharge(tx, userID, itemID, durationSec, "state = 'final' DESC, attempt DESC")
}

// UseLatestCharge is UseCharge for a new transcript, which is the result of the latest attempt.
func UseLatestCharge(tx *gorm.DB, userID, itemID uuid.UUID, durationSec int) error {
	return finalizeCharge(tx, userID, itemID, durationSec, "attempt DESC")
}

func finalizeCharge(tx *gorm.DB, userID, itemID uuid.UUID, durationSec int, order string) error {
	var covering charge
	err := selectCoveringCharges(tx, userID, itemID, durationSec).Order(order).Take(&covering).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return apierror.New(api.ErrorCodeChargeRequired, "item %s needs a charge of %d minutes", itemID, getChargeMinutes(durationSec))
	}
	if err == nil && covering.State == stateOpen {
		err = tx.Model(&covering).Update("state", stateFinal).Error
	}
	if err != nil {
		return fmt.Errorf("finalize charge of item %s: %w", itemID, err)
	}
	return nil
}

func selectCoveringCharges(db *gorm.DB, userID, itemID uuid.UUID, durationSec int) *gorm.DB {
	return db.Model(&charge{}).
		Where("user_id = ? AND item_id = ? AND state <> ? AND minutes >= ?", userID, itemID, stateRefunded, getChargeMinutes(durationSec))
}

func getChargeMinutes(durationSec int) int { return (durationSec + 59) / 60 }
