// Package session issues bearer tokens, each of which names a row in sessions.
package session

import (
	"context"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"
	"gorm.io/gorm"

	"bluebonnetbenefits.org/server/internal/apperror"
	"bluebonnetbenefits.org/server/internal/database"
	"bluebonnetbenefits.org/server/internal/locale"
	"bluebonnetbenefits.org/server/internal/secret"
)

// ActivityWriteInterval is the least time between two writes of one session's last activity.
const ActivityWriteInterval = 30 * time.Second

const (
	idleTimeout   = 15 * time.Minute
	maxLifetime   = 12 * time.Hour
	tokenIssuer   = "bluebonnet-benefits"
	tokenAudience = "bluebonnet-benefits-app"
)

// ErrNoSession rejects a missing, invalid, expired or revoked token.
var ErrNoSession = apperror.New(apperror.Unauthenticated, "no_session", "bearer token names no valid session")

// Principal is the user behind a request.
type Principal struct {
	SessionID uuid.UUID
	UserID    uuid.UUID
	// PersonID is the agency's id of the user. It is empty for a limited account.
	PersonID     string
	Language     locale.Language
	LastActiveAt time.Time
}

// HasFullAccess reports whether the user has verified their identity.
func (p Principal) HasFullAccess() bool { return p.PersonID != "" }

type session struct {
	ID           uuid.UUID
	UserID       uuid.UUID
	LastActiveAt time.Time
	ExpiresAt    time.Time
}

// Service creates, checks and revokes sessions.
type Service struct {
	db         *gorm.DB
	clock      clockwork.Clock
	signingKey []byte
	parser     *jwt.Parser
}

// NewService returns a Service.
func NewService(db *gorm.DB, clock clockwork.Clock, keys secret.Keyring) *Service {
	parser := jwt.NewParser(
		jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Alg()}), jwt.WithExpirationRequired(),
		jwt.WithIssuer(tokenIssuer), jwt.WithAudience(tokenAudience), jwt.WithTimeFunc(clock.Now),
	)
	return &Service{db: db, clock: clock, signingKey: keys.DeriveKey("session-token"), parser: parser}
}

// CreateSession stores a session for userID and returns its token.
func (s *Service) CreateSession(tx *gorm.DB, userID uuid.UUID) (string, error) {
	now := s.clock.Now()
	row := session{ID: database.NewID(), UserID: userID, LastActiveAt: now, ExpiresAt: now.Add(maxLifetime)}
	if err := tx.Create(&row).Error; err != nil {
		return "", err
	}
	return s.SignToken(row.ID, row.ExpiresAt)
}

// SignToken returns the token that names sessionID. It is valid only while that session is stored.
func (s *Service) SignToken(sessionID uuid.UUID, expiresAt time.Time) (string, error) {
	return jwt.NewWithClaims(jwt.SigningMethodHS256, jwt.RegisteredClaims{
		ID: sessionID.String(), Issuer: tokenIssuer, Audience: jwt.ClaimStrings{tokenAudience}, ExpiresAt: jwt.NewNumericDate(expiresAt),
	}).SignedString(s.signingKey)
}

// The request does not wait for the disk: a write that a PostgreSQL crash loses can only end a session earlier.
const recordActivitySQL = `UPDATE sessions SET last_active_at = ? FROM set_config('synchronous_commit', 'off', true) WHERE id = ?`

// Authenticate returns the Principal of token and records activity on its session.
func (s *Service) Authenticate(ctx context.Context, token string) (Principal, error) {
	principal, err := s.FindPrincipal(ctx, token)
	now := s.clock.Now()
	if err != nil || now.Sub(principal.LastActiveAt) < ActivityWriteInterval {
		return principal, err
	}
	return principal, s.db.WithContext(ctx).Exec(recordActivitySQL, now, principal.SessionID).Error
}

// FindPrincipal is Authenticate without recording activity.
func (s *Service) FindPrincipal(ctx context.Context, token string) (Principal, error) {
	var claims jwt.RegisteredClaims
	if _, err := s.parser.ParseWithClaims(token, &claims, func(*jwt.Token) (any, error) { return s.signingKey, nil }); err != nil {
		return Principal{}, ErrNoSession
	}
	var principal Principal
	// Unlike Scan, Find does not format the statement for the logger.
	result := s.db.WithContext(ctx).Raw(`
		SELECT sessions.id AS session_id, user_id, person_id, language, last_active_at
		FROM sessions JOIN users ON users.id = user_id
		WHERE sessions.id = ? AND last_active_at > ?`, claims.ID, s.clock.Now().Add(-idleTimeout)).Find(&principal)
	if result.Error == nil && result.RowsAffected == 0 {
		return Principal{}, ErrNoSession
	}
	return principal, result.Error
}

// FilterActiveSessions returns those of sessionIDs that are neither revoked, idle nor expired.
func (s *Service) FilterActiveSessions(ctx context.Context, sessionIDs []uuid.UUID) ([]uuid.UUID, error) {
	now := s.clock.Now()
	var activeIDs []uuid.UUID
	err := s.db.WithContext(ctx).Model(&session{}).
		Where("id IN ? AND last_active_at > ? AND expires_at > ?", sessionIDs, now.Add(-idleTimeout), now).Pluck("id", &activeIDs).Error
	return activeIDs, err
}

// RequireSession returns ErrNoSession if the session was revoked after its request was authenticated.
func (s *Service) RequireSession(tx *gorm.DB, sessionID uuid.UUID) error {
	result := tx.Where("id = ?", sessionID).Find(&session{})
	if result.Error == nil && result.RowsAffected == 0 {
		return ErrNoSession
	}
	return result.Error
}

// RevokeSession deletes one session.
func (s *Service) RevokeSession(tx *gorm.DB, sessionID uuid.UUID) error {
	return tx.Exec("DELETE FROM sessions WHERE id = ?", sessionID).Error
}

// RevokeOtherSessions deletes the sessions of userID except keptSessionID, which may be uuid.Nil.
// It also deletes the push tokens of the other devices, including those whose sessions have already expired.
func (s *Service) RevokeOtherSessions(tx *gorm.DB, userID, keptSessionID uuid.UUID) error {
	if err := tx.Exec("DELETE FROM push_tokens WHERE user_id = ? AND session_id <> ?", userID, keptSessionID).Error; err != nil {
		return err
	}
	return tx.Exec("DELETE FROM sessions WHERE user_id = ? AND id <> ?", userID, keptSessionID).Error
}

// DeleteExpired deletes the sessions that are past the idle timeout.
func (s *Service) DeleteExpired(ctx context.Context) error {
	return s.db.WithContext(ctx).Exec("DELETE FROM sessions WHERE last_active_at <= ?", s.clock.Now().Add(-idleTimeout)).Error
}
