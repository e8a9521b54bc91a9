package link_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dogear/server/api"
	"dogear/server/internal/apptest"
)

func openSocket(t *testing.T, serverURL, token string) *websocket.Conn {
	t.Helper()
	dialer := websocket.Dialer{Subprotocols: []string{"bearer", token}}
	socket, response, err := dialer.DialContext(t.Context(), strings.Replace(serverURL, "http", "ws", 1)+"/events", nil)
	require.NoError(t, err)
	require.NoError(t, response.Body.Close())
	t.Cleanup(func() { _ = socket.Close() })
	require.Equal(t, "bearer", socket.Subprotocol())
	require.NoError(t, socket.SetReadDeadline(time.Now().Add(waitTimeout)))
	return socket
}

func TestSocketOnAnotherInstanceFollowsImport(t *testing.T) {
	f := startFixture(t)
	socket := openSocket(t, f.server.StartSecondInstance().URL, f.client.Token)

	itemID := f.importLink(f.addMP3())

	var received api.Item
	for received.Status != api.ItemStatusTranscribing {
		require.NoError(t, socket.ReadJSON(&received))
	}
	assert.Equal(t, f.getItem(itemID), received)
}

func TestSocketOmitsItemsOfOtherUsers(t *testing.T) {
	f := startFixture(t)
	socket := openSocket(t, f.server.URL, f.client.Token)

	f.server.NewGuest().CreateItem(apptest.NewTranscript())
	itemID := f.client.CreateItem(apptest.NewTranscript())

	var received api.Item
	require.NoError(t, socket.ReadJSON(&received))
	assert.Equal(t, itemID, received.ID)
}

func TestSocketEndsWithItsSession(t *testing.T) {
	f := startFixture(t)
	socket := openSocket(t, f.server.URL, f.client.Token)
	f.client.Post("/auth/logout", nil).RequireStatus(http.StatusNoContent)
	f.client.SignInAsGuest()

	f.client.CreateItem(apptest.NewTranscript())

	_, _, err := socket.ReadMessage()
	assert.True(t, websocket.IsCloseError(err, websocket.CloseAbnormalClosure), err)
}

func TestEventsNeedUpgrade(t *testing.T) {
	startFixture(t).client.Get("/events").RequireError(http.StatusBadRequest, api.ErrorCodeInvalidRequest)
}
