package apptest

import (
	"net/http"
	"net/url"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"dogear/server/api"
	"dogear/server/internal/account"
)

// NewClient returns a new device that is not signed in.
func (s *Server) NewClient() *Client { return NewClient(s.t, s.URL) }

// NewGuest returns a new device that is signed in as a guest.
func (s *Server) NewGuest() *Client {
	s.t.Helper()
	client := s.NewClient()
	client.SignInAsGuest()
	return client
}

// SignInAsGuest replaces the client's session with one of the device's guest.
func (c *Client) SignInAsGuest() {
	c.t.Helper()
	c.Session = Decode[api.Session](c.Post("/auth/guest", api.Device{DeviceID: c.DeviceID, TimeZone: c.TimeZone}))
}

// RequestLinkToken is RequestLinkTokenAs for a new device that is not signed in.
func (s *Server) RequestLinkToken(email string) string {
	s.t.Helper()
	return s.RequestLinkTokenAs(s.NewClient(), email)
}

// RequestLinkTokenAs asks for a sign-in email with the client's token and returns the token of its link.
func (s *Server) RequestLinkTokenAs(client *Client, email string) string {
	s.t.Helper()
	client.Post("/auth/email", api.SignInLinkRequest{Email: email}).RequireStatus(http.StatusNoContent)
	link, err := url.Parse(s.Inbox.ListMessages(email)[0].Link)
	require.NoError(s.t, err)
	return link.Query().Get("token")
}

// VerifyLinkToken posts the token of a sign-in link and leaves the client's session as it is.
func (c *Client) VerifyLinkToken(token string) Response {
	return c.Post("/auth/verify", api.EmailSignInRequest{Token: token, DeviceID: c.DeviceID, TimeZone: c.TimeZone})
}

// SignInWithEmail replaces the client's session with one of the account that owns email.
func (s *Server) SignInWithEmail(client *Client, email string) {
	s.t.Helper()
	client.Session = Decode[api.Session](client.VerifyLinkToken(s.RequestLinkTokenAs(client, email)))
}

// GrantPro entitles the client's user for duration.
func (s *Server) GrantPro(client *Client, duration time.Duration) {
	s.t.Helper()
	user := account.User{ID: client.User.ID}
	require.NoError(s.t, s.DB.Model(&user).Update("pro_expires_at", s.Clock.Now().Add(duration)).Error)
}

// GetUsage returns the client's usage.
func (c *Client) GetUsage() api.Usage {
	c.t.Helper()
	return Decode[api.Usage](c.Get("/usage"))
}

// Charge charges the first attempt of an item.
func (c *Client) Charge(itemID uuid.UUID, minutes int) Response {
	return c.Post("/usage/charge", api.ChargeRequest{ItemID: itemID, Minutes: minutes})
}

// Refund refunds the first attempt of an item.
func (c *Client) Refund(itemID uuid.UUID) Response {
	return c.Post("/usage/refund", api.RefundRequest{ItemID: itemID})
}

// PutTranscript uploads an item's transcript.
func (c *Client) PutTranscript(itemID uuid.UUID, transcript api.Transcript) Response {
	return c.Put(GetItemPath(itemID)+"/transcript", transcript)
}

// CreateItem charges a new item and uploads its transcript.
func (c *Client) CreateItem(transcript api.Transcript) uuid.UUID {
	c.t.Helper()
	itemID := uuid.New()
	c.Charge(itemID, (transcript.DurationSec+59)/60).RequireStatus(http.StatusOK)
	c.PutTranscript(itemID, transcript).RequireStatus(http.StatusOK)
	return itemID
}

// GetItemPath returns the path of an item.
func GetItemPath(itemID uuid.UUID) string { return "/items/" + itemID.String() }

// NewTranscript returns a 2-minute English transcript with one 5-second segment for each text, or one sample segment.
func NewTranscript(texts ...string) api.Transcript {
	if len(texts) == 0 {
		texts = []string{"Plants turn sunlight into sugar inside their chloroplasts."}
	}
	segments := make([]api.Segment, len(texts))
	for index, text := range texts {
		segments[index] = api.Segment{StartMs: index * 5000, EndMs: (index + 1) * 5000, Text: text}
	}
	return api.Transcript{Title: "Photosynthesis", DurationSec: max(120, len(texts)*5), SourceLang: "en", Segments: segments}
}
