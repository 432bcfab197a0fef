package account

import (
	"context"
	"errors"
	"regexp"
	"strings"
	"time"

	"gorm.io/gorm"

	"bluebonnetbenefits.org/server/internal/apperror"
	"bluebonnetbenefits.org/server/internal/audit"
	"bluebonnetbenefits.org/server/internal/database"
	"bluebonnetbenefits.org/server/internal/input"
	"bluebonnetbenefits.org/server/internal/locale"
	"bluebonnetbenefits.org/server/internal/notification"
	"bluebonnetbenefits.org/server/internal/ratelimit"
	"bluebonnetbenefits.org/server/internal/verification"
)

var (
	usernamePattern = regexp.MustCompile(`^[A-Za-z0-9._@+-]{3,64}$`)

	// takenUsernameRule bounds how many user names the holder of one code can test for existence.
	takenUsernameRule = ratelimit.Rule{Name: "username-taken", MaxCount: 20, Window: time.Hour, Kind: apperror.RateLimited, ErrorCode: "too_many_attempts"}

	errInvalidUsername = errors.New("invalid_username")
	errUsernameTaken   = &apperror.Error{
		Kind: apperror.Conflict, Code: "username_taken", Message: "username belongs to another account",
		Fields: apperror.Fields{"username": "username_taken"},
	}
)

// Registration is a request to create an account, as typed.
type Registration struct {
	Username string
	Password string
	Email    string
	Phone    string
	Code     string
	SMSOptIn bool
	Language locale.Language
}

// Login is a new session and its user.
type Login struct {
	Token string
	User  User
}

// ParseUsername returns a valid user name without surrounding spaces.
func ParseUsername(text string) (string, error) {
	username := strings.TrimSpace(text)
	if username == "" {
		return "", input.ErrRequired
	}
	if !usernamePattern.MatchString(username) {
		return "", errInvalidUsername
	}
	return username, nil
}

func getRegistrationTarget(phone string) verification.Target {
	return verification.Target{Purpose: "registration", Subject: phone}
}

// SendRegistrationCode sends the code that Register requires.
func (s *Service) SendRegistrationCode(ctx context.Context, typedPhone string, language locale.Language, clientIP string) error {
	phone, err := input.ParseSMSPhone(typedPhone)
	if err != nil {
		return apperror.NewInvalidField("phone", err.Error())
	}
	recipient := verification.Recipient{Channel: notification.SMS, To: phone, Language: language}
	return s.Codes.SendCode(ctx, getRegistrationTarget(phone), recipient, clientIP)
}

// Register creates a limited account. A taken user name is revealed only after a correct code,
// and costs neither the code nor a guess.
func (s *Service) Register(ctx context.Context, registration Registration) (Login, error) {
	user, err := s.buildUser(registration)
	if err != nil {
		return Login{}, err
	}
	phone := user.Phones[0].Number
	reservation, err := s.Limiter.Reserve(ctx, ratelimit.Counter{Rule: takenUsernameRule, Subject: phone})
	if err != nil {
		return Login{}, err
	}
	var token string
	err = s.Codes.ConsumeCode(ctx, getRegistrationTarget(phone), registration.Code, func(tx *gorm.DB) error {
		// Hashing only after a correct code keeps anonymous requests from using the bcrypt CPUs.
		if user.PasswordHash, err = s.Passwords.HashPassword(ctx, registration.Password); err != nil {
			return err
		}
		token, err = s.createUser(tx, user)
		return err
	})
	if errors.Is(err, errUsernameTaken) {
		return Login{}, err
	}
	return Login{Token: token, User: user}, errors.Join(err, s.Limiter.Release(ctx, reservation))
}

// createUser stores user and returns the token of their first session.
func (s *Service) createUser(tx *gorm.DB, user User) (string, error) {
	if err := tx.Create(&user).Error; errors.Is(err, gorm.ErrDuplicatedKey) {
		return "", errUsernameTaken
	} else if err != nil {
		return "", err
	}
	if err := audit.Record(tx, user.ID, audit.AccountCreated, ""); err != nil {
		return "", err
	}
	return s.Sessions.CreateSession(tx, user.ID)
}

func (s *Service) buildUser(registration Registration) (User, error) {
	fields := apperror.Fields{}
	username, err := ParseUsername(registration.Username)
	fields.Add("username", err)
	fields.Add("password", ValidatePassword(registration.Password))
	email, err := input.ParseEmail(registration.Email)
	fields.Add("email", err)
	phone, err := input.ParseSMSPhone(registration.Phone)
	fields.Add("phone", err)

	now := s.Clock.Now()
	return User{
		ID: database.NewID(), Username: username, Email: email, AccessLevel: LimitedAccess, Language: registration.Language, CreatedAt: now,
		Phones: []PhoneNumber{{
			ID: database.NewID(), Number: phone, Type: MobilePhone, IsPrimary: true, SMSOptIn: registration.SMSOptIn, Verified: true, CreatedAt: now,
		}},
	}, fields.Err()
}
