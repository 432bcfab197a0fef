package account

import (
	"context"
	"errors"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"bluebonnetbenefits.org/server/internal/apperror"
	"bluebonnetbenefits.org/server/internal/database"
	"bluebonnetbenefits.org/server/internal/input"
	"bluebonnetbenefits.org/server/internal/notification"
	"bluebonnetbenefits.org/server/internal/session"
	"bluebonnetbenefits.org/server/internal/verification"
)

const maxPhoneCount = 5

var (
	errDuplicatePhone = apperror.NewInvalidField("number", "duplicate_phone")
	errTooManyPhones  = apperror.New(apperror.Conflict, "too_many_phones", "account already has the maximum of 5 phone numbers")
)

// PhoneInput is a request to add or update a phone number, as typed.
type PhoneInput struct {
	Number string
	Type   string
	// MakePrimary moves the primary flag to this number. False leaves the flag where it is.
	MakePrimary bool
	// SMSOptIn is nil to keep the consent of an unchanged number.
	SMSOptIn *bool
	Password string
	Code     string
}

// phoneWriter stores number, in E.164 form, for the locked user.
type phoneWriter func(tx *gorm.DB, user User, number string) error

func getPhoneTarget(userID uuid.UUID, number string) verification.Target {
	return verification.Target{Purpose: "phone", Subject: userID.String() + ":" + number}
}

func parsePhoneNumber(text, phoneType string) (string, error) {
	parse := input.ParsePhone
	if phoneType == MobilePhone {
		parse = input.ParseSMSPhone
	}
	number, err := parse(text)
	if err != nil {
		return "", apperror.NewInvalidField("number", err.Error())
	}
	return number, nil
}

func (u User) findPhone(phoneID uuid.UUID) (PhoneNumber, error) {
	index := slices.IndexFunc(u.Phones, func(phone PhoneNumber) bool { return phone.ID == phoneID })
	if index < 0 {
		return PhoneNumber{}, apperror.ErrNotFound
	}
	return u.Phones[index], nil
}

func (u User) hasVerifiedNumber(number string) bool {
	return slices.Contains(u.listVerifiedContacts(notification.SMS), number)
}

// SendPhoneCode sends the code that a new mobile number requires.
func (s *Service) SendPhoneCode(ctx context.Context, userID uuid.UUID, typedNumber, password, clientIP string) error {
	number, err := parsePhoneNumber(typedNumber, MobilePhone)
	if err != nil {
		return err
	}
	user, err := s.confirmPassword(ctx, userID, "password", password)
	if err != nil {
		return err
	}
	if user.hasVerifiedNumber(number) {
		return errDuplicatePhone
	}
	recipient := verification.Recipient{Channel: notification.SMS, To: number, Language: user.Language}
	return s.Codes.SendCode(ctx, getPhoneTarget(userID, number), recipient, clientIP)
}

// AddPhone adds a phone number. The account's first number becomes its primary.
func (s *Service) AddPhone(ctx context.Context, principal session.Principal, request PhoneInput) error {
	return s.authorizePhoneWrite(ctx, principal, request, func(tx *gorm.DB, user User, number string) error {
		if len(user.Phones) >= maxPhoneCount {
			return errTooManyPhones
		}
		phone := PhoneNumber{ID: database.NewID(), UserID: user.ID, IsPrimary: len(user.Phones) == 0, CreatedAt: s.Clock.Now()}
		if err := savePhone(tx, applyPhoneInput(phone, request, number)); err != nil {
			return err
		}
		if err := s.enqueueNotice(tx, user, phoneAddedNotice); err != nil {
			return err
		}
		return s.finishContactChange(tx, user.ID, "phone_added")
	})
}

