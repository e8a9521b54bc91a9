// Package faulttest kills and restarts PostgreSQL, Redis, S3 and a worker while the server is under load.
// Each test starts its own instances, so it needs initdb, postgres, redis-server and minio on PATH:
//
//	go test -tags faults ./faulttest
package faulttest
