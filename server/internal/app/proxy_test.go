package app_test

import (
	"net"
	"sync"
	"testing"

	"github.com/stretchr/testify/require"
)

type proxyState int

const (
	stateForwarding proxyState = iota
	// stateClosing closes each connection at once, like a service that has stopped.
	stateClosing
	// stateSilent accepts connections and never answers, like a service that hangs.
	stateSilent
)

// outageProxy stands between the server and one of the test's services.
type outageProxy struct {
	address string

	network, target string
	mutex           sync.Mutex
	state           proxyState
	connections     []net.Conn
}

func startOutageProxy(t *testing.T, network, target string) *outageProxy {
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	proxy := &outageProxy{address: listener.Addr().String(), network: network, target: target}
	t.Cleanup(func() {
		_ = listener.Close()
		proxy.setState(stateClosing)
	})
	go func() {
		for client, err := listener.Accept(); err == nil; client, err = listener.Accept() {
			proxy.handleConnection(client)
		}
	}()
	return proxy
}

// setState leaves the existing connections open for stateSilent, and closes them otherwise.
func (p *outageProxy) setState(state proxyState) {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.state = state
	if state == stateSilent {
		return
	}
	for _, connection := range p.connections {
		_ = connection.Close()
	}
	p.connections = nil
}

func (p *outageProxy) isSilent() bool {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	return p.state == stateSilent
}

func (p *outageProxy) handleConnection(client net.Conn) {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.connections = append(p.connections, client)
	switch p.state {
	case stateSilent:
	case stateClosing:
		_ = client.Close()
	case stateForwarding:
		service, err := net.Dial(p.network, p.target)
		if err != nil {
			_ = client.Close()
			return
		}
		go p.forwardData(service, client)
		go p.forwardData(client, service)
	}
}

func (p *outageProxy) forwardData(destination, source net.Conn) {
	defer destination.Close()
	buffer := make([]byte, 32<<10)
	for byteCount, err := source.Read(buffer); err == nil; byteCount, err = source.Read(buffer) {
		if !p.isSilent() {
			_, _ = destination.Write(buffer[:byteCount])
		}
	}
}
