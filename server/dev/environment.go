package main

import (
	"os"
	"path/filepath"
	"runtime"
	"strconv"
	"time"

	"github.com/alicebob/miniredis/v2"
	"github.com/caarlos0/env/v11"

	"dogear/server/internal/mailer"
)

// variables is the process environment with the development defaults filled in.
type variables map[string]string

func readEnvironment() variables {
	environment := variables(env.ToMap(os.Environ()))
	environment.setDefaults(variables{
		"HOST":               "127.0.0.1",
		"PORT":               "8080",
		"LOG_LEVEL":          "warn",
		"DATABASE_URL":       "postgres://localhost:5432/dogear_dev",
		"SESSION_SECRET":     "development-only-session-secret-0123456789",
		"DEVICE_HASH_SECRET": "development-only-device-hash-secret-0123456789",
		"DEV_DATA_DIRECTORY": filepath.Join(getRepositoryRoot(), ".data"),
	})
	environment.setDefaults(variables{
		"PUBLIC_URL": "http://localhost:" + environment["PORT"],
		// Development servers that share one Redis must not take one another's tasks.
		"REDIS_NAMESPACE": "dogear-dev-" + environment["PORT"],
	})
	return environment
}

// getRepositoryRoot works from any directory, since this entry point always runs from its source.
func getRepositoryRoot() string {
	_, sourceFile, _, _ := runtime.Caller(0)
	return filepath.Join(filepath.Dir(sourceFile), "..", "..")
}

func (v variables) setDefaults(defaults variables) {
	for name, value := range defaults {
		if v[name] == "" {
			v[name] = value
		}
	}
}

func (v variables) setMailDefaults(inbox mailer.Config) {
	if v["SMTP_HOST"] == "" {
		v["SMTP_HOST"], v["SMTP_PORT"] = inbox.Host, strconv.Itoa(inbox.Port)
	}
	v.setDefaults(variables{"SMTP_FROM": inbox.From})
}

func (v variables) startRedisIfUnset() (stop func(), err error) {
	if v["REDIS_URL"] != "" {
		return func() {}, nil
	}
	server, err := miniredis.Run()
	if err != nil {
		return nil, err
	}
	v["REDIS_URL"] = "redis://" + server.Addr()
	// miniredis expires keys only when it is told that time has passed.
	go func() {
		for range time.Tick(time.Second) {
			server.FastForward(time.Second)
		}
	}()
	return server.Close, nil
}

func (v variables) startStorageIfUnset() (stop func(), err error) {
	if v["S3_ENDPOINT"] != "" {
		v.setDefaults(variables{"S3_BUCKET": "dogear-dev"})
		return func() {}, nil
	}
	bucket, stop, err := startStorage(v["DEV_DATA_DIRECTORY"])
	if err != nil {
		return nil, err
	}
	v["S3_ENDPOINT"], v["S3_BUCKET"] = bucket.Endpoint, bucket.Bucket
	v["S3_ACCESS_KEY_ID"], v["S3_SECRET_ACCESS_KEY"] = bucket.AccessKeyID, bucket.SecretAccessKey
	return stop, nil
}
