package usage

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"dogear/server/api"
	"dogear/server/internal/account"
	"dogear/server/internal/apierror"
)

type captionRun struct {
	ID         int64
	UserID     uuid.UUID
	DeviceHash []byte
	RunID      uuid.UUID
	Seconds    int
}

// ReportCaptionSeconds records the cumulative seconds of a run, so repeated and reordered reports are harmless. The
// report that reaches the limit is recorded and returns caption_trial_exhausted. Pro uses none of the trial.
func (s *Service) ReportCaptionSeconds(ctx context.Context, caller account.Caller, runID uuid.UUID, seconds int) (Usage, error) {
	usage, err := s.changeUsage(ctx, caller, func(tx *gorm.DB, usage *Usage, isPro bool) error {
		if isPro {
			return nil
		}
		var previous captionRun
		if err := tx.Find(&previous, "device_hash = ? AND run_id = ?", caller.DeviceHash, runID).Error; err != nil {
			return fmt.Errorf("read caption run %s: %w", runID, err)
		}
		addedSeconds := min(seconds-previous.Seconds, CaptionTrialSeconds-usage.CaptionSecondsUsed)
		if addedSeconds <= 0 {
			return nil
		}
		usage.CaptionSecondsUsed += addedSeconds
		return tx.Clauses(clause.OnConflict{
			Columns:   []clause.Column{{Name: "device_hash"}, {Name: "run_id"}},
			DoUpdates: clause.AssignmentColumns([]string{"seconds"}),
		}).Create(&captionRun{
			UserID:     caller.User.ID,
			DeviceHash: caller.DeviceHash,
			RunID:      runID,
			Seconds:    previous.Seconds + addedSeconds,
		}).Error
	})
	if err != nil {
		return Usage{}, err
	}
	return usage, s.checkCaptionTrial(caller, usage)
}

// RequireCaptionTime returns caption_trial_exhausted for a free user whose trial is over.
func (s *Service) RequireCaptionTime(ctx context.Context, caller account.Caller) error {
	usage, err := s.GetUsage(ctx, caller)
	if err != nil {
		return err
	}
	return s.checkCaptionTrial(caller, usage)
}

func (s *Service) checkCaptionTrial(caller account.Caller, usage Usage) error {
	if caller.User.IsPro(s.now()) || usage.CaptionSecondsUsed < CaptionTrialSeconds {
		return nil
	}
	return apierror.New(api.ErrorCodeCaptionTrialExhausted, "the caption trial of %d seconds is used up", CaptionTrialSeconds)
}
