// Command dev runs the server for development: the production wiring, with stand-ins for every service but PostgreSQL.
package main

import (
	"context"
	"fmt"
	"log/slog"
	"net"
	"os"
	"os/signal"
	"strings"
	"syscall"
	"time"

	"github.com/gin-gonic/gin"

	"dogear/server/internal/app"
	"dogear/server/internal/config"
	"dogear/server/internal/link/source"
	"dogear/server/internal/mailer/mailertest"
	"dogear/server/internal/netguard"
	"dogear/server/internal/ratelimit"
)

// rateLimitFactor lets a test suite run from one address.
const rateLimitFactor = 1000

func main() {
	if err := runServer(); err != nil {
		fmt.Fprintln(os.Stderr, "Dogear server:", err)
		os.Exit(1)
	}
}

func runServer() error {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	defer stop()

	environment := readEnvironment()
	inbox, err := mailertest.StartInbox()
	if err != nil {
		return err
	}
	defer inbox.Close()
	environment.setMailDefaults(inbox.Config)
	stopRedis, err := environment.startRedisIfUnset()
	if err != nil {
		return err
	}
	defer stopRedis()
	stopStorage, err := environment.startStorageIfUnset()
	if err != nil {
		return err
	}
	defer stopStorage()

	settings, err := config.Parse(environment)
	if err != nil {
		return err
	}
	listener, err := app.Listen(ctx, settings)
	if err != nil {
		return err
	}
	if err := ensureDatabase(ctx, settings.Database.URL); err != nil {
		return err
	}
	server, err := app.New(ctx, settings, newDependencies(settings, environment))
	if err != nil {
		return err
	}
	defer server.Close()
	if err := server.Store.EnsureBucket(ctx); err != nil {
		return fmt.Errorf("reach S3_ENDPOINT: %w", err)
	}
	if err := publishStandInModels(ctx, server.Store); err != nil {
		return err
	}
	registerSamples(server.Router)
	registerTestRoutes(server, inbox)

	fmt.Printf("Dogear server: http://%s\n", listener.Addr())
	return server.Serve(ctx, listener)
}

func newDependencies(settings config.Config, environment variables) app.Dependencies {
	dependencies := app.Dependencies{
		Logger:     slog.New(slog.NewTextHandler(os.Stderr, &slog.HandlerOptions{Level: settings.LogLevel})),
		Now:        time.Now,
		RateLimits: ratelimit.GetDefaultLimits().Multiply(rateLimitFactor),
		Identity:   newIdentityProviders(),
		Stores:     newBillingStores(),
		LinkPolicy: netguard.NewPolicy(listLinkHosts(environment)...),
		Middleware: []gin.HandlerFunc{allowLoopbackOrigins()},
		// The release in a Linux distribution is often older than production accepts.
		MinYtdlpVersion: source.AnyYtdlpVersion,
	}
	if settings.LLM.BaseURL == "" {
		dependencies.GenerationBackend = newLabellingBackend()
	}
	return dependencies
}

// listLinkHosts returns this server's own addresses, which serve the samples, and DEV_LINK_HOSTS.
func listLinkHosts(environment variables) []string {
	hostPorts := strings.FieldsFunc(environment["DEV_LINK_HOSTS"], func(r rune) bool { return r == ',' || r == ' ' })
	for _, host := range []string{"localhost", "127.0.0.1", environment["HOST"]} {
		hostPorts = append(hostPorts, net.JoinHostPort(host, environment["PORT"]))
	}
	return hostPorts
}
