package account

import (
	"context"
	"crypto/hmac"
	"crypto/rand"
	"crypto/sha512"
	"encoding/base64"
	"errors"
	"regexp"
	"runtime"
	"unicode/utf8"

	"golang.org/x/crypto/bcrypt"
	"golang.org/x/sync/semaphore"
	"golang.org/x/text/unicode/norm"

	"bluebonnetbenefits.org/server/internal/secret"
)

const (
	minPasswordLength = 8
	maxPasswordLength = 64
)

var (
	errWeakPassword = errors.New("weak_password")

	letterPattern = regexp.MustCompile(`\p{L}`)
	digitPattern  = regexp.MustCompile(`[0-9]`)
	symbolPattern = regexp.MustCompile(`[\p{P}\p{S}]`)
)

// ValidatePassword checks the length in NFC code points, and for a letter, a digit and a symbol.
func ValidatePassword(password string) error {
	password = norm.NFC.String(password)
	length := utf8.RuneCountInString(password)
	if length < minPasswordLength || length > maxPasswordLength ||
		!letterPattern.MatchString(password) || !digitPattern.MatchString(password) || !symbolPattern.MatchString(password) {
		return errWeakPassword
	}
	return nil
}

// PasswordHasher runs bcrypt on at most half of the CPUs, so that sign-ins cannot starve reads.
type PasswordHasher struct {
	cost       int
	prehashKey []byte
	cpuSlots   *semaphore.Weighted
	dummyHash  []byte
}

// NewPasswordHasher returns a PasswordHasher with the given bcrypt cost.
func NewPasswordHasher(keys secret.Keyring, cost int) (*PasswordHasher, error) {
	dummyHash, err := bcrypt.GenerateFromPassword([]byte(rand.Text()), cost)
	return &PasswordHasher{
		cost: cost, prehashKey: keys.DeriveKey("password"), dummyHash: dummyHash,
		cpuSlots: semaphore.NewWeighted(int64(max(1, runtime.GOMAXPROCS(0)/2))),
	}, err
}

// HashPassword returns the hash to store.
func (h *PasswordHasher) HashPassword(ctx context.Context, password string) ([]byte, error) {
	if err := h.cpuSlots.Acquire(ctx, 1); err != nil {
		return nil, err
	}
	defer h.cpuSlots.Release(1)
	return bcrypt.GenerateFromPassword(h.prehashPassword(password), h.cost)
}

// ComparePassword reports whether password matches hash. A nil hash never matches but takes as long.
func (h *PasswordHasher) ComparePassword(ctx context.Context, hash []byte, password string) (bool, error) {
	if err := h.cpuSlots.Acquire(ctx, 1); err != nil {
		return false, err
	}
	defer h.cpuSlots.Release(1)
	if hash == nil {
		hash = h.dummyHash
	}
	return bcrypt.CompareHashAndPassword(hash, h.prehashPassword(password)) == nil, nil
}

// bcrypt rejects input over 72 bytes; the encoded digest is always 64.
func (h *PasswordHasher) prehashPassword(password string) []byte {
	mac := hmac.New(sha512.New384, h.prehashKey)
	mac.Write([]byte(norm.NFC.String(password)))
	return base64.StdEncoding.AppendEncode(nil, mac.Sum(nil))
}
