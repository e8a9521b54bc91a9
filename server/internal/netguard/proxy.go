package netguard

import (
	"context"
	"fmt"
	"io"
	"log"
	"net"
	"net/http"
	"net/http/httputil"
)

// ProxyEnvironment returns the variables that send a subprocess's requests through the Guard.
// The subprocess must inherit no other proxy variable, because no_proxy bypasses these.
// ftp_proxy is set so that an ftp: URL reaches the proxy, which refuses it.
func (g *Guard) ProxyEnvironment() []string {
	return []string{
		"http_proxy=" + g.proxyURL,
		"https_proxy=" + g.proxyURL,
		"ftp_proxy=" + g.proxyURL,
		"all_proxy=" + g.proxyURL,
	}
}

func (g *Guard) startProxy() error {
	listener, err := new(net.ListenConfig).Listen(g.ctx, "tcp", "127.0.0.1:0")
	if err != nil {
		return fmt.Errorf("listen for the forward proxy: %w", err)
	}
	g.proxyURL = "http://" + listener.Addr().String()
	server := &http.Server{Handler: http.HandlerFunc(g.handleProxyRequest), ReadHeaderTimeout: dialTimeout}
	context.AfterFunc(g.ctx, func() { _ = server.Close() })
	go func() { _ = server.Serve(listener) }()
	return nil
}

func (g *Guard) handleProxyRequest(writer http.ResponseWriter, request *http.Request) {
	switch {
	case request.Method == http.MethodConnect:
		g.openTunnel(writer, request)
	case request.URL.Scheme == "http":
		// A proxy request already has an absolute URL. Redirects return to the client, which asks again.
		proxy := httputil.ReverseProxy{
			Rewrite:   func(proxied *httputil.ProxyRequest) { proxied.Out.URL.RawQuery = request.URL.RawQuery },
			Transport: g.proxyTransport,
			ErrorLog:  log.New(io.Discard, "", 0),
		}
		proxy.ServeHTTP(writer, request)
	default:
		g.hasBlocked.Store(true)
		writer.WriteHeader(http.StatusBadGateway)
	}
}

func (g *Guard) openTunnel(writer http.ResponseWriter, request *http.Request) {
	upstream, err := g.dial(request.Context(), "tcp", request.Host)
	if err != nil {
		writer.WriteHeader(http.StatusBadGateway)
		return
	}
	defer func() { _ = upstream.Close() }()
	client, clientBuffer, err := http.NewResponseController(writer).Hijack()
	if err != nil {
		return
	}
	defer func() { _ = client.Close() }()
	if _, err := io.WriteString(client, "HTTP/1.1 200 Connection established\r\n\r\n"); err != nil {
		return
	}
	go func() {
		_, _ = io.Copy(upstream, clientBuffer.Reader)
		_ = upstream.Close()
	}()
	_, _ = io.Copy(client, upstream)
}
