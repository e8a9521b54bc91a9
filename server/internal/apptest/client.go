package apptest

import (
	"bytes"
	"crypto/rand"
	"encoding/json"
	"io"
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"dogear/server/api"
)

// Client calls the API as one device.
type Client struct {
	// Session is zero until the client signs in.
	api.Session
	BaseURL  string
	DeviceID string
	TimeZone string
	// Header is added to every request.
	Header http.Header

	t testing.TB
}

// Response is a response whose body has been read.
type Response struct {
	Status int
	Header http.Header
	Body   []byte

	t testing.TB
}

// NewClient returns a new device in UTC that is not signed in.
func NewClient(t testing.TB, baseURL string) *Client {
	return &Client{BaseURL: baseURL, DeviceID: rand.Text(), TimeZone: "UTC", Header: http.Header{}, t: t}
}

// Send makes a request with the client's token. body is nil, a []byte to send as it is, or a value to encode as JSON.
func (c *Client) Send(method, path string, body any) Response {
	c.t.Helper()
	encoded, isRaw := body.([]byte)
	if !isRaw && body != nil {
		var err error
		encoded, err = json.Marshal(body)
		require.NoError(c.t, err)
	}
	request, err := http.NewRequestWithContext(c.t.Context(), method, c.BaseURL+path, bytes.NewReader(encoded))
	require.NoError(c.t, err)
	request.Header = c.Header.Clone()
	if body != nil {
		request.Header.Set("Content-Type", "application/json")
	}
	if c.Token != "" {
		request.Header.Set("Authorization", "Bearer "+c.Token)
	}
	response, err := http.DefaultClient.Do(request)
	require.NoError(c.t, err)
	defer func() { require.NoError(c.t, response.Body.Close()) }()
	responseBody, err := io.ReadAll(response.Body)
	require.NoError(c.t, err)
	return Response{Status: response.StatusCode, Header: response.Header, Body: responseBody, t: c.t}
}

// Get sends a GET request.
func (c *Client) Get(path string) Response { return c.Send(http.MethodGet, path, nil) }

// Post sends a POST request.
func (c *Client) Post(path string, body any) Response { return c.Send(http.MethodPost, path, body) }

// Put sends a PUT request.
func (c *Client) Put(path string, body any) Response { return c.Send(http.MethodPut, path, body) }

// Delete sends a DELETE request.
func (c *Client) Delete(path string) Response { return c.Send(http.MethodDelete, path, nil) }

// RequireStatus stops the test unless the response has status.
func (r Response) RequireStatus(status int) {
	r.t.Helper()
	require.Equal(r.t, status, r.Status, "body: %s", r.Body)
}

// RequireError stops the test unless the response is an error with status and code.
func (r Response) RequireError(status int, code api.ErrorCode) api.Error {
	r.t.Helper()
	r.RequireStatus(status)
	var failure api.Error
	require.NoError(r.t, json.Unmarshal(r.Body, &failure))
	require.Equal(r.t, code, failure.Code, "message: %s", failure.Message)
	return failure
}

// Decode requires status 200 and returns the body as a T.
func Decode[T any](response Response) T {
	response.t.Helper()
	response.RequireStatus(http.StatusOK)
	var value T
	require.NoError(response.t, json.Unmarshal(response.Body, &value))
	return value
}
