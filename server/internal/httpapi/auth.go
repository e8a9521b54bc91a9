package httpapi

import (
	"context"
	"time"

	"dogear/server/api"
	"dogear/server/internal/account"
	"dogear/server/internal/auth"
)

// AuthHandler serves /auth.
type AuthHandler struct {
	auth *auth.Service
	now  func() time.Time
}

// NewAuthHandler returns an AuthHandler.
func NewAuthHandler(service *auth.Service, now func() time.Time) *AuthHandler {
	return &AuthHandler{auth: service, now: now}
}

// SignInAsGuest implements POST /auth/guest.
func (h *AuthHandler) SignInAsGuest(ctx context.Context, request api.SignInAsGuestRequestObject) (api.SignInAsGuestResponseObject, error) {
	credentials, err := h.auth.SignInAsGuest(ctx, auth.Device{ID: request.Body.DeviceID, TimeZone: request.Body.TimeZone})
	if err != nil {
		return nil, err
	}
	return api.SignInAsGuest200JSONResponse{SessionResponseJSONResponse: h.toSessionResponse(credentials)}, nil
}

// SendSignInLink implements POST /auth/email.
func (h *AuthHandler) SendSignInLink(ctx context.Context, request api.SendSignInLinkRequestObject) (api.SendSignInLinkResponseObject, error) {
	language := getOrDefault(request.Body.UILang, api.SignInLinkRequestUILangEn)
	if err := h.auth.SendSignInLink(ctx, request.Body.Email, string(language), findCurrentUser(ctx)); err != nil {
		return nil, err
	}
	return api.SendSignInLink204Response{}, nil
}

// SignInWithEmail implements POST /auth/verify.
func (h *AuthHandler) SignInWithEmail(ctx context.Context, request api.SignInWithEmailRequestObject) (api.SignInWithEmailResponseObject, error) {
	device := auth.Device{ID: request.Body.DeviceID, TimeZone: request.Body.TimeZone}
	credentials, err := h.auth.SignInWithEmail(ctx, request.Body.Token, device, findCurrentUser(ctx))
	if err != nil {
		return nil, err
	}
	return api.SignInWithEmail200JSONResponse{SessionResponseJSONResponse: h.toSessionResponse(credentials)}, nil
}

// SignInWithApple implements POST /auth/apple.
func (h *AuthHandler) SignInWithApple(ctx context.Context, request api.SignInWithAppleRequestObject) (api.SignInWithAppleResponseObject, error) {
	assertion, device := splitIdentityRequest(request.Body)
	credentials, err := h.auth.SignInWithApple(ctx, assertion, device, findCurrentUser(ctx))
	if err != nil {
		return nil, err
	}
	return api.SignInWithApple200JSONResponse{SessionResponseJSONResponse: h.toSessionResponse(credentials)}, nil
}

// SignInWithGoogle implements POST /auth/google.
func (h *AuthHandler) SignInWithGoogle(ctx context.Context, request api.SignInWithGoogleRequestObject) (api.SignInWithGoogleResponseObject, error) {
	assertion, device := splitIdentityRequest(request.Body)
	credentials, err := h.auth.SignInWithGoogle(ctx, assertion, device, findCurrentUser(ctx))
	if err != nil {
		return nil, err
	}
	return api.SignInWithGoogle200JSONResponse{SessionResponseJSONResponse: h.toSessionResponse(credentials)}, nil
}

// RefreshSession implements POST /auth/refresh.
func (h *AuthHandler) RefreshSession(ctx context.Context, request api.RefreshSessionRequestObject) (api.RefreshSessionResponseObject, error) {
	credentials, err := h.auth.RefreshSession(ctx, getCaller(ctx), request.Body.TimeZone)
	if err != nil {
		return nil, err
	}
	return api.RefreshSession200JSONResponse{SessionResponseJSONResponse: h.toSessionResponse(credentials)}, nil
}

// SignOut implements POST /auth/logout.
func (h *AuthHandler) SignOut(ctx context.Context, _ api.SignOutRequestObject) (api.SignOutResponseObject, error) {
	if err := h.auth.SignOut(ctx, getCaller(ctx)); err != nil {
		return nil, err
	}
	return api.SignOut204Response{}, nil
}

func (h *AuthHandler) toSessionResponse(credentials auth.Credentials) api.SessionResponseJSONResponse {
	return api.SessionResponseJSONResponse{
		Token:     credentials.Token,
		ExpiresAt: credentials.ExpiresAt.UTC(),
		User:      api.User(toUserResponse(credentials.User, h.now())),
	}
}

// findCurrentUser returns the user who is signed in on the device, or nil.
func findCurrentUser(ctx context.Context) *account.User {
	if caller, ok := findCaller(ctx); ok {
		return &caller.User
	}
	return nil
}

func splitIdentityRequest(body *api.IdentitySignInRequest) (auth.Assertion, auth.Device) {
	assertion := auth.Assertion{
		IdentityToken:     body.IdentityToken,
		Nonce:             body.Nonce,
		AuthorizationCode: getOrDefault(body.AuthorizationCode, ""),
	}
	return assertion, auth.Device{ID: body.DeviceID, TimeZone: body.TimeZone}
}
