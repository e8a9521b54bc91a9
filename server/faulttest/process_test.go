//go:build faults

package faulttest

import (
	"math/rand/v2"
	"net"
	"os"
	"os/exec"
	"path/filepath"
	"strconv"
	"sync/atomic"
	"syscall"
	"testing"
	"time"

	"github.com/stretchr/testify/require"
)

const (
	waitTimeout  = 2 * time.Minute
	pollInterval = 100 * time.Millisecond

	// Ports are below the ephemeral range, so no outgoing connection takes one while its service is stopped.
	minPort, portCount = 20000, 12000
	maxLogTailBytes    = 8 << 10
)

var firstPortOffset, portCounter = rand.IntN(portCount), atomic.Int32{}

// process is a child process that can be killed and started again with the same arguments.
type process struct {
	name        string
	arguments   []string
	environment []string
	// credential is nil for the test's own user.
	credential *syscall.Credential
	killSignal syscall.Signal
	isReady    func() bool

	t       *testing.T
	logPath string
	command *exec.Cmd
}

// startProcess returns once p is ready. It kills p when the test ends, and logs its output if the test failed.
func startProcess(t *testing.T, p *process) *process {
	p.t, p.logPath = t, filepath.Join(t.TempDir(), "output.log")
	t.Cleanup(func() {
		p.kill()
		if output, err := os.ReadFile(p.logPath); err == nil && t.Failed() {
			t.Logf("output of %s:\n%s", p.name, output[max(0, len(output)-maxLogTailBytes):])
		}
	})
	p.start()
	return p
}

func (p *process) start() {
	logFile, err := os.OpenFile(p.logPath, os.O_CREATE|os.O_APPEND|os.O_WRONLY, 0o600)
	require.NoError(p.t, err)
	defer logFile.Close()
	command := exec.Command(p.name, p.arguments...)
	command.Dir = "/"
	command.Env = append([]string{"PATH=" + os.Getenv("PATH")}, p.environment...)
	command.Stdout, command.Stderr = logFile, logFile
	command.SysProcAttr = &syscall.SysProcAttr{Credential: p.credential}
	require.NoError(p.t, command.Start(), "the fault tests need %s on PATH", p.name)
	p.command = command
	waitUntil(p.t, p.name+" is ready", p.isReady)
}

// kill ends the process without a graceful shutdown.
func (p *process) kill() {
	if p.command == nil {
		return
	}
	require.NoError(p.t, p.command.Process.Signal(p.killSignal))
	_ = p.command.Wait()
	p.command = nil
}

// findFreePort returns a loopback port that no other test of this process gets.
func findFreePort() string {
	for {
		port := strconv.Itoa(minPort + (firstPortOffset+int(portCounter.Add(1)))%portCount)
		if listener, err := net.Listen("tcp", "127.0.0.1:"+port); err == nil {
			_ = listener.Close()
			return port
		}
	}
}

func waitUntil(t *testing.T, description string, condition func() bool) {
	t.Helper()
	for deadline := time.Now().Add(waitTimeout); !condition(); time.Sleep(pollInterval) {
		require.True(t, time.Now().Before(deadline), "timeout before %s", description)
	}
}
