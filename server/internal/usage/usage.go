// Package usage counts transcription minutes and caption trial seconds.
//
// Each row names a user and a device, and a caller's count is the sum of the rows that match either. Signing in or
// out, reinstalling and deleting the account therefore give no second allowance.
package usage

import (
	"context"
	"database/sql"
	"encoding/hex"
	"fmt"
	"time"

	"gorm.io/gorm"

	"dogear/server/internal/account"
	"dogear/server/internal/database"
)

const (
	// DailyMinutes is the free plan's allowance.
	DailyMinutes = 60
	// CaptionTrialSeconds is the free plan's total of live captions.
	CaptionTrialSeconds = 300
)

// Usage is a caller's count at one time.
type Usage struct {
	MinutesUsed        int
	ResetsAt           time.Time
	CaptionSecondsUsed int
}

// Service reads and changes usage.
type Service struct {
	db  *gorm.DB
	now func() time.Time
}

// NewService returns a Service that takes the time from now, never from a client.
func NewService(db *gorm.DB, now func() time.Time) *Service {
	return &Service{db: db, now: now}
}

// GetUsage returns the caller's current usage.
func (s *Service) GetUsage(ctx context.Context, caller account.Caller) (Usage, error) {
	return readUsage(s.db.WithContext(ctx), caller, s.now())
}

// usageQuery wraps @since in a subquery so that PostgreSQL reuses one plan. With the bare parameter it plans each call,
// which takes three times as long as the execution.
const usageQuery = `
SELECT coalesce(sum(minutes) FILTER (WHERE resets_at > @now AND state <> 'refunded'), 0),
       max(resets_at),
       (SELECT coalesce(sum(seconds), 0) FROM caption_runs WHERE user_id = @userID OR device_hash = @deviceHash)
FROM charges
WHERE (user_id = @userID OR device_hash = @deviceHash) AND resets_at > (SELECT CAST(@since AS timestamptz))`

func readUsage(db *gorm.DB, caller account.Caller, now time.Time) (Usage, error) {
	location, err := time.LoadLocation(caller.TimeZone)
	if err != nil {
		return Usage{}, fmt.Errorf("load time zone %q: %w", caller.TimeZone, err)
	}
	var usage Usage
	var lastReset sql.NullTime
	err = db.Raw(usageQuery, map[string]any{
		"userID":     caller.User.ID,
		"deviceHash": caller.DeviceHash,
		"now":        now,
		"since":      now.Add(-minDayLength),
	}).Row().Scan(&usage.MinutesUsed, &lastReset, &usage.CaptionSecondsUsed)
	if err != nil {
		return Usage{}, fmt.Errorf("read usage: %w", err)
	}
	usage.ResetsAt = getResetTime(now, lastReset.Time, location).UTC()
	usage.CaptionSecondsUsed = min(usage.CaptionSecondsUsed, CaptionTrialSeconds)
	return usage, nil
}

// changeUsage runs change in a transaction that excludes every other change by the same user or device, on any
// instance. change receives the usage before it and updates it in place.
func (s *Service) changeUsage(
	ctx context.Context,
	caller account.Caller,
	change func(tx *gorm.DB, usage *Usage, isPro bool) error,
) (Usage, error) {
	var usage Usage
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		user, err := account.LockUser(tx, caller.User.ID)
		if err != nil {
			return err
		}
		if err := database.LockKey(tx, "device:"+hex.EncodeToString(caller.DeviceHash)); err != nil {
			return err
		}
		now := s.now()
		if usage, err = readUsage(tx, caller, now); err != nil {
			return err
		}
		return change(tx, &usage, user.IsPro(now))
	})
	return usage, err
}
