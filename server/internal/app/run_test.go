package app_test

import (
	"context"
	"net"
	"net/http"
	"testing"

	"github.com/gin-gonic/gin"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dogear/server/internal/app"
	"dogear/server/internal/apptest"
	"dogear/server/internal/config"
)

func withRole(role string) apptest.Option {
	return func(settings *config.Config, _ *app.Dependencies) { settings.Role = role }
}

// serve runs Serve until shutDown is called or the test ends.
func serve(t *testing.T, server *apptest.Server) (address string, shutDown func()) {
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	ctx, shutDown := context.WithCancel(t.Context())
	served := make(chan error, 1)
	go func() { served <- server.Serve(ctx, listener) }()
	t.Cleanup(func() { assert.NoError(t, <-served) })
	return listener.Addr().String(), shutDown
}

func TestWorkerRoleServesOnlyTheHealthChecks(t *testing.T) {
	address, _ := serve(t, apptest.Start(t, withRole(config.RoleWorker)))
	client := apptest.NewClient(t, "http://"+address)

	client.Get("/readyz").RequireStatus(http.StatusNoContent)
	client.Post("/auth/guest", nil).RequireStatus(http.StatusNotFound)
}

func TestAPIRoleSchedulesNoTask(t *testing.T) {
	server := apptest.Start(t, withRole(config.RoleAPI))
	address, _ := serve(t, server)

	apptest.NewClient(t, "http://"+address).SignInAsGuest()

	assert.Empty(t, server.Redis.Keys(t.Context(), "asynq:*"+server.Config.RedisNamespace+"*").Val())
}

func TestShutdownLetsARequestInFlightFinish(t *testing.T) {
	server := apptest.Start(t, withRole(config.RoleAPI))
	started, released := make(chan struct{}), make(chan struct{})
	server.Router.GET("/slow", func(c *gin.Context) {
		close(started)
		<-released
		c.Status(http.StatusNoContent)
	})
	address, shutDown := serve(t, server)
	status := make(chan int)
	go func() { status <- apptest.NewClient(t, "http://"+address).Get("/slow").Status }()
	<-started

	shutDown()
	require.Eventually(t, func() bool {
		connection, err := net.Dial("tcp", address)
		if err == nil {
			_ = connection.Close()
		}
		return err != nil
	}, waitTimeout, pollInterval, "the listener is still open")
	close(released)

	assert.Equal(t, http.StatusNoContent, <-status)
}
