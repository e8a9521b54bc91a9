package netguard

import (
	"context"
	"crypto/tls"
	"crypto/x509"
	"fmt"
	"io"
	"net"
	"net/http"
	"net/http/httptest"
	"net/netip"
	"net/url"
	"strings"
	"sync/atomic"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

var defaultLimits = Limits{MaxBytes: 1 << 20, Timeout: time.Minute}

func TestIsPublic(t *testing.T) {
	for address, expected := range map[string]bool{
		"8.8.8.8": true, "172.32.0.1": true, "100.128.0.1": true, "2606:4700::1111": true,
		"0.0.0.0": false, "127.0.0.1": false, "127.8.8.8": false, "10.1.2.3": false, "172.16.0.1": false,
		"192.168.1.1": false, "169.254.0.1": false, "100.64.0.1": false, "198.18.0.1": false, "224.0.0.1": false,
		"255.255.255.255": false, "::": false, "::1": false, "fe80::1": false, "fe80::1%eth0": false, "fd00::1": false,
		"ff02::1": false, "::ffff:127.0.0.1": false, "64:ff9b::a00:1": false, "2002:a00:1::": false, "2001::1": false,
	} {
		assert.Equal(t, expected, IsPublic(netip.MustParseAddr(address)), address)
	}
}

type site struct {
	*httptest.Server
	connectionCount atomic.Int32
}

func startSite(t *testing.T, start func(*httptest.Server), handler http.HandlerFunc) *site {
	t.Helper()
	started := &site{Server: httptest.NewUnstartedServer(handler)}
	started.Config.ConnState = func(_ net.Conn, state http.ConnState) {
		if state == http.StateNew {
			started.connectionCount.Add(1)
		}
	}
	start(started.Server)
	t.Cleanup(started.Close)
	return started
}

func writeGreeting(writer http.ResponseWriter, _ *http.Request) {
	_, _ = io.WriteString(writer, "hello")
}

// route is one way of connecting through a Guard.
type route struct {
	start     func(*httptest.Server)
	newClient func(*Guard, *site) *http.Client
}

func newProxyClient(guard *Guard, target *site) *http.Client {
	roots := x509.NewCertPool()
	if certificate := target.Certificate(); certificate != nil {
		roots.AddCert(certificate)
	}
	return &http.Client{Transport: &http.Transport{
		Proxy:           func(*http.Request) (*url.URL, error) { return url.Parse(guard.proxyURL) },
		TLSClientConfig: &tls.Config{RootCAs: roots},
	}}
}

func forEachRoute(t *testing.T, test func(*testing.T, route)) {
	for name, route := range map[string]route{
		"client":       {(*httptest.Server).Start, func(guard *Guard, _ *site) *http.Client { return guard.Client }},
		"proxy":        {(*httptest.Server).Start, newProxyClient},
		"proxy tunnel": {(*httptest.Server).StartTLS, newProxyClient},
	} {
		t.Run(name, func(t *testing.T) { test(t, route) })
	}
}

// fetch requests rawURL with a Policy that admits only allowed.
func (r route) fetch(t *testing.T, allowed *site, rawURL string, limits Limits) (body []byte, err error) {
	policy := NewPolicy(allowed.Listener.Addr().String())
	err = Run(t.Context(), policy, limits, func(ctx context.Context, guard *Guard) error {
		request, err := http.NewRequestWithContext(ctx, http.MethodGet, rawURL, nil)
		require.NoError(t, err)
		response, err := r.newClient(guard, allowed).Do(request)
		if err != nil {
			return err
		}
		defer func() { _ = response.Body.Close() }()
		if response.StatusCode != http.StatusOK {
			return fmt.Errorf("status %d", response.StatusCode)
		}
		body, err = io.ReadAll(response.Body)
		return err
	})
	return body, err
}

func TestAllowedHostIsFetched(t *testing.T) {
	forEachRoute(t, func(t *testing.T, route route) {
		allowed := startSite(t, route.start, writeGreeting)

		body, err := route.fetch(t, allowed, allowed.URL, defaultLimits)

		require.NoError(t, err)
		assert.Equal(t, "hello", string(body))
	})
}

func TestNameThatResolvesToLoopbackIsBlocked(t *testing.T) {
	forEachRoute(t, func(t *testing.T, route route) {
		allowed, blocked := startSite(t, route.start, writeGreeting), startSite(t, route.start, writeGreeting)

		_, err := route.fetch(t, allowed, strings.Replace(blocked.URL, "127.0.0.1", "localhost", 1), defaultLimits)

		require.ErrorIs(t, err, ErrBlockedAddress)
		assert.Zero(t, blocked.connectionCount.Load())
	})
}

func TestRedirectToLoopbackIsBlocked(t *testing.T) {
	forEachRoute(t, func(t *testing.T, route route) {
		blocked := startSite(t, route.start, writeGreeting)
		allowed := startSite(t, route.start, http.RedirectHandler(blocked.URL, http.StatusFound).ServeHTTP)

		_, err := route.fetch(t, allowed, allowed.URL, defaultLimits)

		require.ErrorIs(t, err, ErrBlockedAddress)
		assert.Zero(t, blocked.connectionCount.Load())
	})
}

func TestEndlessResponseStopsAtByteLimit(t *testing.T) {
	forEachRoute(t, func(t *testing.T, route route) {
		endless := startSite(t, route.start, func(writer http.ResponseWriter, _ *http.Request) {
			for err := error(nil); err == nil; {
				_, err = writer.Write(make([]byte, 4096))
			}
		})

		body, err := route.fetch(t, endless, endless.URL, defaultLimits)

		require.ErrorIs(t, err, ErrByteLimit)
		assert.LessOrEqual(t, int64(len(body)), defaultLimits.MaxBytes)
	})
}

func TestStalledResponseStopsAtTimeout(t *testing.T) {
	forEachRoute(t, func(t *testing.T, route route) {
		stalled := startSite(t, route.start, func(_ http.ResponseWriter, request *http.Request) {
			<-request.Context().Done()
		})

		_, err := route.fetch(t, stalled, stalled.URL, Limits{MaxBytes: 1 << 20, Timeout: 50 * time.Millisecond})

		assert.ErrorIs(t, err, ErrTimeout)
	})
}
