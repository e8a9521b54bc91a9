package database_test

import (
	"io/fs"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"dogear/server/internal/database"
	"dogear/server/internal/database/databasetest"
	"dogear/server/migrations"
)

func TestInstancesThatStartTogetherApplyEachMigrationOnce(t *testing.T) {
	db, err := database.Open(databasetest.CreateSchema(t))
	require.NoError(t, err)
	t.Cleanup(func() { assert.NoError(t, database.Close(db)) })

	var group errgroup.Group
	for range 4 {
		group.Go(func() error { return database.Migrate(t.Context(), db) })
	}
	require.NoError(t, group.Wait())

	expectedIDs, err := fs.Glob(migrations.Files, "*.sql")
	require.NoError(t, err)
	var appliedIDs []string
	require.NoError(t, db.Table("migrations").Pluck("id", &appliedIDs).Error)
	assert.ElementsMatch(t, expectedIDs, appliedIDs)
}

func TestMalformedURLIsReportedWithoutItsPassword(t *testing.T) {
	_, err := database.Open(database.Config{URL: "postgres://user:hunter2@localhost:port/dogear"})

	require.ErrorContains(t, err, "DATABASE_URL")
	assert.NotContains(t, err.Error(), "hunter2")
}
