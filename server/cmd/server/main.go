// Command server runs Dogear's API and worker, or the one that ROLE selects. docs/deployment.md lists its settings.
package main

import (
	"context"
	"fmt"
	"log/slog"
	"os"
	"os/signal"
	"syscall"

	"github.com/caarlos0/env/v11"
	"github.com/redis/go-redis/v9"

	"dogear/server/internal/app"
	"dogear/server/internal/config"
)

// redisLogger turns the Redis client's own messages into structured records.
type redisLogger struct{ logger *slog.Logger }

func (l redisLogger) Printf(ctx context.Context, format string, arguments ...any) {
	l.logger.WarnContext(ctx, fmt.Sprintf(format, arguments...))
}

func main() {
	var logLevel slog.LevelVar
	logger := slog.New(slog.NewJSONHandler(os.Stdout, &slog.HandlerOptions{Level: &logLevel}))
	slog.SetDefault(logger)
	redis.SetLogger(redisLogger{logger})
	if err := runServer(logger, &logLevel); err != nil {
		logger.Error("server stopped", "error", err)
		os.Exit(1)
	}
}

func runServer(logger *slog.Logger, logLevel *slog.LevelVar) error {
	settings, err := config.ParseProduction(env.ToMap(os.Environ()))
	if err != nil {
		return err
	}
	logLevel.Set(settings.LogLevel)

	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	defer stop()
	dependencies, err := app.NewProductionDependencies(ctx, settings, logger)
	if err != nil {
		return err
	}
	server, err := app.New(ctx, settings, dependencies)
	if err != nil {
		return err
	}
	defer server.Close()
	listener, err := app.Listen(ctx, settings)
	if err != nil {
		return err
	}
	return server.Serve(ctx, listener)
}
