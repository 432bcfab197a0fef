// Package config reads the server's settings from environment variables.
package config

import (
	"errors"
	"fmt"
	"net"
	"net/url"
	"reflect"

	"github.com/caarlos0/env/v11"
)

const (
	minSecretKeyLength = 32
	minBcryptCost      = 10
	minPoolSize        = 2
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
	// MetricsAddress is optional: without it, the process serves no metrics.
	MetricsAddress string `env:"METRICS_ADDRESS"`
	// TrustedProxies may set X-Real-IP, and must overwrite a client's value.
	TrustedProxies []string `env:"TRUSTED_PROXIES"`

	BcryptCost            int `env:"BCRYPT_COST" envDefault:"11"`
	CodeSendsPerIPHour    int `env:"CODE_SENDS_PER_IP_HOUR" envDefault:"300"`
	CodeSendsPerHour      int `env:"CODE_SENDS_PER_HOUR" envDefault:"20000"`
	FailedLoginsPerIPHour int `env:"FAILED_LOGINS_PER_IP_HOUR" envDefault:"1000"`
}

// Load reads Config. The error names each missing or invalid variable.
func Load() (Config, error) {
	config, err := parseEnvironment[Config]()
	if err != nil {
		return Config{}, err
	}
	return config, errors.Join(
		checkMinimum("DATABASE_POOL_SIZE", config.DatabasePoolSize, minPoolSize),
		checkMinimum("the length of SECRET_KEY", len(config.SecretKey), minSecretKeyLength),
		checkMinimum("BCRYPT_COST", config.BcryptCost, minBcryptCost),
		checkMinimum("CODE_SENDS_PER_IP_HOUR", config.CodeSendsPerIPHour, 1),
		checkMinimum("CODE_SENDS_PER_HOUR", config.CodeSendsPerHour, 1),
		checkMinimum("FAILED_LOGINS_PER_IP_HOUR", config.FailedLoginsPerIPHour, 1),
		checkHTTPURL("AGENCY_URL", config.AgencyURL),
		checkHTTPURL("SMS_GATEWAY_URL", config.SMSGatewayURL),
		checkHTTPURL("PUSH_GATEWAY_URL", config.PushGatewayURL),
		checkTrustedProxies(config.TrustedProxies),
	)
}

// LoadDatabase reads the PostgreSQL settings alone.
func LoadDatabase() (Database, error) {
	settings, err := parseEnvironment[Database]()
	if err != nil {
		return Database{}, err
	}
	return settings, checkMinimum("DATABASE_POOL_SIZE", settings.DatabasePoolSize, minPoolSize)
}

// parseEnvironment adds the variable's name to a parse error, in which env names only the Go field.
func parseEnvironment[T any]() (T, error) {
	settings, err := env.ParseAs[T]()
	if parseError, ok := errors.AsType[env.ParseError](err); ok {
		field, _ := reflect.TypeFor[T]().FieldByName(parseError.Name)
		err = fmt.Errorf("invalid %s: %w", field.Tag.Get("env"), err)
	}
	return settings, err
}

func checkMinimum(name string, value, minimum int) error {
	if value < minimum {
		return fmt.Errorf("%s is %d; the minimum is %d", name, value, minimum)
	}
	return nil
}

// checkHTTPURL accepts an unset variable. The error omits value, which may hold credentials.
func checkHTTPURL(name, value string) error {
	address, err := url.Parse(value)
	if value != "" && (err != nil || address.Host == "" || (address.Scheme != "http" && address.Scheme != "https")) {
		return fmt.Errorf("%s must be an http:// or https:// URL", name)
	}
	return nil
}

func checkTrustedProxies(proxies []string) error {
	for _, proxy := range proxies {
		if _, _, err := net.ParseCIDR(proxy); err != nil && net.ParseIP(proxy) == nil {
			return fmt.Errorf("TRUSTED_PROXIES entry %q is not an IP address or a CIDR range", proxy)
		}
	}
	return nil
}
