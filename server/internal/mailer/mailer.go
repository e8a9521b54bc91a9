// Package mailer sends the sign-in email over SMTP.
package mailer

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	netmail "net/mail"
	"net/textproto"
	"slices"

	"github.com/go-mail/mail/v2"
)

// refusedMailboxCodes are the SMTP replies for a mailbox that does not exist or is not allowed.
var refusedMailboxCodes = []int{550, 551, 553}

// Config addresses the SMTP server.
type Config struct {
	Host     string `env:"SMTP_HOST,notEmpty"`
	Port     int    `env:"SMTP_PORT" envDefault:"587"`
	Username string `env:"SMTP_USERNAME"`
	Password string `env:"SMTP_PASSWORD"`
	From     string `env:"SMTP_FROM,notEmpty"`
}

// Mailer sends email.
type Mailer struct {
	config Config
	from   *netmail.Address
	logger *slog.Logger
}

// New returns a Mailer. It opens no connection.
func New(config Config, logger *slog.Logger) (*Mailer, error) {
	from, err := netmail.ParseAddress(config.From)
	if err != nil {
		return nil, fmt.Errorf("parse SMTP_FROM: %w", err)
	}
	return &Mailer{config: config, from: from, logger: logger}, nil
}

// SendSignInLink sends link to recipient in language, or in English if there is no text for it. A refused mailbox is
// logged and not returned, so that the caller's response does not reveal which addresses exist.
func (m *Mailer) SendSignInLink(ctx context.Context, recipient, language, link string) error {
	message, err := composeSignInMessage(m.from, recipient, language, link)
	if err != nil {
		return err
	}
	// The SMTP client takes no context.
	result := make(chan error, 1)
	go func() { result <- m.deliverMessage(recipient, message) }()
	select {
	case <-ctx.Done():
		return fmt.Errorf("send email: %w", ctx.Err())
	case err = <-result:
	}
	// A reply's text can quote the address, so only its code is reported.
	reply, isReply := errors.AsType[*textproto.Error](err)
	switch {
	case isReply && slices.Contains(refusedMailboxCodes, reply.Code):
		m.logger.WarnContext(ctx, "SMTP server refused a mailbox", "replyCode", reply.Code)
		return nil
	case isReply:
		return fmt.Errorf("send email: SMTP reply code %d", reply.Code)
	default:
		return err
	}
}

func (m *Mailer) deliverMessage(recipient string, message *mail.Message) error {
	dialer := mail.NewDialer(m.config.Host, m.config.Port, m.config.Username, m.config.Password)
	dialer.RetryFailure = false
	if !isLoopbackHost(m.config.Host) {
		// The message holds a credential, so it never crosses a network unencrypted.
		dialer.StartTLSPolicy = mail.MandatoryStartTLS
	}
	sender, err := dialer.Dial()
	if err != nil {
		return fmt.Errorf("connect to SMTP_HOST: %w", err)
	}
	// The outcome is known before QUIT, so its failure changes nothing.
	defer func() { _ = sender.Close() }()
	if err := sender.Send(m.from.Address, []string{recipient}, message); err != nil {
		return fmt.Errorf("send email: %w", err)
	}
	return nil
}

func isLoopbackHost(host string) bool {
	return host == "localhost" || host == "127.0.0.1" || host == "::1"
}
