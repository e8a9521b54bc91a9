package main

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
)

const (
	unknownDatabaseCode = "3D000"
	databaseTimeout     = 30 * time.Second
	databaseURLExample  = "DATABASE_URL=postgres://USER:PASSWORD@localhost:5432/dogear_dev"
)

// ensureDatabase creates the database of databaseURL if it is missing. Its error is one line that says what to do.
func ensureDatabase(ctx context.Context, databaseURL string) error {
	ctx, cancel := context.WithTimeout(ctx, databaseTimeout)
	defer cancel()
	connConfig, err := pgx.ParseConfig(databaseURL)
	if err != nil {
		return fmt.Errorf("DATABASE_URL is not a PostgreSQL URL; set %s", databaseURLExample)
	}
	err = executeStatement(ctx, connConfig, "SELECT 1")
	if refusal, ok := errors.AsType[*pgconn.PgError](err); ok && refusal.Code == unknownDatabaseCode {
		maintenanceConfig := connConfig.Copy()
		maintenanceConfig.Database = "postgres"
		err = executeStatement(ctx, maintenanceConfig, "CREATE DATABASE "+pgx.Identifier{connConfig.Database}.Sanitize())
	}
	if refusal, ok := errors.AsType[*pgconn.PgError](err); ok {
		return fmt.Errorf("PostgreSQL refused the request (%s); set %s", refusal.Message, databaseURLExample)
	}
	if err != nil {
		return fmt.Errorf("PostgreSQL does not answer at %s:%d; start it, or set %s", connConfig.Host, connConfig.Port, databaseURLExample)
	}
	return nil
}

func executeStatement(ctx context.Context, connConfig *pgx.ConnConfig, statement string) error {
	connection, err := pgx.ConnectConfig(ctx, connConfig)
	if err != nil {
		return err
	}
	_, err = connection.Exec(ctx, statement)
	return errors.Join(err, connection.Close(ctx))
}
