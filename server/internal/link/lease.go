package link

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"dogear/server/api"
	"dogear/server/internal/apierror"
	"dogear/server/internal/item"
)

const (
	// leaseDuration is how long a killed worker blocks its item.
	leaseDuration = 10 * time.Second
	// leaseRenewalInterval is also how soon a run notices that its item was deleted.
	leaseRenewalInterval = time.Second
)

// errLeaseLost ends a run whose item was deleted, or was taken over after its lease ended.
var errLeaseLost = errors.New("the run no longer holds the item's lease")

// lease is one run's exclusive right to change an item. It uses the database's clock, which all workers share.
type lease struct {
	itemID       uuid.UUID
	runID        uuid.UUID
	attemptCount int
}

// acquireLease waits out the lease of a killed worker. It returns errLeaseLost if a live run keeps renewing its own.
func (s *Service) acquireLease(ctx context.Context, itemID uuid.UUID) (lease, error) {
	acquired := lease{itemID: itemID, runID: uuid.New()}
	for range leaseDuration/leaseRenewalInterval + 1 {
		result := s.DB.WithContext(ctx).Raw(`UPDATE link_fetches
			SET run_id = ?, lease_ends_at = now() + make_interval(secs => ?), attempt_count = attempt_count + 1
			WHERE item_id = ? AND (run_id IS NULL OR lease_ends_at < now()) RETURNING attempt_count`,
			acquired.runID, leaseDuration.Seconds(), itemID).Scan(&acquired.attemptCount)
		if result.Error != nil {
			return lease{}, fmt.Errorf("acquire lease of item %s: %w", itemID, result.Error)
		}
		if result.RowsAffected > 0 {
			return acquired, nil
		}
		select {
		case <-ctx.Done():
			return lease{}, ctx.Err()
		case <-time.After(leaseRenewalInterval):
		}
	}
	return lease{}, errLeaseLost
}

// keepLease renews held until ctx ends, and calls cancel if it is lost. A database error only skips one renewal.
func (s *Service) keepLease(ctx context.Context, held lease, cancel context.CancelCauseFunc) {
	for {
		select {
		case <-ctx.Done():
			return
		case <-time.After(leaseRenewalInterval):
		}
		if err := held.renew(s.DB.WithContext(ctx)); errors.Is(err, errLeaseLost) {
			cancel(err)
		}
	}
}

func (l lease) renew(db *gorm.DB) error {
	return l.update(db, map[string]any{"lease_ends_at": gorm.Expr("now() + make_interval(secs => ?)", leaseDuration.Seconds())})
}

// release lets another run start at once. The attempt still counts.
func (l lease) release(db *gorm.DB) error {
	return l.update(db, map[string]any{"run_id": nil})
}

// finish releases the lease after a step has reached its result, so the next step starts with no attempts.
func (l lease) finish(db *gorm.DB) error {
	return l.update(db, map[string]any{"run_id": nil, "attempt_count": 0})
}

func (l lease) update(db *gorm.DB, columns map[string]any) error {
	result := db.Table("link_fetches").Where("item_id = ? AND run_id = ?", l.itemID, l.runID).Updates(columns)
	if result.Error != nil {
		return fmt.Errorf("update lease of item %s: %w", l.itemID, result.Error)
	}
	if result.RowsAffected == 0 {
		return errLeaseLost
	}
	return nil
}

// changeItem applies change to the locked item, saves it and publishes the change.
func (s *Service) changeItem(ctx context.Context, itemID uuid.UUID, change func(*gorm.DB, *item.Item) error) error {
	var linkItem item.Item
	err := s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) (err error) {
		if linkItem, err = lockItem(tx, itemID); err != nil {
			return err
		}
		if err := change(tx, &linkItem); err != nil {
			return err
		}
		return tx.Save(&linkItem).Error
	})
	if err != nil {
		return err
	}
	s.Publisher.PublishItemChange(ctx, linkItem.UserID, itemID)
	return nil
}

// finishStep commits a step's result and ends its lease together, so a run that lost the lease changes nothing.
func (s *Service) finishStep(ctx context.Context, held lease, change func(*gorm.DB, *item.Item) error) error {
	return s.changeItem(ctx, held.itemID, func(tx *gorm.DB, linkItem *item.Item) error {
		if err := held.finish(tx); err != nil {
			return err
		}
		return change(tx, linkItem)
	})
}

func isItemMissing(err error) bool {
	return apierror.HasCode(err, api.ErrorCodeNotFound)
}
