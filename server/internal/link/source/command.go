package source

import (
	"bytes"
	"context"
	"errors"
	"fmt"
	"os"
	"os/exec"
	"strings"
	"syscall"
	"time"
)

const (
	// terminationTimeout is how long a canceled subprocess has to stop its own children before it is killed.
	terminationTimeout = 2 * time.Second

	// ffmpeg and yt-dlp catch a signal and then exit with these. A service manager signals them with the server.
	ffmpegSignalExitCode = 255
	ytdlpSignalMessage   = "\nERROR: Interrupted by user\n"
)

// command is one run of yt-dlp, ffmpeg or ffprobe.
type command struct {
	name      string
	arguments []string
	// directory is the working and temporary directory.
	directory        string
	proxyEnvironment []string
}

// output is what a subprocess that ran to its end produced.
type output struct {
	stdout    []byte
	stderr    string
	hasFailed bool
}

// run returns an error only if the subprocess could not start or was stopped. A non-zero exit sets hasFailed.
// The subprocess inherits only PATH: the server's environment holds secrets, and its no_proxy would bypass the guard.
func (c command) run(ctx context.Context) (output, error) {
	var stdout, stderr bytes.Buffer
	process := exec.CommandContext(ctx, c.name, c.arguments...)
	process.Dir = c.directory
	process.Env = append(
		[]string{"PATH=" + os.Getenv("PATH"), "TMPDIR=" + c.directory, "LC_ALL=C.UTF-8", "YTDLP_NO_PLUGINS=1"},
		c.proxyEnvironment...,
	)
	process.Stdout, process.Stderr = &stdout, &stderr
	process.Cancel = func() error { return process.Process.Signal(syscall.SIGTERM) }
	process.WaitDelay = terminationTimeout

	err := process.Run()
	if ctx.Err() != nil {
		return output{}, context.Cause(ctx)
	}
	if err != nil && !hasRunToEnd(err, stderr.String()) {
		return output{}, fmt.Errorf("run %s: %w", c.name, err)
	}
	if err != nil && strings.Contains(stderr.String(), "No space left on device") {
		return output{}, fmt.Errorf("run %s in %s: %w", c.name, c.directory, syscall.ENOSPC)
	}
	return output{stdout: stdout.Bytes(), stderr: stderr.String(), hasFailed: err != nil}, nil
}

// hasRunToEnd is false for a subprocess that did not start or that a signal stopped.
func hasRunToEnd(runErr error, stderr string) bool {
	exitError, hasStarted := errors.AsType[*exec.ExitError](runErr)
	return hasStarted && exitError.Exited() &&
		exitError.ExitCode() != ffmpegSignalExitCode && !strings.HasSuffix(stderr, ytdlpSignalMessage)
}
