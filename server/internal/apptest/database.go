package apptest

import (
	"strings"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/require"
)

// ListTables returns the name of every table but the migration log.
func (s *Server) ListTables() []string {
	s.t.Helper()
	var tables []string
	query := "SELECT tablename FROM pg_tables WHERE schemaname = current_schema() AND tablename <> 'migrations'"
	require.NoError(s.t, s.DB.Raw(query).Scan(&tables).Error)
	return tables
}

// ListRows returns each row of table as text.
func (s *Server) ListRows(table string) []string {
	s.t.Helper()
	var rows []string
	require.NoError(s.t, s.DB.Raw("SELECT t::text FROM "+pgx.Identifier{table}.Sanitize()+" t").Scan(&rows).Error)
	return rows
}

// DumpDatabase returns one line for each row of every table.
func (s *Server) DumpDatabase() string {
	s.t.Helper()
	var dump strings.Builder
	for _, table := range s.ListTables() {
		for _, row := range s.ListRows(table) {
			dump.WriteString(table + " " + row + "\n")
		}
	}
	return dump.String()
}
