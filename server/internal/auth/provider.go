package auth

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
	"dogear/server/internal/database"
	"dogear/server/internal/identity"
)

// codeExchangeTimeout leaves the request time to finish when Apple does not answer.
const codeExchangeTimeout = 4 * time.Second

// Assertion is what Apple or Google returned to the app.
type Assertion struct {
	IdentityToken string
	Nonce         string
	// AuthorizationCode is Apple's, and can be empty.
	AuthorizationCode string
}

type identityRow struct {
	Provider     string `gorm:"primaryKey"`
	Subject      string `gorm:"primaryKey"`
	UserID       uuid.UUID
	RefreshToken *string
}

func (identityRow) TableName() string { return "identities" }

// SignInWithApple signs in the account of an Apple identity token. current is as in SendSignInLink.
func (s *Service) SignInWithApple(ctx context.Context, assertion Assertion, device Device, current *account.User) (Credentials, error) {
	verified, err := verifyAssertion(ctx, s.Providers.Apple, assertion)
	if err != nil {
		return Credentials{}, err
	}
	row := identityRow{Provider: "apple", Subject: verified.Subject, RefreshToken: s.exchangeAppleCode(ctx, assertion.AuthorizationCode)}
	return s.signIn(ctx, device, current, func(tx *gorm.DB) (account.User, error) {
		return s.upsertUserByIdentity(tx, row, verified)
	})
}

// SignInWithGoogle signs in the account of a Google ID token. current is as in SendSignInLink.
func (s *Service) SignInWithGoogle(ctx context.Context, assertion Assertion, device Device, current *account.User) (Credentials, error) {
	verified, err := verifyAssertion(ctx, s.Providers.Google, assertion)
	if err != nil {
		return Credentials{}, err
	}
	return s.signIn(ctx, device, current, func(tx *gorm.DB) (account.User, error) {
		return s.upsertUserByIdentity(tx, identityRow{Provider: "google", Subject: verified.Subject}, verified)
	})
}

func verifyAssertion(ctx context.Context, verifier identity.Verifier, assertion Assertion) (identity.Identity, error) {
	verified, err := verifier.VerifyToken(ctx, assertion.IdentityToken, assertion.Nonce)
	if errors.Is(err, identity.ErrTokenInvalid) {
		return identity.Identity{}, apierror.Wrap(err, api.ErrorCodeIdentityTokenInvalid, "identityToken was rejected")
	}
	if err != nil {
		return identity.Identity{}, apierror.Wrap(err, api.ErrorCodeServiceUnavailable, "the identity provider is unavailable")
	}
	return verified, nil
}

// exchangeAppleCode returns the refresh token that account deletion revokes, or nil. The identity token has already
// proven who signs in, so a failed exchange does not refuse the sign-in; the next sign-in tries again.
func (s *Service) exchangeAppleCode(ctx context.Context, authorizationCode string) *string {
	if authorizationCode == "" {
		return nil
	}
	ctx, cancel := context.WithTimeout(ctx, codeExchangeTimeout)
	defer cancel()
	refreshToken, err := s.Providers.AppleAuthorizer.ExchangeCode(ctx, authorizationCode)
	if err != nil {
		s.Logger.WarnContext(ctx, "Apple authorization code was not exchanged", "error", err)
		return nil
	}
	return &refreshToken
}

// upsertUserByIdentity returns and locks the account of an identity, which it links or creates on first use.
func (s *Service) upsertUserByIdentity(tx *gorm.DB, row identityRow, verified identity.Identity) (account.User, error) {
	if err := database.LockKey(tx, "identity:"+row.Provider+":"+row.Subject); err != nil {
		return account.User{}, err
	}
	var existing identityRow
	err := tx.Take(&existing, "provider = ? AND subject = ?", row.Provider, row.Subject).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return s.linkIdentity(tx, row, verified)
	}
	if err != nil {
		return account.User{}, fmt.Errorf("read %s identity: %w", row.Provider, err)
	}
	user, err := account.LockUser(tx, existing.UserID)
	if err == nil && row.RefreshToken != nil {
		err = tx.Model(&existing).Update("refresh_token", row.RefreshToken).Error
	}
	return user, err
}

func (s *Service) linkIdentity(tx *gorm.DB, row identityRow, verified identity.Identity) (account.User, error) {
	user, err := s.getUserForNewIdentity(tx, verified)
	if err != nil {
		return account.User{}, err
	}
	row.UserID = user.ID
	if err := tx.Create(&row).Error; err != nil {
		return account.User{}, fmt.Errorf("insert %s identity: %w", row.Provider, err)
	}
	return user, nil
}

// getUserForNewIdentity shares an account by email only when the provider is authoritative for the address.
func (s *Service) getUserForNewIdentity(tx *gorm.DB, verified identity.Identity) (account.User, error) {
	email, hasEmail := normalizeEmail(verified.Email)
	if hasEmail && verified.IsEmailAuthoritative {
		return s.upsertUserByEmail(tx, email)
	}
	user := account.User{ID: uuid.New(), CreatedAt: s.Now()}
	if hasEmail {
		user.Email = &email
	}
	if err := tx.Create(&user).Error; err != nil {
		return account.User{}, fmt.Errorf("insert user: %w", err)
	}
	return user, nil
}
