// Package account manages users, their credentials and their contacts.
package account

import (
	"context"
	"time"

	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"
	"gorm.io/gorm"

	"bluebonnetbenefits.org/server/internal/calendar"
	"bluebonnetbenefits.org/server/internal/database"
	"bluebonnetbenefits.org/server/internal/locale"
	"bluebonnetbenefits.org/server/internal/notification"
	"bluebonnetbenefits.org/server/internal/outbox"
	"bluebonnetbenefits.org/server/internal/ratelimit"
	"bluebonnetbenefits.org/server/internal/secret"
	"bluebonnetbenefits.org/server/internal/session"
	"bluebonnetbenefits.org/server/internal/verification"
)

// The access levels of a User.
const (
	LimitedAccess = "limited"
	FullAccess    = "full"
)

// MobilePhone is the only phone type that receives SMS.
const MobilePhone = "mobile"

// User is an account.
type User struct {
	ID                uuid.UUID
	Username          string
	PasswordHash      []byte
	Email             string
	EmailVerified     bool
	AccessLevel       string
	PersonID          string
	FirstName         string
	DateOfBirthDigest []byte
	Paperless         bool
	Language          locale.Language
	CreatedAt         time.Time
	Phones            []PhoneNumber
}

// PhoneNumber is a contact number of a User.
type PhoneNumber struct {
	ID        uuid.UUID
	UserID    uuid.UUID
	Number    string
	Type      string
	IsPrimary bool
	SMSOptIn  bool `gorm:"column:sms_opt_in"`
	Verified  bool
	CreatedAt time.Time
}

// Hook runs inside the transaction that changes a user. An error rolls the change back.
type Hook func(tx *gorm.DB, userID uuid.UUID) error

// Service manages accounts.
type Service struct {
	DB                    *gorm.DB
	Clock                 clockwork.Clock
	Keys                  secret.Keyring
	Limiter               *ratelimit.Limiter
	Outbox                *outbox.Outbox
	Sessions              *session.Service
	Codes                 *verification.Service
	Notifications         *notification.Service
	Passwords             *PasswordHasher
	FailedLoginsPerIPHour int

	// AfterContactChange runs after a phone or the email changes.
	AfterContactChange []Hook
	// LockBeforeDelete takes the locks that BeforeDelete needs and that other transactions take before the user's row lock.
	LockBeforeDelete []Hook
	// BeforeDelete runs before a user's row is deleted.
	BeforeDelete []Hook
}

// RegisterJobs registers the package's job handlers.
func (s *Service) RegisterJobs() {
	sendUsernamesJob.RegisterHandler(s.Outbox, s.deliverUsernames)
	sendResetCodeJob.RegisterHandler(s.Outbox, s.deliverResetCode)
}

func runHooks(tx *gorm.DB, hooks []Hook, userID uuid.UUID) error {
	for _, hook := range hooks {
		if err := hook(tx, userID); err != nil {
			return err
		}
	}
	return nil
}

// FindUser returns a user with their phones, primary first.
func FindUser(tx *gorm.DB, userID uuid.UUID) (User, error) {
	var user User
	err := preloadPhones(tx).Where("id = ?", userID).Take(&user).Error
	return user, database.MapNotFound(err)
}

func preloadPhones(tx *gorm.DB) *gorm.DB {
	return tx.Preload("Phones", func(query *gorm.DB) *gorm.DB { return query.Order("is_primary DESC, created_at, id") })
}

// GetUser is FindUser outside a transaction.
func (s *Service) GetUser(ctx context.Context, userID uuid.UUID) (User, error) {
	return FindUser(s.DB.WithContext(ctx), userID)
}

// SetLanguage stores the language of a user's screens and messages.
func (s *Service) SetLanguage(ctx context.Context, userID uuid.UUID, language locale.Language) error {
	return s.DB.WithContext(ctx).Model(&User{}).Where("id = ?", userID).Update("language", language).Error
}

// ComputeDateOfBirthDigest returns the only form in which a date of birth is stored.
func (s *Service) ComputeDateOfBirthDigest(userID uuid.UUID, dateOfBirth calendar.Date) []byte {
	return s.Keys.ComputeDigest("date-of-birth", userID.String(), string(dateOfBirth))
}
