// Package secret derives per-purpose keys from SECRET_KEY.
package secret

import (
	"crypto/aes"
	"crypto/cipher"
	"crypto/hmac"
	"crypto/sha256"
	"encoding/binary"
	"fmt"
)

// Keyring derives keys. Stored data depends on the purpose strings, so they never change.
type Keyring struct {
	rootKey []byte
}

// NewKeyring returns the Keyring of secretKey.
func NewKeyring(secretKey string) Keyring {
	return Keyring{rootKey: []byte(secretKey)}
}

// DeriveKey returns the 32-byte key of purpose.
func (k Keyring) DeriveKey(purpose string) []byte {
	return computeHMAC(k.rootKey, purpose)
}

// ComputeDigest returns an HMAC of parts under the key of purpose.
func (k Keyring) ComputeDigest(purpose string, parts ...string) []byte {
	return computeHMAC(k.DeriveKey(purpose), parts...)
}

// NewCipher returns AES-256-GCM under the key of purpose. It generates and prepends its own nonce.
func (k Keyring) NewCipher(purpose string) cipher.AEAD {
	block, err := aes.NewCipher(k.DeriveKey(purpose))
	if err != nil {
		panic(fmt.Errorf("create AES cipher from a 32-byte key: %w", err))
	}
	aead, err := cipher.NewGCMWithRandomNonce(block)
	if err != nil {
		panic(fmt.Errorf("create GCM from an AES cipher: %w", err))
	}
	return aead
}

func computeHMAC(key []byte, parts ...string) []byte {
	mac := hmac.New(sha256.New, key)
	for _, part := range parts {
		// The length prefix keeps ("ab", "c") distinct from ("a", "bc").
		mac.Write(binary.AppendUvarint(nil, uint64(len(part))))
		mac.Write([]byte(part))
	}
	return mac.Sum(nil)
}
