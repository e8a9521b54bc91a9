package main

import (
	"context"
	"fmt"
	"regexp"
	"time"

	"dogear/server/internal/billing"
)

var receiptPattern = regexp.MustCompile(`^dev-receipt:(monthly|yearly):[[:graph:]]{1,200}$`)

// storeStandIn verifies "dev-receipt:<monthly|yearly>:<subscription id>" as one period from now, on both platforms.
type storeStandIn struct{}

func newBillingStores() billing.Stores {
	return billing.Stores{Apple: storeStandIn{}, Google: storeStandIn{}}
}

func (storeStandIn) VerifyTransaction(receipt string) (billing.Purchase, error) {
	match := receiptPattern.FindStringSubmatch(receipt)
	if match == nil {
		return billing.Purchase{}, fmt.Errorf("%w: expected dev-receipt:<monthly|yearly>:<id>", billing.ErrReceiptInvalid)
	}
	monthCount := 1
	if match[1] == "yearly" {
		monthCount = 12
	}
	now := time.Now()
	return billing.Purchase{StoreID: receipt, PurchasedAt: now, ReportedAt: now, ExpiresAt: now.AddDate(0, monthCount, 0)}, nil
}

func (storeStandIn) VerifyNotification(string) (billing.Purchase, bool, error) {
	return billing.Purchase{}, false, fmt.Errorf("%w: the stand-in store sends no notifications", billing.ErrReceiptInvalid)
}

func (s storeStandIn) FetchPurchase(_ context.Context, receipt string) (billing.Purchase, error) {
	return s.VerifyTransaction(receipt)
}

func (storeStandIn) AcknowledgePurchase(context.Context, billing.Purchase) error {
	return nil
}
