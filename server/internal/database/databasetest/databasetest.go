// Package databasetest gives a test its own schema on a real PostgreSQL server.
package databasetest

import (
	"cmp"
	"context"
	"crypto/rand"
	"net/url"
	"os"
	"strings"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"dogear/server/internal/database"
)

const maxConnections = 4

// CreateSchema creates an empty schema on TEST_DATABASE_URL and returns settings that select it.
func CreateSchema(t testing.TB) database.Config {
	t.Helper()
	serverURL := cmp.Or(os.Getenv("TEST_DATABASE_URL"), "postgres://localhost:5432/postgres")
	schemaName := "dogear_test_" + strings.ToLower(rand.Text())
	executeStatement(t, serverURL, "CREATE SCHEMA "+schemaName)
	t.Cleanup(func() { executeStatement(t, serverURL, "DROP SCHEMA "+schemaName+" CASCADE") })

	schemaURL, err := url.Parse(serverURL)
	require.NoError(t, err)
	query := schemaURL.Query()
	query.Set("search_path", schemaName)
	query.Set("synchronous_commit", "off")
	schemaURL.RawQuery = query.Encode()
	return database.Config{URL: schemaURL.String(), MaxConnections: maxConnections}
}

// Open returns a pool on a new, migrated schema.
func Open(t testing.TB) *gorm.DB {
	t.Helper()
	db, err := database.Open(CreateSchema(t))
	require.NoError(t, err)
	t.Cleanup(func() { assert.NoError(t, database.Close(db)) })
	require.NoError(t, database.Migrate(t.Context(), db))
	return db
}

func executeStatement(t testing.TB, serverURL, statement string) {
	t.Helper()
	ctx := context.Background()
	connection, err := pgx.Connect(ctx, serverURL)
	require.NoError(t, err, "the tests need PostgreSQL: start it, or set TEST_DATABASE_URL")
	defer func() { assert.NoError(t, connection.Close(ctx)) }()
	_, err = connection.Exec(ctx, statement)
	require.NoError(t, err)
}
