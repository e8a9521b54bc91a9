package app

import (
	"context"
	"time"

	"dogear/server/internal/events"
	"dogear/server/internal/httpapi"
	"dogear/server/internal/link"
	"dogear/server/internal/link/source"
	"dogear/server/internal/queue"
)

// downloadShutdownTimeout is short because a download rarely ends within any grace period. Its task is requeued.
const downloadShutdownTimeout = 100 * time.Millisecond

// wireLinks wires link import, stored media, model files and status events.
func (a *App) wireLinks(ctx context.Context) error {
	logger := a.dependencies.Logger
	fetcher := source.NewFetcher(source.Options{
		Policy:          a.dependencies.LinkPolicy,
		TempDirectory:   a.Config.Link.TempDirectory,
		MinYtdlpVersion: a.dependencies.MinYtdlpVersion,
	})
	if err := fetcher.CheckTools(ctx); err != nil {
		logger.WarnContext(ctx, "links fail until a program is installed or upgraded", "error", err)
	}
	hub, err := events.NewHub(ctx, a.Redis)
	if err != nil {
		return err
	}
	a.addCloser("events", hub.Close)
	a.Links = link.NewService(link.Options{
		DB:             a.DB,
		Redis:          a.Redis,
		RedisNamespace: a.Config.RedisNamespace,
		Store:          a.Store,
		Fetcher:        fetcher,
		Publisher:      a.Events,
		Queue:          a.Queue,
		DownloadQueue:  queue.New(a.Redis, a.Config.RedisNamespace+"-downloads", logger),
		Logger:         logger,
		Now:            a.dependencies.Now,
	})
	a.closers = append(a.closers, a.Links.WaitForTasks, a.Links.StartFileSweeper())

	a.handlers.LinkHandler = httpapi.NewLinkHandler(a.Links)
	a.handlers.MediaHandler = httpapi.NewMediaHandler(a.Items, a.Links)
	a.handlers.ModelHandler = httpapi.NewModelHandler(a.Store)
	a.handlers.EventHandler = httpapi.NewEventHandler(hub, a.Items, a.Auth)
	return nil
}

// startDownloadWorker processes audio downloads until Close.
func (a *App) startDownloadWorker(ctx context.Context) error {
	stop, err := a.Links.DownloadQueue.StartWorker(ctx, a.Config.Link.DownloadConcurrency, downloadShutdownTimeout)
	if err != nil {
		return err
	}
	a.closers = append(a.closers, stop)
	return nil
}
