package billing

import (
	"fmt"
	"slices"
	"time"
)

type appleStore struct {
	config          Config
	rootFingerprint string
}

// appleTransaction is a JWSTransactionDecodedPayload. Apple's dates are Unix milliseconds.
type appleTransaction struct {
	signedPayload
	BundleID              string `json:"bundleId"`
	Environment           string `json:"environment"`
	ProductID             string `json:"productId"`
	OriginalTransactionID string `json:"originalTransactionId"`
	PurchaseDate          int64  `json:"purchaseDate"`
	ExpiresDate           int64  `json:"expiresDate"`
	RevocationDate        int64  `json:"revocationDate"`
}

type appleRenewalInfo struct {
	signedPayload
	GracePeriodExpiresDate int64 `json:"gracePeriodExpiresDate"`
}

type appleNotification struct {
	signedPayload
	Data struct {
		SignedTransactionInfo string `json:"signedTransactionInfo"`
		SignedRenewalInfo     string `json:"signedRenewalInfo"`
	} `json:"data"`
}

// VerifyTransaction implements AppleStore.
func (s *appleStore) VerifyTransaction(signedTransaction string) (Purchase, error) {
	var transaction appleTransaction
	if err := s.decodeSigned(signedTransaction, &transaction); err != nil {
		return Purchase{}, err
	}
	switch {
	case transaction.BundleID != s.config.AppleBundleID:
		return Purchase{}, fmt.Errorf("%w: bundleId is %q", ErrReceiptInvalid, transaction.BundleID)
	case !slices.Contains(s.config.AppleEnvironments, transaction.Environment):
		return Purchase{}, fmt.Errorf("%w: environment %q is not in APPLE_ENVIRONMENTS", ErrReceiptInvalid, transaction.Environment)
	case !slices.Contains(proProductIDs, transaction.ProductID):
		return Purchase{}, fmt.Errorf("%w: productId is %q", ErrReceiptInvalid, transaction.ProductID)
	}
	return Purchase{
		StoreID:     transaction.Environment + ":" + transaction.OriginalTransactionID,
		ProductID:   transaction.ProductID,
		PurchasedAt: time.UnixMilli(transaction.PurchaseDate),
		ReportedAt:  transaction.getSignedTime(),
		ExpiresAt:   time.UnixMilli(transaction.ExpiresDate),
		IsRevoked:   transaction.RevocationDate != 0,
	}, nil
}

// VerifyNotification implements AppleStore. The enclosed transaction and renewal info state the whole result of an
// event, so notificationType is not read.
func (s *appleStore) VerifyNotification(signedPayload string) (Purchase, bool, error) {
	var notification appleNotification
	if err := s.decodeSigned(signedPayload, &notification); err != nil {
		return Purchase{}, false, err
	}
	if notification.Data.SignedTransactionInfo == "" {
		return Purchase{}, false, nil
	}
	purchase, err := s.VerifyTransaction(notification.Data.SignedTransactionInfo)
	if err != nil {
		return Purchase{}, false, err
	}
	if notification.Data.SignedRenewalInfo != "" {
		var renewalInfo appleRenewalInfo
		if err := s.decodeSigned(notification.Data.SignedRenewalInfo, &renewalInfo); err != nil {
			return Purchase{}, false, err
		}
		purchase.GraceExpiresAt = time.UnixMilli(renewalInfo.GracePeriodExpiresDate)
	}
	return purchase, true, nil
}
