package account

import (
	"context"
	"crypto/rand"
	"errors"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"bluebonnetbenefits.org/server/internal/apperror"
	"bluebonnetbenefits.org/server/internal/audit"
	"bluebonnetbenefits.org/server/internal/database"
	"bluebonnetbenefits.org/server/internal/session"
)

const (
	maxDeviceCredentialCount = 10
	// deviceIdleTimeout is long, because many users open the app only at a six-month renewal.
	deviceIdleTimeout = 400 * 24 * time.Hour
)

var errWrongDeviceCredential = apperror.New(apperror.Unauthenticated, "wrong_credentials", "device credential is wrong, revoked or expired")

// DeviceCredential signs a user in without a password. The phone keeps it behind biometrics or its passcode.
type DeviceCredential struct {
	ID     uuid.UUID
	Secret string
}

func (s *Service) computeDeviceSecretDigest(credential DeviceCredential) []byte {
	return s.Keys.ComputeDigest("device-credential", credential.ID.String(), credential.Secret)
}

// CreateDeviceCredential returns a new credential, and revokes the least recently used beyond maxDeviceCredentialCount.
func (s *Service) CreateDeviceCredential(ctx context.Context, principal session.Principal) (DeviceCredential, error) {
	credential := DeviceCredential{ID: database.NewID(), Secret: rand.Text()}
	return credential, s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if _, err := s.lockSignedInUser(tx, principal); err != nil {
			return err
		}
		err := tx.Exec(`
			DELETE FROM device_credentials WHERE id IN (
				SELECT id FROM device_credentials WHERE user_id = ? ORDER BY last_used_at DESC, id DESC OFFSET ?)`,
			principal.UserID, maxDeviceCredentialCount-1).Error
		if err != nil {
			return err
		}
		err = tx.Exec("INSERT INTO device_credentials (id, user_id, secret_digest, last_used_at) VALUES (?, ?, ?, ?)",
			credential.ID, principal.UserID, s.computeDeviceSecretDigest(credential), s.Clock.Now()).Error
		if err != nil {
			return err
		}
		return audit.Record(tx, principal.UserID, audit.DeviceUnlockChanged, "enabled")
	})
}

// DeleteDeviceCredential revokes one credential of userID.
func (s *Service) DeleteDeviceCredential(ctx context.Context, userID, credentialID uuid.UUID) error {
	return s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		result := tx.Exec("DELETE FROM device_credentials WHERE id = ? AND user_id = ?", credentialID, userID)
		if result.Error != nil {
			return result.Error
		}
		if result.RowsAffected == 0 {
			return apperror.ErrNotFound
		}
		return audit.Record(tx, userID, audit.DeviceUnlockChanged, "disabled")
	})
}

// LoginWithDevice starts a session. It ignores the password lockout: a credential cannot be guessed,
// and anyone who knows a user name can start a lockout.
func (s *Service) LoginWithDevice(ctx context.Context, credential DeviceCredential, clientIP string) (Login, error) {
	reservation, err := s.Limiter.Reserve(ctx, s.getFailedLoginCounter(clientIP))
	if err != nil {
		return Login{}, err
	}
	db, now := s.DB.WithContext(ctx), s.Clock.Now()
	var login Login
	err = db.Transaction(func(tx *gorm.DB) error {
		var owner struct{ UserID uuid.UUID }
		result := tx.Raw("UPDATE device_credentials SET last_used_at = ? WHERE id = ? AND secret_digest = ? AND last_used_at > ? RETURNING user_id",
			now, credential.ID, s.computeDeviceSecretDigest(credential), now.Add(-deviceIdleTimeout)).Scan(&owner)
		if result.Error != nil {
			return result.Error
		}
		if result.RowsAffected == 0 {
			return errWrongDeviceCredential
		}
		login, err = s.startSession(tx, owner.UserID, "device")
		return err
	})
	if errors.Is(err, errWrongDeviceCredential) {
		return Login{}, errors.Join(err, audit.Record(db, uuid.Nil, audit.LoginFailed, "device"))
	}
	return login, errors.Join(err, s.Limiter.Release(ctx, reservation))
}

// DeleteExpiredDeviceCredentials deletes the credentials that are past deviceIdleTimeout.
func (s *Service) DeleteExpiredDeviceCredentials(ctx context.Context) error {
	return s.DB.WithContext(ctx).Exec("DELETE FROM device_credentials WHERE last_used_at <= ?", s.Clock.Now().Add(-deviceIdleTimeout)).Error
}

func revokeDeviceCredentials(tx *gorm.DB, userID uuid.UUID) error {
	return tx.Exec("DELETE FROM device_credentials WHERE user_id = ?", userID).Error
}
