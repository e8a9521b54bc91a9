package httpapi

import (
	"bytes"
	"cmp"
	"context"
	"errors"
	"fmt"
	"io"
	"log/slog"
	"net/http"
	"net/netip"
	"runtime/debug"
	"time"

	"github.com/gin-gonic/gin"

	"dogear/server/api"
	"dogear/server/internal/apierror"
	"dogear/server/internal/ratelimit"
)

// ipv6SubscriberBits is the prefix that one subscriber controls in full.
const ipv6SubscriberBits = 64

// logRequests writes one record for each request. It logs the route pattern and no URL, header or body, since those
// hold tokens and transcript text.
func logRequests(logger *slog.Logger) gin.HandlerFunc {
	return func(c *gin.Context) {
		startedAt := time.Now()
		c.Next()

		level := slog.LevelInfo
		attributes := []slog.Attr{
			slog.String("route", getRoute(c)),
			slog.Int("status", c.Writer.Status()),
			slog.Int64("durationMs", time.Since(startedAt).Milliseconds()),
		}
		if caller, ok := findCaller(c); ok {
			attributes = append(attributes, slog.String("userId", caller.User.ID.String()))
		}
		if failure := c.Errors.Last(); failure != nil && c.Request.Context().Err() == nil {
			apiError := classifyError(failure.Err)
			attributes = append(attributes, slog.String("code", string(apiError.Code)))
			if apiError.GetStatus() >= http.StatusInternalServerError {
				level = slog.LevelError
				attributes = append(attributes, slog.String("error", failure.Error()))
			}
		}
		logger.LogAttrs(c.Request.Context(), level, "request", attributes...)
	}
}

// recoverPanics gives Gin no log writer, because Gin would print the request's URL and headers.
func recoverPanics() gin.HandlerFunc {
	return gin.CustomRecoveryWithWriter(nil, func(c *gin.Context, recovered any) {
		WriteError(c, fmt.Errorf("panic: %v\n%s", recovered, debug.Stack()))
	})
}

func setSecurityHeaders(c *gin.Context) {
	c.Header("Cache-Control", "no-store")
	c.Header("X-Content-Type-Options", "nosniff")
}

func limitRequestRate(limiter *ratelimit.Limiter) gin.HandlerFunc {
	return func(c *gin.Context) {
		var err error
		switch policy := policyByRoute[getRoute(c)]; {
		case policy.addressScope != "":
			err = limiter.CountRequest(c.Request.Context(), policy.addressScope, getClientNetwork(c))
		case policy.userScope != "":
			err = limiter.CountRequest(c.Request.Context(), policy.userScope, getCaller(c).User.ID.String())
		}
		if err != nil {
			WriteError(c, err)
		}
	}
}

// getClientNetwork returns the client's IPv4 address or IPv6 subscriber prefix.
func getClientNetwork(c *gin.Context) string {
	address, err := netip.ParseAddr(c.ClientIP())
	if err != nil || address.Unmap().Is4() {
		return address.Unmap().String()
	}
	return netip.PrefixFrom(address, ipv6SubscriberBits).Masked().String()
}

// limitRequestBody reads the body itself, because the validator reports a read failure only as text.
func limitRequestBody(c *gin.Context) {
	if c.Request.ContentLength == 0 {
		return
	}
	maxBytes := cmp.Or(policyByRoute[getRoute(c)].maxBodyBytes, defaultMaxBodyBytes)
	body, err := io.ReadAll(http.MaxBytesReader(c.Writer, c.Request.Body, maxBytes))
	if _, isTooLarge := errors.AsType[*http.MaxBytesError](err); isTooLarge {
		WriteError(c, apierror.New(api.ErrorCodeRequestTooLarge, "the request body exceeds %d bytes", maxBytes))
		return
	}
	if err != nil {
		WriteError(c, apierror.Wrap(err, api.ErrorCodeInvalidRequest, "the request body could not be read"))
		return
	}
	c.Request.Body = io.NopCloser(bytes.NewReader(body))
}

// prepareHandlerContext applies defaultTimeout and passes the handler a copy of the Gin context. Gin reuses the
// original for another request, while goroutines of database/sql and net/http can still read their parent context.
func prepareHandlerContext(next api.StrictHandlerFunc, _ string) api.StrictHandlerFunc {
	return func(c *gin.Context, request any) (any, error) {
		handlerContext := c.Copy()
		if !policyByRoute[getRoute(c)].hasOwnTimeout {
			ctx, cancel := context.WithTimeout(c.Request.Context(), defaultTimeout)
			defer cancel()
			handlerContext.Request = c.Request.WithContext(ctx)
		}
		return next(handlerContext, request)
	}
}

// getRequest returns the request behind a handler's context.
func getRequest(ctx context.Context) *http.Request {
	request, _ := ctx.Value(gin.ContextRequestKey).(*http.Request)
	return request
}
