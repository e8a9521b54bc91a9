// Package netguard confines the connections made for an untrusted link to public addresses,
// within a byte limit and a timeout.
package netguard

import (
	"context"
	"errors"
	"fmt"
	"net"
	"net/netip"
	"slices"
	"strings"
	"syscall"
	"time"

	"code.dny.dev/ssrf"
)

const dialTimeout = 10 * time.Second

// ErrBlockedAddress is returned for a destination that the Policy does not admit.
var ErrBlockedAddress = errors.New("destination is not a public HTTP address")

// specialPurposeRanges rejects the ranges in IANA's special-purpose registries.
var specialPurposeRanges = ssrf.New()

// Policy decides which destinations can be dialed. The zero value admits public addresses only.
type Policy struct {
	allowedHostPorts []string
}

// NewPolicy returns a Policy that also admits each "host:port", spelled as in the URL.
func NewPolicy(allowedHostPorts ...string) Policy {
	return Policy{allowedHostPorts: allowedHostPorts}
}

// IsPublic reports whether address is a globally routable unicast address.
func IsPublic(address netip.Addr) bool {
	return address.IsValid() && specialPurposeRanges.SafeAddr(address) == nil
}

func (p Policy) dial(ctx context.Context, hostPort string) (net.Conn, error) {
	dialer := net.Dialer{Timeout: dialTimeout, Control: rejectNonPublicAddress}
	if slices.ContainsFunc(p.allowedHostPorts, func(allowed string) bool { return strings.EqualFold(allowed, hostPort) }) {
		dialer.Control = nil
	}
	return dialer.DialContext(ctx, "tcp", hostPort)
}

// rejectNonPublicAddress runs after DNS resolution and before connect(2), so DNS rebinding cannot evade it.
func rejectNonPublicAddress(_, resolvedHostPort string, _ syscall.RawConn) error {
	address, err := netip.ParseAddrPort(resolvedHostPort)
	if err != nil || !IsPublic(address.Addr()) {
		return fmt.Errorf("%w: %s", ErrBlockedAddress, resolvedHostPort)
	}
	return nil
}
