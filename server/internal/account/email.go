package account

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"bluebonnetbenefits.org/server/internal/apperror"
	"bluebonnetbenefits.org/server/internal/input"
	"bluebonnetbenefits.org/server/internal/notification"
	"bluebonnetbenefits.org/server/internal/session"
	"bluebonnetbenefits.org/server/internal/verification"
)

func getEmailTarget(userID uuid.UUID, email string) verification.Target {
	return verification.Target{Purpose: "email", Subject: userID.String() + ":" + email}
}

// authorizeEmail parses typedEmail, and checks password unless it is the account's current email.
func (s *Service) authorizeEmail(ctx context.Context, userID uuid.UUID, typedEmail, password string) (User, string, error) {
	email, err := input.ParseEmail(typedEmail)
	if err != nil {
		return User{}, "", apperror.NewInvalidField("email", err.Error())
	}
	user, err := s.GetUser(ctx, userID)
	if err == nil && email != user.Email {
		user, err = s.confirmPassword(ctx, userID, "password", password)
	}
	return user, email, err
}

// SendEmailCode sends the code that ConfirmEmail requires.
func (s *Service) SendEmailCode(ctx context.Context, userID uuid.UUID, typedEmail, password, clientIP string) error {
	user, email, err := s.authorizeEmail(ctx, userID, typedEmail, password)
	if err != nil {
		return err
	}
	recipient := verification.Recipient{Channel: notification.Email, To: email, Language: user.Language}
	return s.Codes.SendCode(ctx, getEmailTarget(userID, email), recipient, clientIP)
}

// ConfirmEmail makes typedEmail the account's verified email.
func (s *Service) ConfirmEmail(ctx context.Context, principal session.Principal, typedEmail, code, password string) error {
	user, email, err := s.authorizeEmail(ctx, principal.UserID, typedEmail, password)
	if err != nil {
		return err
	}
	return s.Codes.ConsumeCode(ctx, getEmailTarget(user.ID, email), code, func(tx *gorm.DB) error {
		user, err := s.beginAccountChange(tx, principal, user.Username)
		if err != nil {
			return err
		}
		if err := tx.Exec("UPDATE users SET email = ?, email_verified = true WHERE id = ?", email, user.ID).Error; err != nil {
			return err
		}
		if email == user.Email {
			return s.finishContactChange(tx, user.ID, "email_verified")
		}
		if err := s.enqueueNotice(tx, user, emailChangedNotice); err != nil {
			return err
		}
		return s.finishContactChange(tx, user.ID, "email_changed")
	})
}
