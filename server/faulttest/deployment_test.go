//go:build faults

package faulttest

import (
	"context"
	"crypto/rand"
	"log"
	"log/slog"
	"os"
	"slices"
	"strings"
	"syscall"
	"testing"

	"github.com/caarlos0/env/v11"
	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/require"

	"dogear/server/internal/app"
	"dogear/server/internal/apptest"
	"dogear/server/internal/config"
	"dogear/server/internal/generation/llm/llmtest"
	"dogear/server/internal/link/linktest"
	"dogear/server/internal/link/source"
	"dogear/server/internal/netguard"
)

const (
	// linkHostVariable makes the test binary run as a server that admits this host and port for links.
	linkHostVariable = "FAULT_TEST_LINK_HOST"
	rateLimitFactor  = 1000
)

func TestMain(m *testing.M) {
	if linkHost := os.Getenv(linkHostVariable); linkHost != "" {
		log.Fatal(runServer(context.Background(), linkHost))
	}
	m.Run()
}

// runServer is the production wiring with link settings for the test's site, high rate limits and a clock that
// never passes midnight.
func runServer(ctx context.Context, linkHost string) error {
	settings, err := config.ParseProduction(env.ToMap(os.Environ()))
	if err != nil {
		return err
	}
	logger := slog.New(slog.NewTextHandler(os.Stderr, &slog.HandlerOptions{Level: slog.LevelWarn}))
	dependencies, err := app.NewProductionDependencies(ctx, settings, logger)
	if err != nil {
		return err
	}
	dependencies.LinkPolicy = netguard.NewPolicy(linkHost)
	dependencies.MinYtdlpVersion = source.AnyYtdlpVersion
	dependencies.RateLimits = dependencies.RateLimits.Multiply(rateLimitFactor)
	dependencies.Now = apptest.NewClock().Now
	server, err := app.New(ctx, settings, dependencies)
	if err != nil {
		return err
	}
	listener, err := app.Listen(ctx, settings)
	if err != nil {
		return err
	}
	return server.Serve(ctx, listener)
}

// deployment is an API process, its private services, and the one site that links can name.
type deployment struct {
	t             *testing.T
	site          *linktest.Site
	serviceByName map[string]*process
	databaseURL   string
	environment   []string
	apiURL        string
}

// worker is a worker process that runs one download at a time.
type worker struct {
	*process
	tempDirectory string
}

func startDeployment(t *testing.T) *deployment {
	site := linktest.StartSite(t)
	postgres, databaseURL := startPostgreSQL(t)
	redis, redisURL := startRedis(t)
	minio, bucket := startMinIO(t)
	d := &deployment{
		t:             t,
		site:          site,
		serviceByName: map[string]*process{"PostgreSQL": postgres, "Redis": redis, "S3": minio},
		databaseURL:   databaseURL,
		environment: []string{
			linkHostVariable + "=" + strings.TrimPrefix(site.URL, "http://"),
			"HOST=127.0.0.1",
			"PUBLIC_URL=https://api.example.org",
			"SESSION_SECRET=" + rand.Text() + rand.Text(),
			"DEVICE_HASH_SECRET=" + rand.Text() + rand.Text(),
			"DATABASE_URL=" + databaseURL,
			"REDIS_URL=" + redisURL,
			"S3_ENDPOINT=" + bucket.Endpoint,
			"S3_BUCKET=" + bucket.Bucket,
			"S3_ACCESS_KEY_ID=" + bucket.AccessKeyID,
			"S3_SECRET_ACCESS_KEY=" + bucket.SecretAccessKey,
			// No test sends mail.
			"SMTP_HOST=127.0.0.1",
			"SMTP_PORT=" + findFreePort(),
			"SMTP_FROM=dogear@example.org",
			"LLM_BASE_URL=" + llmtest.StartServer(t, nil).URL,
		},
	}
	_, d.apiURL = d.startServer("ROLE=api", "LINK_TEMP_DIRECTORY="+t.TempDir())
	return d
}

func (d *deployment) startWorker() worker {
	tempDirectory := d.t.TempDir()
	server, _ := d.startServer("ROLE=worker", "LINK_DOWNLOAD_CONCURRENCY=1", "LINK_TEMP_DIRECTORY="+tempDirectory)
	return worker{process: server, tempDirectory: tempDirectory}
}

func (d *deployment) startServer(environment ...string) (server *process, baseURL string) {
	executable, err := os.Executable()
	require.NoError(d.t, err)
	port := findFreePort()
	baseURL = "http://127.0.0.1:" + port
	return startProcess(d.t, &process{
		name:        executable,
		environment: slices.Concat(d.environment, environment, []string{"PORT=" + port}),
		killSignal:  syscall.SIGKILL,
		isReady:     func() bool { return isSuccessful(baseURL + "/readyz") },
	}), baseURL
}

// newProUser returns a guest without a daily limit.
func (d *deployment) newProUser() *apptest.Client {
	client := apptest.NewClient(d.t, d.apiURL)
	client.SignInAsGuest()
	connection, err := pgx.Connect(d.t.Context(), d.databaseURL)
	require.NoError(d.t, err)
	defer connection.Close(d.t.Context())
	_, err = connection.Exec(d.t.Context(), "UPDATE users SET pro_expires_at = '2100-01-01' WHERE id = $1", client.User.ID)
	require.NoError(d.t, err)
	return client
}

func (w worker) isDownloading() bool {
	entries, err := os.ReadDir(w.tempDirectory)
	require.NoError(w.t, err)
	return len(entries) > 0
}
