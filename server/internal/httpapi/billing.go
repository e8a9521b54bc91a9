package httpapi

import (
	"context"
	"errors"

	"dogear/server/api"
)

// BillingHandler serves the billing operations.
type BillingHandler struct{}

// SubmitReceipt implements its operation.
func (h *BillingHandler) SubmitReceipt(context.Context, api.SubmitReceiptRequestObject) (api.SubmitReceiptResponseObject, error) {
	return nil, errors.ErrUnsupported
}

// ReceiveAppleNotification implements its operation.
func (h *BillingHandler) ReceiveAppleNotification(context.Context, api.ReceiveAppleNotificationRequestObject) (api.ReceiveAppleNotificationResponseObject, error) {
	return nil, errors.ErrUnsupported
}
