package app_test

import (
	"context"
	"errors"
	"net/http"
	"net/url"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/hibiken/asynq"
	"github.com/jackc/pgx/v5/pgconn"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dogear/server/api"
	"dogear/server/internal/app"
	"dogear/server/internal/apptest"
	"dogear/server/internal/config"
	"dogear/server/internal/storage"
)

const (
	waitTimeout  = time.Minute
	pollInterval = 50 * time.Millisecond
)

func replaceHost(t *testing.T, serviceURL *string, proxy *outageProxy) {
	parsed, err := url.Parse(*serviceURL)
	require.NoError(t, err)
	parsed.Host = proxy.address
	*serviceURL = parsed.String()
}

func proxyService(t *testing.T, serviceURL *string) *outageProxy {
	parsed, err := url.Parse(*serviceURL)
	require.NoError(t, err)
	proxy := startOutageProxy(t, "tcp", parsed.Host)
	replaceHost(t, serviceURL, proxy)
	return proxy
}

func proxyPostgreSQL(t *testing.T, databaseURL *string) *outageProxy {
	parsed, err := pgconn.ParseConfig(*databaseURL)
	require.NoError(t, err)
	network, address := pgconn.NetworkAddress(parsed.Host, parsed.Port)
	proxy := startOutageProxy(t, network, address)
	replaceHost(t, databaseURL, proxy)
	return proxy
}

func startProxiedServer(t *testing.T) (server *apptest.Server, proxyByService map[string]*outageProxy) {
	server = apptest.Start(t, func(settings *config.Config, _ *app.Dependencies) {
		proxyByService = map[string]*outageProxy{
			"PostgreSQL": proxyPostgreSQL(t, &settings.Database.URL),
			"Redis":      proxyService(t, &settings.RedisURL),
			"S3":         proxyService(t, &settings.Storage.Endpoint),
		}
	})
	return server, proxyByService
}

func waitUntilReady(t *testing.T, client *apptest.Client) {
	require.Eventually(t, func() bool { return client.Get("/readyz").Status == http.StatusNoContent }, waitTimeout, pollInterval)
}

func TestRequestsFailDuringAnOutageAndSucceedAfterIt(t *testing.T) {
	requestByService := map[string]func(*apptest.Client) apptest.Response{
		"PostgreSQL": func(client *apptest.Client) apptest.Response { return client.Get("/usage") },
		"Redis":      func(client *apptest.Client) apptest.Response { return client.Charge(uuid.New(), 1) },
		"S3":         func(client *apptest.Client) apptest.Response { return client.Get("/models") },
	}
	for service, sendRequest := range requestByService {
		for stateName, state := range map[string]proxyState{"stopped": stateClosing, "hanging": stateSilent} {
			t.Run(service+" "+stateName, func(t *testing.T) {
				t.Parallel()
				server, proxyByService := startProxiedServer(t)
				guest := server.NewGuest()

				proxyByService[service].setState(state)
				sendRequest(guest).RequireError(http.StatusServiceUnavailable, api.ErrorCodeServiceUnavailable)

				proxyByService[service].setState(stateForwarding)
				waitUntilReady(t, guest)
				sendRequest(guest).RequireStatus(http.StatusOK)
			})
		}
	}
}

func TestReadinessNamesTheStoppedServiceWhileLivenessSucceeds(t *testing.T) {
	t.Parallel()
	server, proxyByService := startProxiedServer(t)
	client := server.NewClient()

	for service, proxy := range proxyByService {
		proxy.setState(stateClosing)

		failure := client.Get("/readyz").RequireError(http.StatusServiceUnavailable, api.ErrorCodeServiceUnavailable)
		assert.Contains(t, failure.Message, service)
		client.Get("/healthz").RequireStatus(http.StatusNoContent)

		proxy.setState(stateForwarding)
		waitUntilReady(t, client)
	}
}

func TestDeletionDuringARedisAndS3OutageCompletesAfterIt(t *testing.T) {
	t.Parallel()
	server, proxyByService := startProxiedServer(t)
	guest := server.NewGuest()
	key := storage.GetItemPrefix(guest.CreateItem(apptest.NewTranscript())) + "audio.m4a"
	require.NoError(t, server.Store.Put(t.Context(), key, strings.NewReader("audio"), storage.Attributes{ContentType: "audio/mp4"}))
	proxyByService["Redis"].setState(stateClosing)
	proxyByService["S3"].setState(stateClosing)

	guest.Delete("/me").RequireStatus(http.StatusNoContent)
	proxyByService["Redis"].setState(stateForwarding)
	proxyByService["S3"].setState(stateForwarding)
	waitUntilReady(t, guest)
	server.StartWorker()

	assert.Eventually(t, func() bool {
		_, err := server.Store.Stat(t.Context(), key)
		return errors.Is(err, storage.ErrNotFound)
	}, waitTimeout, pollInterval)
}

func TestWorkerResumesAfterARedisOutage(t *testing.T) {
	t.Parallel()
	server, proxyByService := startProxiedServer(t)
	processed := make(chan struct{})
	server.Queue.RegisterHandler("test:signal", func(context.Context, *asynq.Task) error {
		close(processed)
		return nil
	})
	server.StartWorker()
	proxyByService["Redis"].setState(stateClosing)
	require.Eventually(t, func() bool { return strings.Contains(server.GetLogs(), "Dequeue error") }, waitTimeout, pollInterval)

	proxyByService["Redis"].setState(stateForwarding)
	waitUntilReady(t, server.NewClient())
	require.NoError(t, server.Queue.Enqueue(t.Context(), asynq.NewTask("test:signal", nil)))

	select {
	case <-processed:
	case <-time.After(waitTimeout):
		t.Fatal("the task was not processed")
	}
}
