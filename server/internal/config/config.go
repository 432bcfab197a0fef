// Package config reads the server's settings from environment variables.
package config

import (
	"fmt"

	"github.com/caarlos0/env/v11"
)

const (
	minSecretKeyLength = 32
	minBcryptCost      = 10
)

// Database holds the settings of the subcommands that need PostgreSQL only.
type Database struct {
	DatabaseURL      string `env:"DATABASE_URL,notEmpty"`
	DatabasePoolSize int    `env:"DATABASE_POOL_SIZE" envDefault:"20"`
}

// Config holds the settings of serve and worker.
type Config struct {
	Database
	RedisURL       string `env:"REDIS_URL,notEmpty"`
	RedisNamespace string `env:"REDIS_NAMESPACE" envDefault:"bluebonnet"`
	SecretKey      string `env:"SECRET_KEY,notEmpty"`
	BlobURL        string `env:"BLOB_URL,notEmpty"`

	AgencyURL       string `env:"AGENCY_URL,notEmpty"`
	AgencyToken     string `env:"AGENCY_TOKEN"`
	SMTPURL         string `env:"SMTP_URL,notEmpty"`
	MailFrom        string `env:"MAIL_FROM,notEmpty"`
	SMSGatewayURL   string `env:"SMS_GATEWAY_URL,notEmpty"`
	SMSGatewayToken string `env:"SMS_GATEWAY_TOKEN"`
	// PushGatewayURL is optional: without it, alerts reach open apps only.
	PushGatewayURL   string `env:"PUSH_GATEWAY_URL"`
	PushGatewayToken string `env:"PUSH_GATEWAY_TOKEN"`

	ListenAddress string `env:"LISTEN_ADDRESS" envDefault:":8080"`
	// TrustedProxies may set X-Real-IP, and must overwrite a client's value.
	TrustedProxies []string `env:"TRUSTED_PROXIES"`

	BcryptCost            int `env:"BCRYPT_COST" envDefault:"11"`
	CodeSendsPerIPHour    int `env:"CODE_SENDS_PER_IP_HOUR" envDefault:"300"`
	CodeSendsPerHour      int `env:"CODE_SENDS_PER_HOUR" envDefault:"20000"`
	FailedLoginsPerIPHour int `env:"FAILED_LOGINS_PER_IP_HOUR" envDefault:"1000"`
}

// Load reads Config. The error names each missing or invalid variable.
func Load() (Config, error) {
	config, err := env.ParseAs[Config]()
	if err != nil {
		return Config{}, err
	}
	if len(config.SecretKey) < minSecretKeyLength {
		return Config{}, fmt.Errorf("SECRET_KEY has %d characters; the minimum is %d", len(config.SecretKey), minSecretKeyLength)
	}
	if config.BcryptCost < minBcryptCost {
		return Config{}, fmt.Errorf("BCRYPT_COST is %d; the minimum is %d", config.BcryptCost, minBcryptCost)
	}
	return config, nil
}

// LoadDatabase reads the PostgreSQL settings alone.
func LoadDatabase() (Database, error) {
	return env.ParseAs[Database]()
}