// UpdatePhone changes a phone number. Only a change of its number or type sends a notice.
func (s *Service) UpdatePhone(ctx context.Context, principal session.Principal, phoneID uuid.UUID, request PhoneInput) error {
	return s.authorizePhoneWrite(ctx, principal, request, func(tx *gorm.DB, user User, number string) error {
		phone, err := user.findPhone(phoneID)
		if err != nil {
			return err
		}
		if err := savePhone(tx, applyPhoneInput(phone, request, number)); err != nil {
			return err
		}
		if phone.Number != number || phone.Type != request.Type {
			if err := s.enqueueNotice(tx, user, phoneChangedNotice); err != nil {
				return err
			}
		}
		return s.finishContactChange(tx, user.ID, "phone_updated")
	})
}

// authorizePhoneWrite checks the password and, for a new mobile number, the code. It calls write in a transaction.
func (s *Service) authorizePhoneWrite(ctx context.Context, principal session.Principal, request PhoneInput, write phoneWriter) error {
	number, err := parsePhoneNumber(request.Number, request.Type)
	if err != nil {
		return err
	}
	user, err := s.confirmPassword(ctx, principal.UserID, "password", request.Password)
	if err != nil {
		return err
	}
	isCodeRequired := request.Type == MobilePhone && !user.hasVerifiedNumber(number)
	commit := func(tx *gorm.DB) error {
		user, err := s.beginAccountChange(tx, principal, user.Username)
		if err != nil {
			return err
		}
		// A concurrent request may have removed the verified number since isCodeRequired was computed.
		if request.Type == MobilePhone && !isCodeRequired && !user.hasVerifiedNumber(number) {
			return verification.ErrCodeRequired
		}
		return write(tx, user, number)
	}
	if isCodeRequired {
		return s.Codes.ConsumeCode(ctx, getPhoneTarget(user.ID, number), request.Code, commit)
	}
	return s.DB.WithContext(ctx).Transaction(commit)
}

// applyPhoneInput returns phone with the values of an authorized request, in which every mobile number is verified.
func applyPhoneInput(phone PhoneNumber, request PhoneInput, number string) PhoneNumber {
	hasConsent := phone.SMSOptIn && phone.Number == number
	if request.SMSOptIn != nil {
		hasConsent = *request.SMSOptIn
	}
	isMobile := request.Type == MobilePhone
	phone.Number, phone.Type = number, request.Type
	phone.Verified = isMobile
	phone.SMSOptIn = isMobile && hasConsent
	phone.IsPrimary = phone.IsPrimary || request.MakePrimary
	return phone
}

func savePhone(tx *gorm.DB, phone PhoneNumber) error {
	if phone.IsPrimary {
		if err := tx.Exec("UPDATE phone_numbers SET is_primary = false WHERE user_id = ?", phone.UserID).Error; err != nil {
			return err
		}
	}
	err := tx.Save(&phone).Error
	if errors.Is(err, gorm.ErrDuplicatedKey) {
		return errDuplicatePhone
	}
	return err
}

// DeletePhone deletes a phone number. The oldest verified number, or else the oldest, replaces a deleted primary.
func (s *Service) DeletePhone(ctx context.Context, principal session.Principal, phoneID uuid.UUID, password string) error {
	user, err := s.confirmPassword(ctx, principal.UserID, "password", password)
	if err != nil {
		return err
	}
	return s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		user, err := s.beginAccountChange(tx, principal, user.Username)
		if err != nil {
			return err
		}
		phone, err := user.findPhone(phoneID)
		if err != nil {
			return err
		}
		if err := tx.Delete(&phone).Error; err != nil {
			return err
		}
		err = tx.Exec(`
			UPDATE phone_numbers SET is_primary = true WHERE id = (
				SELECT id FROM phone_numbers WHERE user_id = ? ORDER BY is_primary DESC, verified DESC, created_at, id LIMIT 1)`, user.ID).Error
		if err != nil {
			return err
		}
		if err := s.enqueueNotice(tx, user, phoneDeletedNotice); err != nil {
			return err
		}
		return s.finishContactChange(tx, user.ID, "phone_deleted")
	})
}
