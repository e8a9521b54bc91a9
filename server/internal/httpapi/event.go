package httpapi

import (
	"context"
	"net/http"
	"time"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"

	"dogear/server/api"
	"dogear/server/internal/apierror"
	"dogear/server/internal/events"
	"dogear/server/internal/item"
)

const (
	// pingInterval is below the 60 s after which common load balancers close an idle connection.
	pingInterval = 25 * time.Second
	pongTimeout  = 2*pingInterval + defaultTimeout
	// The client sends no messages, so anything larger than a control frame closes the connection.
	maxClientMessageBytes = 125
)

var upgrader = websocket.Upgrader{
	Subprotocols: []string{bearerSubprotocol},
	// Another origin's page has no token to send, since authentication uses no cookie.
	CheckOrigin: func(*http.Request) bool { return true },
}

// EventHandler sends item changes over a WebSocket.
type EventHandler struct {
	hub           *events.Hub
	items         *item.Repository
	authenticator Authenticator
}

// NewEventHandler returns an EventHandler.
func NewEventHandler(hub *events.Hub, items *item.Repository, authenticator Authenticator) *EventHandler {
	return &EventHandler{hub: hub, items: items, authenticator: authenticator}
}

// StreamEvents implements GET /events.
func (h *EventHandler) StreamEvents(ctx context.Context, _ api.StreamEventsRequestObject) (api.StreamEventsResponseObject, error) {
	request := getRequest(ctx)
	if !websocket.IsWebSocketUpgrade(request) {
		return nil, apierror.New(api.ErrorCodeInvalidRequest, "the request is not a WebSocket upgrade")
	}
	return eventStream{EventHandler: h, request: request, userID: getCaller(ctx).User.ID}, nil
}

// eventStream is the response that upgrades the connection and runs until either side closes it.
type eventStream struct {
	*EventHandler
	request *http.Request
	userID  uuid.UUID
}

func (s eventStream) VisitStreamEventsResponse(writer http.ResponseWriter) error {
	// Subscribing first means that a client misses nothing that happens after its socket opens.
	itemIDs, unsubscribe := s.hub.Subscribe(s.userID)
	defer unsubscribe()
	connection, err := upgrader.Upgrade(writer, s.request, nil)
	if err != nil {
		return apierror.Wrap(err, api.ErrorCodeInvalidRequest, "the WebSocket handshake failed")
	}
	defer func() { _ = connection.Close() }()
	go func() {
		readUntilClosed(connection)
		unsubscribe()
	}()

	pings := time.NewTicker(pingInterval)
	defer pings.Stop()
	for isOpen := true; isOpen; {
		select {
		case itemID, isSubscribed := <-itemIDs:
			isOpen = isSubscribed && s.sendItem(connection, itemID) == nil
		case <-pings.C:
			isOpen = connection.WriteControl(websocket.PingMessage, nil, time.Now().Add(defaultTimeout)) == nil
		}
	}
	return nil
}

// sendItem checks the token again, so a socket ends with its session.
func (s eventStream) sendItem(connection *websocket.Conn, itemID uuid.UUID) error {
	ctx, cancel := context.WithTimeout(s.request.Context(), defaultTimeout)
	defer cancel()
	if _, err := s.authenticator.AuthenticateToken(ctx, GetBearerToken(s.request)); err != nil {
		return err
	}
	changed, err := s.items.GetItem(ctx, s.userID, itemID)
	if apierror.HasCode(err, api.ErrorCodeNotFound) {
		return nil
	}
	if err != nil {
		return err
	}
	if err := connection.SetWriteDeadline(time.Now().Add(defaultTimeout)); err != nil {
		return err
	}
	return connection.WriteJSON(toItemResponse(changed))
}

// readUntilClosed processes control frames, and returns when the client closes or stops answering pings.
func readUntilClosed(connection *websocket.Conn) {
	extendDeadline := func(string) error { return connection.SetReadDeadline(time.Now().Add(pongTimeout)) }
	connection.SetReadLimit(maxClientMessageBytes)
	connection.SetPongHandler(extendDeadline)
	for err := extendDeadline(""); err == nil; {
		_, _, err = connection.ReadMessage()
	}
}
