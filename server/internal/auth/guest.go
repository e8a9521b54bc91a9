package auth

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"dogear/server/api"
	"dogear/server/internal/account"
	"dogear/server/internal/apierror"
	"dogear/server/internal/item"
	"dogear/server/internal/usage"
)

// SignInAsGuest starts a session for the device's guest, which it creates on first use.
func (s *Service) SignInAsGuest(ctx context.Context, device Device) (Credentials, error) {
	return s.signIn(ctx, device, nil, func(tx *gorm.DB) (account.User, error) {
		var guest account.User
		// The update changes nothing. It makes RETURNING yield the existing row and locks it.
		err := tx.Raw(`INSERT INTO users (id, guest_device_hash, created_at) VALUES (@id, @deviceHash, @now)
			ON CONFLICT (guest_device_hash) DO UPDATE SET guest_device_hash = excluded.guest_device_hash
			RETURNING *`,
			map[string]any{"id": uuid.New(), "deviceHash": s.hashIdentifier(device.ID), "now": s.Now()}).Scan(&guest).Error
		return guest, err
	})
}

// signIn starts a session for the user that findUser returns and locks. If current is a guest, its data moves to
// that user in the same transaction.
func (s *Service) signIn(
	ctx context.Context,
	device Device,
	current *account.User,
	findUser func(tx *gorm.DB) (account.User, error),
) (Credentials, error) {
	var credentials Credentials
	err := s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		user, err := findUser(tx)
		if err != nil {
			return err
		}
		if current != nil && current.IsGuest() {
			if user, err = s.mergeGuest(tx, current.ID, user); err != nil {
				return err
			}
		}
		credentials, err = s.createSession(tx, user, device)
		return err
	})
	if err != nil {
		return Credentials{}, fmt.Errorf("sign in: %w", err)
	}
	return credentials, nil
}

// mergeGuest moves a guest's items, usage and subscriptions to user, and deletes the guest with its sessions.
func (s *Service) mergeGuest(tx *gorm.DB, guestID uuid.UUID, user account.User) (account.User, error) {
	guest, err := account.LockUser(tx, guestID)
	if apierror.HasCode(err, api.ErrorCodeUnauthorized) {
		// A concurrent request has merged or deleted the guest.
		return user, nil
	}
	if err != nil {
		return account.User{}, err
	}
	// GREATEST ignores NULL.
	err = tx.Exec("UPDATE users SET pro_expires_at = GREATEST(pro_expires_at, ?) WHERE id = ?", guest.ProExpiresAt, user.ID).Error
	if err != nil {
		return account.User{}, fmt.Errorf("transfer entitlement: %w", err)
	}
	for _, transfer := range []func(tx *gorm.DB, fromUserID, toUserID uuid.UUID) error{
		item.TransferItems, usage.TransferUsage, s.Subscriptions.TransferSubscriptions,
	} {
		if err := transfer(tx, guest.ID, user.ID); err != nil {
			return account.User{}, err
		}
	}
	if err := tx.Delete(&guest).Error; err != nil {
		return account.User{}, fmt.Errorf("delete guest: %w", err)
	}
	return account.GetUser(tx, user.ID)
}
