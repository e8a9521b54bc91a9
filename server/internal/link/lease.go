package link

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"dogear/server/api"
	"dogear/server/internal/apierror"
	"dogear/server/internal/item"
)

const (
	// leaseDuration is how long a killed worker blocks its item.
	leaseDuration = 10 * time.Second
	// leaseRenewalInterval is also how soon a run notices that its item was deleted.
	leaseRenewalInterval = time.Second
	// firstRetryDelay is multiplied by the square of the attempt count.
	firstRetryDelay = 5 * time.Second

	// isLeaseFree is the SQL condition under which a run can start.
	isLeaseFree = "(run_id IS NULL OR lease_ends_at < now())"
)

// errLeaseLost ends a run whose item was deleted or belongs to another run.
var errLeaseLost = errors.New("the run does not hold the item's lease")

// lease is one run's exclusive right to change an item. It uses the database's clock, which all workers share.
type lease struct {
	itemID       uuid.UUID
	runID        uuid.UUID
	attemptCount int
}

// acquireLease returns errLeaseLost while another run holds the lease.
func (s *Service) acquireLease(ctx context.Context, itemID uuid.UUID) (lease, error) {
	acquired := lease{itemID: itemID, runID: uuid.New()}
	result := s.DB.WithContext(ctx).Raw(`UPDATE link_fetches SET run_id = ?, lease_ends_at = ?, attempt_count = attempt_count + 1
		WHERE item_id = ? AND `+isLeaseFree+` RETURNING attempt_count`,
		acquired.runID, addToDatabaseTime(leaseDuration), itemID).Scan(&acquired.attemptCount)
	if result.Error != nil {
		return lease{}, fmt.Errorf("acquire lease of item %s: %w", itemID, result.Error)
	}
	if result.RowsAffected == 0 {
		return lease{}, errLeaseLost
	}
	return acquired, nil
}

func addToDatabaseTime(duration time.Duration) clause.Expr {
	return gorm.Expr("now() + make_interval(secs => ?)", duration.Seconds())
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
	return l.update(db, map[string]any{"lease_ends_at": addToDatabaseTime(leaseDuration)})
}

// release lets another run start at once. The attempt does not count, since a shutdown says nothing about the item.
func (l lease) release(db *gorm.DB) error {
	return l.update(db, map[string]any{"run_id": nil, "attempt_count": l.attemptCount - 1})
}

// delayRetry keeps the lease without a run, so that the attempts span an outage.
func (l lease) delayRetry(db *gorm.DB) error {
	delay := firstRetryDelay * time.Duration(l.attemptCount*l.attemptCount)
	return l.update(db, map[string]any{"lease_ends_at": addToDatabaseTime(delay)})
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
