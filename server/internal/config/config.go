// Package config reads the server's settings from environment variables.
package config

import (
	"errors"
	"fmt"
	"log/slog"
	"net/url"

	"github.com/caarlos0/env/v11"

	"dogear/server/internal/auth"
	"dogear/server/internal/billing"
	"dogear/server/internal/database"
	"dogear/server/internal/generation/llm"
	"dogear/server/internal/identity"
	"dogear/server/internal/link"
	"dogear/server/internal/mailer"
	"dogear/server/internal/pages"
	"dogear/server/internal/storage"
)

const (
	minSecretLength             = 32
	minSecretDistinctCharacters = 10
)

// The values of ROLE.
const (
	RoleAll    = "all"
	RoleAPI    = "api"
	RoleWorker = "worker"
)

// Config holds every setting.
type Config struct {
	Role     string     `env:"ROLE" envDefault:"all"`
	Host     string     `env:"HOST"`
	Port     uint16     `env:"PORT" envDefault:"8080"`
	LogLevel slog.Level `env:"LOG_LEVEL" envDefault:"info"`
	// TrustedProxies lists the addresses and CIDR ranges whose X-Forwarded-For header counts.
	TrustedProxies    []string `env:"TRUSTED_PROXIES"`
	RedisURL          string   `env:"REDIS_URL,notEmpty"`
	RedisNamespace    string   `env:"REDIS_NAMESPACE" envDefault:"dogear"`
	WorkerConcurrency int      `env:"WORKER_CONCURRENCY" envDefault:"4"`

	Auth     auth.Config
	Billing  billing.Config
	Database database.Config
	Identity identity.Config
	Link     link.Config
	LLM      llm.Config
	Mail     mailer.Config
	Pages    pages.Config
	Storage  storage.Config
}

// Parse reads environment and checks what every entry point needs.
func Parse(environment map[string]string) (Config, error) {
	config, err := env.ParseAsWithOptions[Config](env.Options{Environment: environment})
	if err != nil {
		return Config{}, fmt.Errorf("read settings: %w", err)
	}
	return config, errors.Join(
		checkSecret("SESSION_SECRET", config.Auth.SessionSecret),
		checkSecret("DEVICE_HASH_SECRET", config.Auth.DeviceHashSecret),
		requireCondition(config.Auth.SessionSecret != config.Auth.DeviceHashSecret, "SESSION_SECRET and DEVICE_HASH_SECRET must differ"),
		requireCondition(config.Role == RoleAll || config.Role == RoleAPI || config.Role == RoleWorker, "ROLE must be all, api or worker"),
		requireCondition(config.WorkerConcurrency > 0, "WORKER_CONCURRENCY must be at least 1"),
		requireCondition(config.Link.DownloadConcurrency > 0, "LINK_DOWNLOAD_CONCURRENCY must be at least 1"),
		requireCondition(config.Database.MaxConnections > 0, "DATABASE_MAX_CONNECTIONS must be at least 1"),
	)
}

// ParseProduction is Parse with the requirements of a deployment.
func ParseProduction(environment map[string]string) (Config, error) {
	config, err := Parse(environment)
	if err != nil {
		return Config{}, err
	}
	publicURL, err := url.Parse(config.Auth.PublicURL)
	return config, errors.Join(
		requireCondition(err == nil && publicURL.Scheme == "https" && publicURL.Host != "", "PUBLIC_URL must be an https URL"),
		requireCondition(config.LLM.BaseURL != "", "LLM_BASE_URL must name an OpenAI-compatible server"),
	)
}

func checkSecret(name, secret string) error {
	characters := make(map[rune]bool)
	for _, character := range secret {
		characters[character] = true
	}
	return requireCondition(len(secret) >= minSecretLength && len(characters) >= minSecretDistinctCharacters,
		fmt.Sprintf("%s must be at least %d random characters, such as the output of `openssl rand -hex 32`", name, minSecretLength))
}

func requireCondition(isValid bool, message string) error {
	if isValid {
		return nil
	}
	return errors.New(message)
}
