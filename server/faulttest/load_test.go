//go:build faults

package faulttest

import (
	"bytes"
	"encoding/json"
	"io"
	"net/http"
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"dogear/server/api"
	"dogear/server/internal/apptest"
)

const (
	userCount = 3
	// requestInterval bounds the load at 20 requests a second for each user.
	requestInterval = 50 * time.Millisecond
	// requestTimeout is twice the server's own bound on a request. A request that reaches it fails the test.
	requestTimeout = 20 * time.Second
	chargedMinutes = 2
)

var httpClient = &http.Client{Timeout: requestTimeout}

// load is a set of users who import files without a pause, and repeat each request until it succeeds.
type load struct {
	t                *testing.T
	users            []*loadUser
	unavailableCount atomic.Int32
	isStopping       atomic.Bool
	running          sync.WaitGroup
}

type loadUser struct {
	client      *apptest.Client
	importCount atomic.Int32
}

func (d *deployment) startLoad() *load {
	l := &load{t: d.t}
	d.t.Cleanup(l.stop)
	for range userCount {
		user := &loadUser{client: d.newProUser()}
		l.users = append(l.users, user)
		l.running.Go(func() {
			for !l.isStopping.Load() && l.importFiles(user.client) {
				user.importCount.Add(1)
			}
		})
	}
	l.waitForProgress()
	return l
}

// importFiles refunds one item and takes another to its summary, which adds chargedMinutes. It uses every service.
func (l *load) importFiles(client *apptest.Client) (isComplete bool) {
	refundedID, itemID := uuid.New(), uuid.New()
	itemPath := apptest.GetItemPath(itemID)
	for _, request := range []struct {
		method, path string
		body         any
	}{
		{http.MethodPost, "/usage/charge", api.ChargeRequest{ItemID: refundedID, Minutes: chargedMinutes}},
		{http.MethodPost, "/usage/charge", api.ChargeRequest{ItemID: itemID, Minutes: chargedMinutes}},
		{http.MethodPost, "/usage/refund", api.RefundRequest{ItemID: refundedID}},
		{http.MethodPut, itemPath + "/transcript", apptest.NewTranscript()},
		{http.MethodPost, itemPath + "/summary", api.SummaryRequest{Lang: "en"}},
		{http.MethodGet, "/models", nil},
	} {
		if !l.sendUntilSuccessful(client, request.method, request.path, request.body) {
			return false
		}
	}
	return true
}

// sendUntilSuccessful fails the test on any result but 200 and 503 service_unavailable.
func (l *load) sendUntilSuccessful(client *apptest.Client, method, path string, body any) bool {
	for ticker := time.Tick(requestInterval); l.t.Context().Err() == nil; l.unavailableCount.Add(1) {
		<-ticker
		status, responseBody, err := sendRequest(client, method, path, body)
		if !assert.NoError(l.t, err) || status == http.StatusOK {
			return err == nil
		}
		var failure api.Error
		if json.Unmarshal(responseBody, &failure) != nil || failure.Code != api.ErrorCodeServiceUnavailable {
			l.t.Errorf("%s %s: status %d with body %s", method, path, status, responseBody)
			return false
		}
	}
	return false
}

// sendRequest replaces Client.Send, which has no timeout and must run on the test's goroutine.
func sendRequest(client *apptest.Client, method, path string, body any) (status int, responseBody []byte, err error) {
	var encoded []byte
	if body != nil {
		if encoded, err = json.Marshal(body); err != nil {
			return 0, nil, err
		}
	}
	request, err := http.NewRequest(method, client.BaseURL+path, bytes.NewReader(encoded))
	if err != nil {
		return 0, nil, err
	}
	request.Header.Set("Authorization", "Bearer "+client.Token)
	request.Header.Set("Content-Type", "application/json")
	response, err := httpClient.Do(request)
	if err != nil {
		return 0, nil, err
	}
	defer response.Body.Close()
	responseBody, err = io.ReadAll(response.Body)
	return response.StatusCode, responseBody, err
}

// waitForProgress returns once every user has completed another import.
func (l *load) waitForProgress() {
	for _, user := range l.users {
		previousCount := user.importCount.Load()
		waitUntil(l.t, "each user completes an import", func() bool { return l.t.Failed() || user.importCount.Load() > previousCount })
	}
}

func (l *load) waitForFailures() {
	waitUntil(l.t, "requests get service_unavailable", func() bool { return l.t.Failed() || l.unavailableCount.Load() >= userCount })
}

// stop lets each user complete the import in progress.
func (l *load) stop() {
	l.isStopping.Store(true)
	l.running.Wait()
}

// assertMinutesAreExact stops the load, and checks that no charge or refund was lost or applied twice.
func (l *load) assertMinutesAreExact() {
	l.stop()
	for _, user := range l.users {
		assert.Equal(l.t, chargedMinutes*int(user.importCount.Load()), user.client.GetUsage().MinutesUsed)
	}
}
