package auth

import (
	"context"
	"fmt"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"
	"gorm.io/gorm"

	"dogear/server/api"
	"dogear/server/internal/account"
	"dogear/server/internal/apierror"
)

// tokenLifetime is long so that a deletion made offline can still be sent. Every request checks the session's row,
// so revocation does not wait for the expiry.
const tokenLifetime = 180 * 24 * time.Hour

// Credentials is a bearer token and its user.
type Credentials struct {
	Token     string
	ExpiresAt time.Time
	User      account.User
}

type session struct {
	ID         uuid.UUID
	UserID     uuid.UUID
	DeviceHash []byte
	TimeZone   string
	ExpiresAt  time.Time
}

type tokenClaims struct {
	jwt.RegisteredClaims
	SessionID uuid.UUID `json:"sid"`
}

// AuthenticateToken returns the caller of a bearer token, or unauthorized if it is invalid, expired or revoked.
func (s *Service) AuthenticateToken(ctx context.Context, token string) (account.Caller, error) {
	var claims tokenClaims
	_, err := jwt.ParseWithClaims(token, &claims,
		func(*jwt.Token) (any, error) { return []byte(s.Config.SessionSecret), nil },
		jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Name}), jwt.WithExpirationRequired(), jwt.WithTimeFunc(s.Now))
	if err != nil {
		return account.Caller{}, apierror.Wrap(err, api.ErrorCodeUnauthorized, "the bearer token is missing, invalid or expired")
	}
	var caller account.Caller
	result := s.DB.WithContext(ctx).Raw(`
		SELECT users.id, guest_device_hash, email, is_email_verified, pro_expires_at, created_at,
		       sessions.id AS session_id, device_hash, time_zone
		FROM sessions JOIN users ON users.id = sessions.user_id
		WHERE sessions.id = ?`, claims.SessionID).Scan(&caller)
	if result.Error != nil {
		return account.Caller{}, fmt.Errorf("read session: %w", result.Error)
	}
	if result.RowsAffected == 0 {
		return account.Caller{}, newRevokedError()
	}
	return caller, nil
}

// RefreshSession extends the caller's session and records its time zone. Earlier tokens stay valid, so requests in
// flight are not interrupted.
func (s *Service) RefreshSession(ctx context.Context, caller account.Caller, timeZone string) (Credentials, error) {
	refreshed := session{ID: caller.SessionID, TimeZone: normalizeTimeZone(timeZone), ExpiresAt: s.getTokenExpiry()}
	result := s.DB.WithContext(ctx).Select("time_zone", "expires_at").Updates(&refreshed)
	if result.Error != nil {
		return Credentials{}, fmt.Errorf("refresh session: %w", result.Error)
	}
	if result.RowsAffected == 0 {
		return Credentials{}, newRevokedError()
	}
	return s.issueCredentials(refreshed, caller.User)
}

// SignOut revokes every token of the caller's session.
func (s *Service) SignOut(ctx context.Context, caller account.Caller) error {
	if err := s.DB.WithContext(ctx).Delete(&session{ID: caller.SessionID}).Error; err != nil {
		return fmt.Errorf("delete session: %w", err)
	}
	return nil
}

func (s *Service) createSession(tx *gorm.DB, user account.User, device Device) (Credentials, error) {
	created := session{
		ID:         uuid.New(),
		UserID:     user.ID,
		DeviceHash: s.hashIdentifier(device.ID),
		TimeZone:   normalizeTimeZone(device.TimeZone),
		ExpiresAt:  s.getTokenExpiry(),
	}
	if err := tx.Create(&created).Error; err != nil {
		return Credentials{}, fmt.Errorf("insert session: %w", err)
	}
	return s.issueCredentials(created, user)
}

func (s *Service) issueCredentials(issued session, user account.User) (Credentials, error) {
	token, err := jwt.NewWithClaims(jwt.SigningMethodHS256, tokenClaims{
		RegisteredClaims: jwt.RegisteredClaims{Subject: user.ID.String(), ExpiresAt: jwt.NewNumericDate(issued.ExpiresAt)},
		SessionID:        issued.ID,
	}).SignedString([]byte(s.Config.SessionSecret))
	if err != nil {
		return Credentials{}, fmt.Errorf("sign token: %w", err)
	}
	return Credentials{Token: token, ExpiresAt: issued.ExpiresAt, User: user}, nil
}

func (s *Service) getTokenExpiry() time.Time {
	return s.Now().Add(tokenLifetime).Truncate(jwt.TimePrecision)
}

func newRevokedError() error {
	return apierror.New(api.ErrorCodeUnauthorized, "the session is revoked")
}
