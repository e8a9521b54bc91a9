package httpapi

import (
	"context"
	"errors"
	"time"

	"dogear/server/api"
	"dogear/server/internal/apierror"
	"dogear/server/internal/billing"
)

// BillingHandler serves receipts and store notifications.
type BillingHandler struct {
	service *billing.Service
	now     func() time.Time
}

// NewBillingHandler returns a BillingHandler.
func NewBillingHandler(service *billing.Service, now func() time.Time) *BillingHandler {
	return &BillingHandler{service: service, now: now}
}

// SubmitReceipt implements POST /billing/receipt.
func (h *BillingHandler) SubmitReceipt(ctx context.Context, request api.SubmitReceiptRequestObject) (api.SubmitReceiptResponseObject, error) {
	user, err := h.service.SubmitReceipt(ctx, getCaller(ctx).User.ID, billing.Platform(request.Body.Platform), request.Body.Receipt)
	if err != nil {
		return nil, toBillingError(err)
	}
	return api.SubmitReceipt200JSONResponse{UserResponseJSONResponse: toUserResponse(user, h.now())}, nil
}

// ReceiveAppleNotification implements POST /billing/apple-notifications. Apple resends after any failure status.
func (h *BillingHandler) ReceiveAppleNotification(ctx context.Context, request api.ReceiveAppleNotificationRequestObject) (api.ReceiveAppleNotificationResponseObject, error) {
	if err := h.service.ApplyAppleNotification(ctx, request.Body.SignedPayload); err != nil {
		return nil, toBillingError(err)
	}
	return api.ReceiveAppleNotification200Response{}, nil
}

func toBillingError(err error) error {
	switch {
	case errors.Is(err, billing.ErrReceiptInvalid):
		return apierror.New(api.ErrorCodeReceiptInvalid, "%v", err)
	case errors.Is(err, billing.ErrStoreUnavailable):
		return apierror.Wrap(err, api.ErrorCodeServiceUnavailable, "the store could not verify the receipt; send it again later")
	default:
		return err
	}
}
