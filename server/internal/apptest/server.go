// Package apptest runs the whole server for a test, on its own PostgreSQL schema, Redis namespace, bucket and inbox.
package apptest

import (
	"bytes"
	"context"
	"crypto/rand"
	"log/slog"
	"net/http"
	"net/http/httptest"
	"os"
	"strconv"
	"sync"
	"testing"

	"github.com/alicebob/miniredis/v2"
	"github.com/redis/go-redis/v9"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dogear/server/internal/app"
	"dogear/server/internal/config"
	"dogear/server/internal/database/databasetest"
	"dogear/server/internal/link/source"
	"dogear/server/internal/mailer/mailertest"
	"dogear/server/internal/storage/storagetest"
)

// rateLimitFactor keeps the limits out of the way of tests that are not about them.
const rateLimitFactor = 1000

// Option changes the settings or the dependencies before the server starts.
type Option func(settings *config.Config, dependencies *app.Dependencies)

// Server is a running instance. Its worker runs only after StartWorker.
type Server struct {
	*app.App
	URL   string
	Clock *Clock
	Inbox *mailertest.Inbox

	t            testing.TB
	dependencies app.Dependencies
	logs         *logBuffer
}

// Start runs a server with the production dependencies, a manual clock and high rate limits.
func Start(t testing.TB, options ...Option) *Server {
	t.Helper()
	inbox, err := mailertest.StartInbox()
	require.NoError(t, err)
	t.Cleanup(inbox.Close)
	settings, err := config.ParseProduction(CreateEnvironment(t, inbox))
	require.NoError(t, err)

	logs := &logBuffer{}
	t.Cleanup(func() {
		if t.Failed() {
			t.Log("server log:\n" + logs.String())
		}
	})
	dependencies, err := app.NewProductionDependencies(t.Context(), settings, slog.New(slog.NewJSONHandler(logs, nil)))
	require.NoError(t, err)
	clock := NewClock()
	dependencies.Now = clock.Now
	dependencies.MinYtdlpVersion = source.AnyYtdlpVersion
	dependencies.RateLimits = dependencies.RateLimits.Multiply(rateLimitFactor)
	for _, option := range options {
		option(&settings, &dependencies)
	}
	server := &Server{Clock: clock, Inbox: inbox, t: t, dependencies: dependencies, logs: logs}
	return server.startInstance(settings)
}

// StartSecondInstance runs another server that shares only PostgreSQL, Redis, S3 and the clock with s.
func (s *Server) StartSecondInstance() *Server {
	s.t.Helper()
	return s.startInstance(s.Config)
}

func (s *Server) startInstance(settings config.Config) *Server {
	s.t.Helper()
	application, err := app.New(s.t.Context(), settings, s.dependencies)
	require.NoError(s.t, err)
	httpServer := httptest.NewServer(application.Router)
	s.t.Cleanup(func() {
		httpServer.Close()
		application.Close()
	})
	instance := *s
	instance.App, instance.URL = application, httpServer.URL
	return &instance
}

// StartWorker processes background tasks until the test ends.
func (s *Server) StartWorker() {
	s.t.Helper()
	require.NoError(s.t, s.App.StartWorker(s.t.Context()))
}

// GetLogs returns everything that the server has logged.
func (s *Server) GetLogs() string { return s.logs.String() }

// CreateEnvironment returns the variables of a production server whose services belong to this test.
func CreateEnvironment(t testing.TB, inbox *mailertest.Inbox) map[string]string {
	t.Helper()
	databaseConfig := databasetest.CreateSchema(t)
	bucket := storagetest.CreateBucket(t)
	redisURL, redisNamespace := createRedisNamespace(t)
	return map[string]string{
		"PUBLIC_URL":               "https://api.example.org",
		"SESSION_SECRET":           rand.Text() + rand.Text(),
		"DEVICE_HASH_SECRET":       rand.Text() + rand.Text(),
		"DATABASE_URL":             databaseConfig.URL,
		"DATABASE_MAX_CONNECTIONS": strconv.Itoa(databaseConfig.MaxConnections),
		"REDIS_URL":                redisURL,
		"REDIS_NAMESPACE":          redisNamespace,
		"S3_ENDPOINT":              bucket.Endpoint,
		"S3_BUCKET":                bucket.Bucket,
		"S3_ACCESS_KEY_ID":         bucket.AccessKeyID,
		"S3_SECRET_ACCESS_KEY":     bucket.SecretAccessKey,
		"SMTP_HOST":                inbox.Config.Host,
		"SMTP_PORT":                strconv.Itoa(inbox.Config.Port),
		"SMTP_FROM":                inbox.Config.From,
		"LLM_BASE_URL":             startUnavailableServer(t),
	}
}

// startUnavailableServer returns the URL of a server that answers every request with 503.
func startUnavailableServer(t testing.TB) string {
	server := httptest.NewServer(http.HandlerFunc(func(writer http.ResponseWriter, _ *http.Request) {
		writer.WriteHeader(http.StatusServiceUnavailable)
	}))
	t.Cleanup(server.Close)
	return server.URL
}

// createRedisNamespace uses TEST_REDIS_URL, or miniredis when that is unset.
func createRedisNamespace(t testing.TB) (redisURL, namespace string) {
	t.Helper()
	namespace = "dogear-test-" + rand.Text()
	redisURL = os.Getenv("TEST_REDIS_URL")
	if redisURL == "" {
		return "redis://" + miniredis.RunT(t).Addr(), namespace
	}
	options, err := redis.ParseURL(redisURL)
	require.NoError(t, err)
	t.Cleanup(func() {
		ctx := context.Background()
		client := redis.NewClient(options)
		for _, key := range client.Keys(ctx, "*"+namespace+"*").Val() {
			assert.NoError(t, client.Del(ctx, key).Err())
		}
		assert.NoError(t, client.SRem(ctx, "asynq:queues", namespace, namespace+"-downloads").Err())
		assert.NoError(t, client.Close())
	})
	return redisURL, namespace
}

type logBuffer struct {
	mutex  sync.Mutex
	buffer bytes.Buffer
}

func (b *logBuffer) Write(data []byte) (int, error) {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	return b.buffer.Write(data)
}

func (b *logBuffer) String() string {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	return b.buffer.String()
}
