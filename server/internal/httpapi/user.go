package httpapi

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"dogear/server/api"
	"dogear/server/internal/account"
	"dogear/server/internal/deletion"
)

// EntitlementRefresher updates a user's Pro expiry from the stores.
type EntitlementRefresher interface {
	RefreshEntitlement(ctx context.Context, userID uuid.UUID) error
}

// UserHandler serves /me.
type UserHandler struct {
	db           *gorm.DB
	entitlements EntitlementRefresher
	deletion     *deletion.Service
	now          func() time.Time
}

// NewUserHandler returns a UserHandler.
func NewUserHandler(db *gorm.DB, entitlements EntitlementRefresher, deletions *deletion.Service, now func() time.Time) *UserHandler {
	return &UserHandler{db: db, entitlements: entitlements, deletion: deletions, now: now}
}

// GetCurrentUser implements GET /me.
func (h *UserHandler) GetCurrentUser(ctx context.Context, _ api.GetCurrentUserRequestObject) (api.GetCurrentUserResponseObject, error) {
	userID := getCaller(ctx).User.ID
	if err := h.entitlements.RefreshEntitlement(ctx, userID); err != nil {
		return nil, err
	}
	user, err := account.GetUser(h.db.WithContext(ctx), userID)
	if err != nil {
		return nil, err
	}
	return api.GetCurrentUser200JSONResponse{UserResponseJSONResponse: toUserResponse(user, h.now())}, nil
}

// DeleteCurrentUser implements DELETE /me.
func (h *UserHandler) DeleteCurrentUser(ctx context.Context, _ api.DeleteCurrentUserRequestObject) (api.DeleteCurrentUserResponseObject, error) {
	if err := h.deletion.DeleteAccount(ctx, getCaller(ctx).User.ID); err != nil {
		return nil, err
	}
	return api.DeleteCurrentUser204Response{}, nil
}

func toUserResponse(user account.User, now time.Time) api.UserResponseJSONResponse {
	response := api.UserResponseJSONResponse{
		ID:        user.ID,
		Email:     user.Email,
		IsGuest:   user.IsGuest(),
		Plan:      api.UserPlanFree,
		CreatedAt: user.CreatedAt.UTC(),
	}
	if user.IsPro(now) {
		response.Plan = api.UserPlanPro
		response.ProExpiresAt = new(user.ProExpiresAt.UTC())
	}
	return response
}
