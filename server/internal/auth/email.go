package auth

import (
	"context"
	"crypto/rand"
	"crypto/sha256"
	"encoding/hex"
	"fmt"
	"net/mail"
	"strings"
	"time"
	"unicode"

	"github.com/google/uuid"
	"golang.org/x/net/idna"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"dogear/server/api"
	"dogear/server/internal/account"
	"dogear/server/internal/apierror"
	"dogear/server/internal/ratelimit"
)

const (
	signInLinkLifetime = 15 * time.Minute
	maxEmailLength     = 254
)

type signInLink struct {
	TokenHash   []byte `gorm:"primaryKey"`
	Email       string
	ExpiresAt   time.Time
	RequesterID *uuid.UUID
}

func (l signInLink) isRequestedBy(userID uuid.UUID) bool {
	return l.RequesterID != nil && *l.RequesterID == userID
}

// SendSignInLink emails a single-use link. It reads no account, so its result cannot reveal whether one exists.
// current is the user who is signed in on the device, or nil.
func (s *Service) SendSignInLink(ctx context.Context, address, language string, current *account.User) error {
	email, ok := normalizeEmail(address)
	if !ok {
		return apierror.New(api.ErrorCodeInvalidEmail, "email is not a single address of the form name@example.org")
	}
	if err := s.Limiter.CountRequest(ctx, ratelimit.EmailRecipient, hex.EncodeToString(s.hashIdentifier(email))); err != nil {
		return err
	}
	token := rand.Text()
	link := signInLink{TokenHash: hashLinkToken(token), Email: email, ExpiresAt: s.Now().Add(signInLinkLifetime)}
	if current != nil {
		link.RequesterID = &current.ID
	}
	if err := s.DB.WithContext(ctx).Create(&link).Error; err != nil {
		return fmt.Errorf("insert sign-in link: %w", err)
	}
	linkURL := strings.TrimRight(s.Config.PublicURL, "/") + "/auth/link?token=" + token
	if err := s.Mailer.SendSignInLink(ctx, email, language, linkURL); err != nil {
		return apierror.Wrap(err, api.ErrorCodeServiceUnavailable, "the email could not be sent")
	}
	return nil
}

// SignInWithEmail consumes the token of a link. current is as in SendSignInLink.
//
// A guest can use only a link that it requested. Otherwise anyone could send a guest the link to their own account,
// and opening it would move the guest's items and subscription there.
func (s *Service) SignInWithEmail(ctx context.Context, token string, device Device, current *account.User) (Credentials, error) {
	return s.signIn(ctx, device, current, func(tx *gorm.DB) (account.User, error) {
		var link signInLink
		result := tx.Clauses(clause.Returning{}).Delete(&link, "token_hash = ? AND expires_at > ?", hashLinkToken(token), s.Now())
		if result.Error != nil {
			return account.User{}, fmt.Errorf("consume sign-in link: %w", result.Error)
		}
		if result.RowsAffected == 0 {
			return account.User{}, apierror.New(api.ErrorCodeSignInLinkExpired, "the link is unknown, used or expired")
		}
		if current != nil && current.IsGuest() && !link.isRequestedBy(current.ID) {
			return account.User{}, apierror.New(api.ErrorCodeSignInLinkExpired, "the link was not requested by this guest")
		}
		return s.upsertUserByEmail(tx, link.Email)
	})
}

// upsertUserByEmail returns and locks the account that owns email, which it creates on first use.
func (s *Service) upsertUserByEmail(tx *gorm.DB, email string) (account.User, error) {
	var user account.User
	err := tx.Raw(`INSERT INTO users (id, email, is_email_verified, created_at) VALUES (?, ?, true, ?)
		ON CONFLICT (email) WHERE is_email_verified DO UPDATE SET email = excluded.email
		RETURNING *`, uuid.New(), email, s.Now()).Scan(&user).Error
	if err != nil {
		return account.User{}, fmt.Errorf("upsert user by email: %w", err)
	}
	return user, nil
}

func hashLinkToken(token string) []byte {
	hash := sha256.Sum256([]byte(token))
	return hash[:]
}

// normalizeEmail returns the lowercase ASCII form of one bare address. An international domain becomes Punycode.
func normalizeEmail(address string) (email string, ok bool) {
	localPart, domain, _ := strings.Cut(strings.TrimSpace(address), "@")
	domain, err := emailDomainProfile.ToASCII(domain)
	if err != nil || !strings.Contains(domain, ".") || strings.ContainsFunc(localPart, isNonASCII) {
		return "", false
	}
	email = strings.ToLower(localPart) + "@" + domain
	parsed, err := mail.ParseAddress(email)
	if err != nil || parsed.Address != email || len(email) > maxEmailLength {
		return "", false
	}
	return email, true
}

var emailDomainProfile = idna.New(idna.MapForLookup(), idna.BidiRule(), idna.VerifyDNSLength(true))

func isNonASCII(character rune) bool { return character > unicode.MaxASCII }
