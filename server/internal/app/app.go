// Package app wires the server. Each entry point passes it a Config and its own Dependencies.
package app

import (
	"cmp"
	"context"
	"errors"
	"fmt"
	"log/slog"
	"slices"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/redis/go-redis/v9"
	"gorm.io/gorm"

	"dogear/server/internal/auth"
	"dogear/server/internal/config"
	"dogear/server/internal/database"
	"dogear/server/internal/deletion"
	"dogear/server/internal/events"
	"dogear/server/internal/httpapi"
	"dogear/server/internal/item"
	"dogear/server/internal/link"
	"dogear/server/internal/queue"
	"dogear/server/internal/ratelimit"
	"dogear/server/internal/storage"
	"dogear/server/internal/usage"
)

const redisTimeout = 3 * time.Second

// App is one instance of the server.
type App struct {
	Config   config.Config
	Router   *gin.Engine
	DB       *gorm.DB
	Redis    *redis.Client
	Store    *storage.Store
	Queue    *queue.Queue
	Events   *events.Publisher
	Items    *item.Repository
	Usage    *usage.Service
	Auth     *auth.Service
	Deletion *deletion.Service
	Links    *link.Service

	dependencies Dependencies
	handlers     httpapi.Handlers
	closers      []func()
}

// New connects to PostgreSQL and Redis, applies the migrations and wires every feature. The caller must call Close.
func New(ctx context.Context, settings config.Config, dependencies Dependencies) (*App, error) {
	a := &App{Config: settings, dependencies: dependencies}
	for _, step := range []func(context.Context) error{a.connectDatabase, a.connectRedis, a.wireFeatures} {
		if err := step(ctx); err != nil {
			a.Close()
			return nil, err
		}
	}
	return a, nil
}

// Close stops the worker and releases every connection.
func (a *App) Close() {
	for _, closer := range slices.Backward(a.closers) {
		closer()
	}
	a.closers = nil
}

// addCloser registers a function that Close calls, in reverse order of registration.
func (a *App) addCloser(name string, closeResource func() error) {
	a.closers = append(a.closers, func() {
		if err := closeResource(); err != nil {
			a.dependencies.Logger.Warn("resource did not close", slog.String("name", name), slog.Any("error", err))
		}
	})
}

func (a *App) connectDatabase(ctx context.Context) (err error) {
	if a.DB, err = database.Open(a.Config.Database); err != nil {
		return err
	}
	a.addCloser("PostgreSQL", func() error { return database.Close(a.DB) })
	return database.Migrate(ctx, a.DB)
}

func (a *App) connectRedis(ctx context.Context) error {
	options, err := redis.ParseURL(a.Config.RedisURL)
	if err != nil {
		// The parser's error quotes the URL, which can hold a password.
		return errors.New("REDIS_URL is not a redis:// or rediss:// URL")
	}
	options.ContextTimeoutEnabled = true
	options.DialTimeout = cmp.Or(options.DialTimeout, redisTimeout)
	options.ReadTimeout = cmp.Or(options.ReadTimeout, redisTimeout)
	options.MaxRetries = cmp.Or(options.MaxRetries, 1)
	a.Redis = redis.NewClient(options)
	a.addCloser("Redis", a.Redis.Close)
	if err := a.Redis.Ping(ctx).Err(); err != nil {
		return fmt.Errorf("connect to REDIS_URL: %w", err)
	}
	return nil
}

func (a *App) wireFeatures(ctx context.Context) (err error) {
	logger, now := a.dependencies.Logger, a.dependencies.Now
	a.Store = storage.New(a.Config.Storage)
	a.Queue = queue.New(a.Redis, a.Config.RedisNamespace, logger)
	a.Events = events.NewPublisher(a.Redis, logger)
	a.Items = item.NewRepository(a.DB, a.Events, now)
	a.Usage = usage.NewService(a.DB, now)
	limiter := ratelimit.NewLimiter(a.Redis, a.Config.RedisNamespace, a.dependencies.RateLimits)

	if err := a.wireAccounts(a.wireBilling(), limiter); err != nil {
		return err
	}
	if err := a.wireLinks(ctx); err != nil {
		return err
	}
	if err := a.wireGeneration(); err != nil {
		return err
	}
	a.handlers.HealthHandler = httpapi.NewHealthHandler(map[string]func(context.Context) error{
		"PostgreSQL": func(ctx context.Context) error { return a.DB.WithContext(ctx).Exec("SELECT 1").Error },
		"Redis":      func(ctx context.Context) error { return a.Redis.Ping(ctx).Err() },
		"S3":         a.Store.Ping,
	})

	a.Router, err = httpapi.NewRouter(a.handlers, httpapi.RouterOptions{
		Authenticator:  a.Auth,
		Limiter:        limiter,
		Logger:         logger,
		TrustedProxies: a.Config.TrustedProxies,
		Middleware:     a.dependencies.Middleware,
	})
	if err != nil {
		return err
	}
	return a.registerPages()
}
