package httpapi

import (
	"context"
	"database/sql/driver"
	"errors"
	"io"
	"math"
	"net"
	"slices"
	"strconv"
	"strings"

	awshttp "github.com/aws/aws-sdk-go-v2/aws/transport/http"
	"github.com/gin-gonic/gin"
	"github.com/jackc/pgx/v5/pgconn"
	"github.com/redis/go-redis/v9"
	"gorm.io/gorm"

	"dogear/server/api"
	"dogear/server/internal/apierror"
)

// statusClientClosedRequest is nginx's status for a client that disconnected. It keeps such requests out of the 5xx count.
const statusClientClosedRequest = 499

// transientErrors mean that a dependency did not answer, so the same request can succeed later.
var transientErrors = []error{
	context.DeadlineExceeded, context.Canceled, driver.ErrBadConn, pgconn.ErrConnClosed, redis.ErrPoolTimeout,
	io.EOF, io.ErrUnexpectedEOF,
}

// transientSQLStateClasses are connection exception, transaction rollback, insufficient resources and operator
// intervention.
var transientSQLStateClasses = []string{"08", "40", "53", "57"}

// WriteError ends the request with err as an api.Error and records err for the request log.
func WriteError(c *gin.Context, err error) {
	_ = c.Error(err)
	if c.Writer.Written() {
		c.Abort()
		return
	}
	if c.Request.Context().Err() != nil {
		c.AbortWithStatus(statusClientClosedRequest)
		return
	}
	apiError := classifyError(err)
	if apiError.RetryAfter > 0 {
		c.Header("Retry-After", strconv.Itoa(int(math.Ceil(apiError.RetryAfter.Seconds()))))
	}
	if apiError.Code == api.ErrorCodeUnauthorized {
		c.Header("WWW-Authenticate", "Bearer")
	}
	c.AbortWithStatusJSON(apiError.GetStatus(), api.Error{
		Code:    apiError.Code,
		Message: apiError.Message,
		Reason:  toOptional(apiError.Reason),
	})
}

func writeValidationError(c *gin.Context, message string, _ int) {
	WriteError(c, &apierror.Error{
		Code:    api.ErrorCodeInvalidRequest,
		Message: strings.TrimPrefix(message, "error in openapi3filter.RequestError: "),
	})
}

func classifyError(err error) *apierror.Error {
	if apiError, ok := errors.AsType[*apierror.Error](err); ok {
		return apiError
	}
	switch {
	case errors.Is(err, gorm.ErrForeignKeyViolated):
		return apierror.Wrap(err, api.ErrorCodeNotFound, "the item or user was deleted during the request")
	case isTransient(err):
		return apierror.Wrap(err, api.ErrorCodeServiceUnavailable, "a service that the server depends on is unavailable")
	default:
		return apierror.Wrap(err, api.ErrorCodeInternalError, "the server failed unexpectedly")
	}
}

func isTransient(err error) bool {
	_, isNetworkError := errors.AsType[net.Error](err)
	_, isConnectError := errors.AsType[*pgconn.ConnectError](err)
	if isNetworkError || isConnectError {
		return true
	}
	if postgresError, ok := errors.AsType[*pgconn.PgError](err); ok {
		return slices.Contains(transientSQLStateClasses, postgresError.Code[:2])
	}
	if storageError, ok := errors.AsType[*awshttp.ResponseError](err); ok && storageError.HTTPStatusCode() >= 500 {
		return true
	}
	return slices.ContainsFunc(transientErrors, func(transient error) bool { return errors.Is(err, transient) })
}
