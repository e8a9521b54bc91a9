package netguard

import (
	"context"
	"errors"
	"fmt"
	"net"
	"net/http"
	"sync/atomic"
	"time"
)

// Causes with which a Guard cancels its context.
var (
	ErrByteLimit = errors.New("byte limit exceeded")
	ErrTimeout   = errors.New("time limit exceeded")
)

// Limits bound all the connections of one Guard together.
type Limits struct {
	// MaxBytes counts bytes as received, before any decompression.
	MaxBytes int64
	Timeout  time.Duration
}

// Guard applies a Policy and Limits to one operation. Go code connects through Client,
// and a subprocess through the forward proxy that ProxyEnvironment names.
type Guard struct {
	Client *http.Client

	ctx            context.Context
	cancel         context.CancelCauseFunc
	policy         Policy
	proxyURL       string
	proxyTransport *http.Transport
	remainingBytes atomic.Int64
	hasBlocked     atomic.Bool
}

// Run calls operation with a new Guard and a context that is canceled at either limit. When it returns,
// the proxy and every connection are closed. If operation fails after the Guard intervened, the error wraps
// ErrByteLimit, ErrTimeout or ErrBlockedAddress, since a subprocess reports only the symptom.
func Run(ctx context.Context, policy Policy, limits Limits, operation func(context.Context, *Guard) error) error {
	ctx, cancelTimeout := context.WithTimeoutCause(ctx, limits.Timeout, ErrTimeout)
	defer cancelTimeout()
	ctx, cancel := context.WithCancelCause(ctx)
	defer cancel(nil)

	guard := &Guard{ctx: ctx, cancel: cancel, policy: policy}
	guard.remainingBytes.Store(limits.MaxBytes)
	guard.Client = &http.Client{Transport: &http.Transport{DialContext: guard.dial}}
	guard.proxyTransport = &http.Transport{DialContext: guard.dial, DisableCompression: true}
	if err := guard.startProxy(); err != nil {
		return err
	}

	err := operation(ctx, guard)
	switch {
	case ctx.Err() != nil:
		// A subprocess can take a connection that was closed at a limit for the end of its input.
		return context.Cause(ctx)
	case err != nil && guard.hasBlocked.Load():
		return fmt.Errorf("%w: %w", ErrBlockedAddress, err)
	default:
		return err
	}
}

func (g *Guard) dial(ctx context.Context, _, hostPort string) (net.Conn, error) {
	connection, err := g.policy.dial(ctx, hostPort)
	if errors.Is(err, ErrBlockedAddress) {
		g.hasBlocked.Store(true)
	}
	if err != nil {
		return nil, err
	}
	context.AfterFunc(g.ctx, func() { _ = connection.Close() })
	return &countingConn{Conn: connection, guard: g}, nil
}

// countingConn charges the bytes that it receives to its Guard.
type countingConn struct {
	net.Conn
	guard *Guard
}

func (c *countingConn) Read(buffer []byte) (int, error) {
	byteCount, err := c.Conn.Read(buffer)
	if c.guard.remainingBytes.Add(-int64(byteCount)) < 0 {
		c.guard.cancel(ErrByteLimit)
		return 0, ErrByteLimit
	}
	return byteCount, err
}
