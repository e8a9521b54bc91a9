// Package database opens PostgreSQL through GORM and applies the migrations.
package database

import (
	"context"
	"errors"
	"fmt"
	"io/fs"
	"time"

	"github.com/go-gormigrate/gormigrate/v2"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/stdlib"
	"gorm.io/driver/postgres"
	"gorm.io/gorm"
	"gorm.io/gorm/logger"

	"dogear/server/migrations"
)

const (
	defaultConnectTimeout = 3 * time.Second
	maxIdleTime           = 30 * time.Second
)

// Config addresses PostgreSQL.
type Config struct {
	URL            string `env:"DATABASE_URL,notEmpty"`
	MaxConnections int    `env:"DATABASE_MAX_CONNECTIONS" envDefault:"10"`
}

// Open returns a connection pool once PostgreSQL has answered.
func Open(config Config) (*gorm.DB, error) {
	connConfig, err := pgx.ParseConfig(config.URL)
	if err != nil {
		return nil, fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	if connConfig.ConnectTimeout == 0 {
		connConfig.ConnectTimeout = defaultConnectTimeout
	}
	pool := stdlib.OpenDB(*connConfig)
	pool.SetMaxOpenConns(config.MaxConnections)
	pool.SetMaxIdleConns(config.MaxConnections)
	pool.SetConnMaxIdleTime(maxIdleTime)

	db, err := gorm.Open(postgres.New(postgres.Config{Conn: pool}), &gorm.Config{
		// GORM's logger prints statements with their values, which include transcript text.
		Logger:                 logger.Discard,
		SkipDefaultTransaction: true,
		TranslateError:         true,
	})
	if err != nil {
		return nil, errors.Join(fmt.Errorf("connect to DATABASE_URL: %w", err), pool.Close())
	}
	return db, nil
}

// Close closes the pool of db.
func Close(db *gorm.DB) error {
	pool, err := db.DB()
	if err != nil {
		return fmt.Errorf("get connection pool: %w", err)
	}
	return pool.Close()
}

// LockKey takes an advisory lock on key that is held until tx ends.
func LockKey(tx *gorm.DB, key string) error {
	if err := tx.Exec("SELECT pg_advisory_xact_lock(hashtextextended(current_schema() || ?, 0))", key).Error; err != nil {
		return fmt.Errorf("take advisory lock: %w", err)
	}
	return nil
}

// Migrate applies the pending migrations in one transaction. Instances that start together wait for one another.
func Migrate(ctx context.Context, db *gorm.DB) error {
	fileNames, err := fs.Glob(migrations.Files, "*.sql")
	if err != nil {
		return fmt.Errorf("list migrations: %w", err)
	}
	steps := make([]*gormigrate.Migration, len(fileNames))
	for index, fileName := range fileNames {
		steps[index] = &gormigrate.Migration{
			ID:      fileName,
			Migrate: func(tx *gorm.DB) error { return runMigrationFile(tx, fileName) },
		}
	}
	return db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := LockKey(tx, "migrations"); err != nil {
			return err
		}
		return gormigrate.New(tx, &gormigrate.Options{}, steps).Migrate()
	})
}

func runMigrationFile(tx *gorm.DB, fileName string) error {
	statements, err := migrations.Files.ReadFile(fileName)
	if err == nil {
		err = tx.Exec(string(statements)).Error
	}
	if err != nil {
		return fmt.Errorf("apply migration %s: %w", fileName, err)
	}
	return nil
}
