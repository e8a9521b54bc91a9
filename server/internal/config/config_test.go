package config_test

import (
	"os"
	"strings"
	"testing"

	"github.com/caarlos0/env/v11"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dogear/server/internal/config"
)

const sessionSecret = "3f9c1b7e5a2d48069e1c7b3f5a8d2e60"

func createEnvironment() map[string]string {
	return map[string]string{
		"PUBLIC_URL":           "https://api.example.org",
		"SESSION_SECRET":       sessionSecret,
		"DEVICE_HASH_SECRET":   "a06d2e8f4c1b97355e0d6a2c8f4b1e79",
		"DATABASE_URL":         "postgres://db.example.org/dogear",
		"REDIS_URL":            "redis://redis.example.org",
		"S3_BUCKET":            "dogear",
		"S3_ACCESS_KEY_ID":     "key",
		"S3_SECRET_ACCESS_KEY": "secret",
		"SMTP_HOST":            "smtp.example.org",
		"SMTP_FROM":            "hello@example.org",
		"LLM_BASE_URL":         "http://llm.example.org",
	}
}

func TestRequiredVariablesAreEnough(t *testing.T) {
	settings, err := config.ParseProduction(createEnvironment())

	require.NoError(t, err)
	assert.Equal(t, config.RoleAll, settings.Role)
}

func TestEachMissingVariableIsNamed(t *testing.T) {
	for name := range createEnvironment() {
		environment := createEnvironment()
		delete(environment, name)

		_, err := config.ParseProduction(environment)

		assert.ErrorContains(t, err, name)
	}
}

func TestEachBadValueIsNamed(t *testing.T) {
	testCases := []struct{ name, value string }{
		{"SESSION_SECRET", "changeme"},
		{"SESSION_SECRET", strings.Repeat("secret", 10)},
		{"DEVICE_HASH_SECRET", "0123456789abcdef"},
		{"DEVICE_HASH_SECRET", sessionSecret},
		{"PUBLIC_URL", "http://api.example.org"},
		{"PUBLIC_URL", "api.example.org"},
		{"ROLE", "both"},
		{"WORKER_CONCURRENCY", "0"},
		{"LINK_DOWNLOAD_CONCURRENCY", "0"},
		{"DATABASE_MAX_CONNECTIONS", "0"},
	}
	for _, testCase := range testCases {
		environment := createEnvironment()
		environment[testCase.name] = testCase.value

		_, err := config.ParseProduction(environment)

		assert.ErrorContains(t, err, testCase.name, "value %q", testCase.value)
	}
}

func TestEveryVariableIsDocumented(t *testing.T) {
	variables, err := env.GetFieldParams(&config.Config{})
	require.NoError(t, err)

	for _, path := range []string{"../../.env.example", "../../../docs/deployment.md"} {
		text, err := os.ReadFile(path)
		require.NoError(t, err)
		for _, variable := range variables {
			assert.True(t, strings.Contains(string(text), variable.Key), "%s does not mention %s", path, variable.Key)
		}
	}
}
