// Package mailertest is an SMTP server on loopback that keeps what it receives, for tests and development.
package mailertest

import (
	"errors"
	"fmt"
	"io"
	"mime"
	"mime/multipart"
	"net"
	"net/mail"
	"regexp"
	"slices"
	"strings"
	"sync"

	"github.com/emersion/go-smtp"

	"dogear/server/internal/mailer"
)

// RefusedRecipient is the one mailbox that does not exist.
const RefusedRecipient = "unknown-mailbox@example.org"

var linkPattern = regexp.MustCompile(`https?://\S+`)

// Message is one received email.
type Message struct {
	To      string `json:"to"`
	Subject string `json:"subject"`
	// Link is the first URL of the text part.
	Link string `json:"link"`
	Text string `json:"-"`
	HTML string `json:"-"`
}

// Inbox is a running SMTP server.
type Inbox struct {
	// Config addresses the server.
	Config mailer.Config

	server   *smtp.Server
	listener net.Listener
	mutex    sync.Mutex
	messages []Message
}

// StartInbox listens on a free loopback port.
func StartInbox() (*Inbox, error) {
	listener, err := net.ListenTCP("tcp", &net.TCPAddr{IP: net.IPv4(127, 0, 0, 1)})
	if err != nil {
		return nil, fmt.Errorf("listen for SMTP: %w", err)
	}
	port := listener.Addr().(*net.TCPAddr).Port
	inbox := &Inbox{
		Config:   mailer.Config{Host: "127.0.0.1", Port: port, From: "Dogear <hello@example.org>"},
		listener: listener,
	}
	inbox.server = smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) {
		return &session{inbox: inbox}, nil
	}))
	go func() { _ = inbox.server.Serve(listener) }()
	return inbox, nil
}

// Close stops the server.
func (i *Inbox) Close() {
	_ = i.server.Close()
	// The server closes only a listener that Serve has already registered.
	_ = i.listener.Close()
}

// ListMessages returns the messages to recipient, or all messages if it is empty, newest first.
func (i *Inbox) ListMessages(recipient string) []Message {
	i.mutex.Lock()
	defer i.mutex.Unlock()
	matches := []Message{}
	for _, message := range slices.Backward(i.messages) {
		if recipient == "" || strings.EqualFold(message.To, strings.TrimSpace(recipient)) {
			matches = append(matches, message)
		}
	}
	return matches
}

type session struct {
	inbox     *Inbox
	recipient string
}

func (s *session) Mail(string, *smtp.MailOptions) error { return nil }
func (s *session) Reset()                               {}
func (s *session) Logout() error                        { return nil }

func (s *session) Rcpt(recipient string, _ *smtp.RcptOptions) error {
	if recipient == RefusedRecipient {
		return &smtp.SMTPError{Code: 550, Message: "no mailbox " + recipient}
	}
	s.recipient = recipient
	return nil
}

func (s *session) Data(reader io.Reader) error {
	message, err := parseMessage(reader)
	if err != nil {
		return err
	}
	message.To = s.recipient
	s.inbox.mutex.Lock()
	defer s.inbox.mutex.Unlock()
	s.inbox.messages = append(s.inbox.messages, message)
	return nil
}

// parseMessage reads a multipart/alternative message with a text part and then an HTML part.
func parseMessage(reader io.Reader) (Message, error) {
	parsed, err := mail.ReadMessage(reader)
	if err != nil {
		return Message{}, fmt.Errorf("read message: %w", err)
	}
	subject, subjectErr := new(mime.WordDecoder).DecodeHeader(parsed.Header.Get("Subject"))
	_, parameters, typeErr := mime.ParseMediaType(parsed.Header.Get("Content-Type"))
	parts := multipart.NewReader(parsed.Body, parameters["boundary"])
	text, textErr := readNextPart(parts)
	html, htmlErr := readNextPart(parts)
	message := Message{Subject: subject, Link: linkPattern.FindString(text), Text: text, HTML: html}
	return message, errors.Join(subjectErr, typeErr, textErr, htmlErr)
}

func readNextPart(parts *multipart.Reader) (string, error) {
	part, err := parts.NextPart()
	if err != nil {
		return "", fmt.Errorf("read message part: %w", err)
	}
	body, err := io.ReadAll(part)
	return string(body), err
}
