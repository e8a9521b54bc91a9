// Package apierror defines the failures that the API reports with a stable code.
package apierror

import (
	"errors"
	"fmt"
	"net/http"
	"time"

	"github.com/google/uuid"

	"dogear/server/api"
)

var statusByCode = map[api.ErrorCode]int{
	api.ErrorCodeInvalidRequest:           http.StatusBadRequest,
	api.ErrorCodeUnauthorized:             http.StatusUnauthorized,
	api.ErrorCodeMinutesExhausted:         http.StatusPaymentRequired,
	api.ErrorCodeChargeRequired:           http.StatusPaymentRequired,
	api.ErrorCodeCaptionTrialExhausted:    http.StatusPaymentRequired,
	api.ErrorCodeNotFound:                 http.StatusNotFound,
	api.ErrorCodeChargeFinal:              http.StatusConflict,
	api.ErrorCodeChargeRefunded:           http.StatusConflict,
	api.ErrorCodeTranscriptOutdated:       http.StatusConflict,
	api.ErrorCodeSignInLinkExpired:        http.StatusGone,
	api.ErrorCodeRequestTooLarge:          http.StatusRequestEntityTooLarge,
	api.ErrorCodeInvalidEmail:             http.StatusUnprocessableEntity,
	api.ErrorCodeIdentityTokenInvalid:     http.StatusUnprocessableEntity,
	api.ErrorCodeLinkUnavailable:          http.StatusUnprocessableEntity,
	api.ErrorCodeMediaTooLong:             http.StatusUnprocessableEntity,
	api.ErrorCodeTranscriptTooShort:       http.StatusUnprocessableEntity,
	api.ErrorCodeQuestionLanguageMismatch: http.StatusUnprocessableEntity,
	api.ErrorCodeReceiptInvalid:           http.StatusUnprocessableEntity,
	api.ErrorCodeRateLimited:              http.StatusTooManyRequests,
	api.ErrorCodeInternalError:            http.StatusInternalServerError,
	api.ErrorCodeGenerationFailed:         http.StatusBadGateway,
	api.ErrorCodeServiceUnavailable:       http.StatusServiceUnavailable,
	api.ErrorCodeTranslationUnavailable:   http.StatusServiceUnavailable,
	api.ErrorCodeTimeout:                  http.StatusGatewayTimeout,
}

// Error is a failure whose Code, Message and Reason are sent to the client.
type Error struct {
	Code    api.ErrorCode
	Message string
	// Reason is set for link_unavailable.
	Reason api.LinkFailureReason
	// RetryAfter is set for rate_limited.
	RetryAfter time.Duration
	// Cause is logged for a 5xx status and never sent.
	Cause error
}

// New returns an Error with a formatted message.
func New(code api.ErrorCode, format string, arguments ...any) *Error {
	return &Error{Code: code, Message: fmt.Sprintf(format, arguments...)}
}

// Wrap returns an Error that keeps cause out of the response.
func Wrap(cause error, code api.ErrorCode, message string) *Error {
	return &Error{Code: code, Message: message, Cause: cause}
}

// NewItemNotFound returns the one error for an item that is missing and for an item of another user.
func NewItemNotFound(itemID uuid.UUID) *Error {
	return New(api.ErrorCodeNotFound, "item %s does not exist", itemID)
}

// HasCode reports whether err is an Error with code.
func HasCode(err error, code api.ErrorCode) bool {
	apiError, ok := errors.AsType[*Error](err)
	return ok && apiError.Code == code
}

func (e *Error) Error() string {
	if e.Cause == nil {
		return fmt.Sprintf("%s: %s", e.Code, e.Message)
	}
	return fmt.Sprintf("%s: %s: %v", e.Code, e.Message, e.Cause)
}

func (e *Error) Unwrap() error { return e.Cause }

// GetStatus returns the HTTP status of the error's code.
func (e *Error) GetStatus() int { return statusByCode[e.Code] }
