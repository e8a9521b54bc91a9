package main

import (
	"context"
	"net/http"
	"time"

	"github.com/gin-gonic/gin"
	"gorm.io/gorm"

	"dogear/server/api"
	"dogear/server/internal/account"
	"dogear/server/internal/apierror"
	"dogear/server/internal/app"
	"dogear/server/internal/httpapi"
	"dogear/server/internal/mailer/mailertest"
)

const proDuration = 30 * 24 * time.Hour

// ownRows selects the usage rows that count for a caller.
const ownRows = " WHERE user_id = @userID OR device_hash = @deviceHash"

type usageRequest struct {
	MinutesUsed             *int `json:"minutesUsed" binding:"omitempty,min=0,max=100000"`
	CaptionTrialSecondsUsed *int `json:"captionTrialSecondsUsed" binding:"omitempty,min=0,max=100000"`
}

type planRequest struct {
	Plan api.UserPlan `json:"plan" binding:"oneof=free pro"`
}

// registerTestRoutes adds the routes with which the preview and the end-to-end tests set up a state.
func registerTestRoutes(server *app.App, inbox *mailertest.Inbox) {
	server.Router.GET("/dev/inbox", func(c *gin.Context) { c.JSON(http.StatusOK, inbox.ListMessages(c.Query("to"))) })
	server.Router.POST("/dev/usage", handleStateChange(server, setUsage))
	server.Router.POST("/dev/plan", handleStateChange(server, setPlan))
}

// handleStateChange authenticates the request, decodes its body and passes both to change.
func handleStateChange[Body any](
	server *app.App,
	change func(context.Context, *app.App, account.Caller, Body) error,
) gin.HandlerFunc {
	return func(c *gin.Context) {
		ctx := c.Request.Context()
		caller, err := server.Auth.AuthenticateToken(ctx, httpapi.GetBearerToken(c.Request))
		if err != nil {
			httpapi.WriteError(c, err)
			return
		}
		var body Body
		if err := c.ShouldBindJSON(&body); err != nil {
			httpapi.WriteError(c, apierror.New(api.ErrorCodeInvalidRequest, "%v", err))
			return
		}
		if err := change(ctx, server, caller, body); err != nil {
			httpapi.WriteError(c, err)
			return
		}
		c.Status(http.StatusNoContent)
	}
}

func setUsage(ctx context.Context, server *app.App, caller account.Caller, request usageRequest) error {
	current, err := server.Usage.GetUsage(ctx, caller)
	if err != nil {
		return err
	}
	var statements []string
	if request.MinutesUsed != nil {
		// Existing charges move to an earlier day, because their items still need them.
		statements = append(statements,
			"UPDATE charges SET resets_at = resets_at - interval '7 days'"+ownRows,
			`INSERT INTO charges (user_id, device_hash, attempt, minutes, state, resets_at)
				VALUES (@userID, @deviceHash, 1, @minutes, 'final', @resetsAt)`)
	}
	if request.CaptionTrialSecondsUsed != nil {
		statements = append(statements,
			"DELETE FROM caption_runs"+ownRows,
			"INSERT INTO caption_runs (user_id, device_hash, seconds) VALUES (@userID, @deviceHash, @seconds)")
	}
	arguments := map[string]any{
		"userID":     caller.User.ID,
		"deviceHash": caller.DeviceHash,
		"minutes":    request.MinutesUsed,
		"resetsAt":   current.ResetsAt,
		"seconds":    request.CaptionTrialSecondsUsed,
	}
	return server.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		for _, statement := range statements {
			if err := tx.Exec(statement, arguments).Error; err != nil {
				return err
			}
		}
		return nil
	})
}

func setPlan(ctx context.Context, server *app.App, caller account.Caller, request planRequest) error {
	var proExpiresAt *time.Time
	if request.Plan == api.UserPlanPro {
		proExpiresAt = new(time.Now().Add(proDuration))
	}
	return server.DB.WithContext(ctx).Model(&caller.User).Update("pro_expires_at", proExpiresAt).Error
}
