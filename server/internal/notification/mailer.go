package notification

import (
	"context"
	"errors"
	"fmt"
	"net/url"
	"strconv"

	"github.com/wneessen/go-mail"
)

var errInvalidSMTPURL = errors.New("SMTP_URL must be smtp://, smtps:// or smtp+insecure://, with a host and a port")

// Mailer sends email over SMTP.
type Mailer struct {
	host    string
	from    string
	options []mail.Option
}

// NewMailer parses smtpURL. The scheme smtp requires STARTTLS, smtps uses implicit TLS, and smtp+insecure uses none.
func NewMailer(smtpURL, from string) (*Mailer, error) {
	address, err := url.Parse(smtpURL)
	if err != nil {
		return nil, errInvalidSMTPURL
	}
	securityOption, isKnownScheme := map[string]mail.Option{
		"smtp":          mail.WithTLSPolicy(mail.TLSMandatory),
		"smtps":         mail.WithSSL(),
		"smtp+insecure": mail.WithTLSPolicy(mail.NoTLS),
	}[address.Scheme]
	port, err := strconv.Atoi(address.Port())
	if err != nil || !isKnownScheme {
		return nil, errInvalidSMTPURL
	}
	if err := mail.NewMsg().From(from); err != nil {
		return nil, fmt.Errorf("parse MAIL_FROM: %w", err)
	}
	options := []mail.Option{securityOption, mail.WithPort(port)}
	if password, ok := address.User.Password(); ok {
		options = append(options, mail.WithSMTPAuth(mail.SMTPAuthAutoDiscover), mail.WithUsername(address.User.Username()), mail.WithPassword(password))
	}
	return &Mailer{host: address.Hostname(), from: from, options: options}, nil
}

func (m *Mailer) sendEmail(ctx context.Context, message Message) error {
	email := mail.NewMsg()
	if err := email.From(m.from); err != nil {
		return err
	}
	if email.To(message.To) != nil {
		return ErrRecipientRejected
	}
	email.Subject(message.Subject)
	email.SetBodyString(mail.TypeTextPlain, message.Body)

	client, err := mail.NewClient(m.host, m.options...)
	if err != nil {
		return err
	}
	err = client.DialAndSendWithContext(ctx, email)
	sendError, ok := errors.AsType[*mail.SendError](err)
	if !ok {
		return err
	}
	if sendError.Reason == mail.ErrSMTPRcptTo && sendError.ErrorCode() >= 500 {
		return ErrRecipientRejected
	}
	// The text of a SendError lists the recipient, so it must not reach the log.
	return fmt.Errorf("send email: %s: SMTP code %d", sendError.Reason, sendError.ErrorCode())
}
