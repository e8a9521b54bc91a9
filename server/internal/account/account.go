// Package account defines the user and the caller of a request.
package account

import (
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"dogear/server/api"
	"dogear/server/internal/apierror"
)

// User is a guest of one device, or an account with an email, Apple or Google identity.
type User struct {
	ID              uuid.UUID
	GuestDeviceHash []byte
	Email           *string
	IsEmailVerified bool
	ProExpiresAt    *time.Time
	CreatedAt       time.Time
}

// IsGuest reports whether the user has no identity.
func (u User) IsGuest() bool { return len(u.GuestDeviceHash) > 0 }

// IsPro reports whether the user's entitlement lasts beyond now.
func (u User) IsPro(now time.Time) bool { return u.ProExpiresAt != nil && u.ProExpiresAt.After(now) }

// Caller is the user and the device behind a bearer token.
type Caller struct {
	User       User `gorm:"embedded"`
	SessionID  uuid.UUID
	DeviceHash []byte
	// TimeZone is an IANA name that time.LoadLocation accepts.
	TimeZone string
}

// GetUser returns the user, or unauthorized if the user was deleted or merged into an account.
func GetUser(db *gorm.DB, userID uuid.UUID) (User, error) {
	var user User
	err := db.Take(&user, "id = ?", userID).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return User{}, apierror.New(api.ErrorCodeUnauthorized, "the user no longer exists")
	}
	if err != nil {
		return User{}, fmt.Errorf("read user %s: %w", userID, err)
	}
	return user, nil
}

// LockUser is GetUser with a row lock until tx ends. A transaction that changes several of a user's rows takes this
// lock first, which serializes it with charges, sign-in and deletion.
func LockUser(tx *gorm.DB, userID uuid.UUID) (User, error) {
	return GetUser(tx.Clauses(clause.Locking{Strength: clause.LockingStrengthUpdate}), userID)
}
