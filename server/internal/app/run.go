package app

import (
	"context"
	"fmt"
	"log/slog"
	"net"
	"net/http"
	"time"

	"dogear/server/internal/config"
)

const (
	readHeaderTimeout = 10 * time.Second
	// readTimeout covers the upload of a 4-hour transcript on a slow connection.
	readTimeout    = 2 * time.Minute
	idleTimeout    = 2 * time.Minute
	maxHeaderBytes = 32 << 10

	requestShutdownTimeout = 20 * time.Second
	taskShutdownTimeout    = 5 * time.Second
)

// StartWorker processes background tasks until Close.
func (a *App) StartWorker(ctx context.Context) error {
	stop, err := a.Queue.StartWorker(ctx, a.Config.WorkerConcurrency, taskShutdownTimeout)
	if err != nil {
		return err
	}
	a.closers = append(a.closers, stop)
	return a.startDownloadWorker(ctx)
}

// Serve runs the parts that ROLE selects until ctx is canceled, then lets the requests in flight finish. A worker
// serves only the health checks on listener.
func (a *App) Serve(ctx context.Context, listener net.Listener) error {
	if a.Config.Role != config.RoleAPI {
		if err := a.StartWorker(ctx); err != nil {
			return err
		}
	}
	logger := a.dependencies.Logger
	// There is no WriteTimeout, since downloads and the WebSocket last as long as the client needs.
	server := &http.Server{
		Handler:           a.getHandler(),
		ReadHeaderTimeout: readHeaderTimeout,
		ReadTimeout:       readTimeout,
		IdleTimeout:       idleTimeout,
		MaxHeaderBytes:    maxHeaderBytes,
		ErrorLog:          slog.NewLogLogger(logger.Handler(), slog.LevelWarn),
	}
	served := make(chan error, 1)
	go func() { served <- server.Serve(listener) }()
	logger.InfoContext(ctx, "server started", "address", listener.Addr().String(), "role", a.Config.Role)

	select {
	case err := <-served:
		return fmt.Errorf("serve HTTP: %w", err)
	case <-ctx.Done():
	}
	shutdownContext, cancel := context.WithTimeout(context.WithoutCancel(ctx), requestShutdownTimeout)
	defer cancel()
	if err := server.Shutdown(shutdownContext); err != nil {
		logger.WarnContext(ctx, "requests were cut off at shutdown", "error", err)
		return server.Close()
	}
	return nil
}

func (a *App) getHandler() http.Handler {
	if a.Config.Role != config.RoleWorker {
		return a.Router
	}
	healthChecks := http.NewServeMux()
	healthChecks.Handle("GET /healthz", a.Router)
	healthChecks.Handle("GET /readyz", a.Router)
	return healthChecks
}

// Listen opens the listener that HOST and PORT name.
func Listen(ctx context.Context, settings config.Config) (net.Listener, error) {
	listener, err := new(net.ListenConfig).Listen(ctx, "tcp", net.JoinHostPort(settings.Host, fmt.Sprint(settings.Port)))
	if err != nil {
		return nil, fmt.Errorf("listen on PORT=%d: %w", settings.Port, err)
	}
	return listener, nil
}
