// Package queue runs background tasks through asynq.
package queue

import (
	"context"
	"fmt"
	"log/slog"
	"time"

	"github.com/hibiken/asynq"
	"github.com/redis/go-redis/v9"
)

const (
	taskCheckInterval = 100 * time.Millisecond
	// A periodic task runs again at its next interval, so it needs few retries.
	periodicTaskMaxRetry = 3
)

type periodicTask struct {
	taskType string
	interval time.Duration
}

// Queue enqueues tasks, and processes them once StartWorker is called.
type Queue struct {
	name          string
	redis         redis.UniversalClient
	client        *asynq.Client
	mux           *asynq.ServeMux
	periodicTasks []periodicTask
	logger        *slog.Logger
}

// New returns the queue called name.
func New(redisClient redis.UniversalClient, name string, logger *slog.Logger) *Queue {
	return &Queue{
		name:   name,
		redis:  redisClient,
		client: asynq.NewClientFromRedisClient(redisClient),
		mux:    asynq.NewServeMux(),
		logger: logger,
	}
}

// Enqueue adds a task.
func (q *Queue) Enqueue(ctx context.Context, task *asynq.Task, options ...asynq.Option) error {
	if _, err := q.client.EnqueueContext(ctx, task, append(options, asynq.Queue(q.name))...); err != nil {
		return fmt.Errorf("enqueue %s: %w", task.Type(), err)
	}
	return nil
}

// RegisterHandler sets the handler of taskType.
func (q *Queue) RegisterHandler(taskType string, handler asynq.HandlerFunc) {
	q.mux.Handle(taskType, handler)
}

// RegisterPeriodicTask calls run when a worker starts and then at every interval. Each worker schedules its own
// calls, so run must be idempotent and safe to overlap.
func (q *Queue) RegisterPeriodicTask(taskType string, interval time.Duration, run func(context.Context) error) {
	q.RegisterHandler(taskType, func(ctx context.Context, _ *asynq.Task) error { return run(ctx) })
	q.periodicTasks = append(q.periodicTasks, periodicTask{taskType: taskType, interval: interval})
}

// StartWorker processes up to concurrency tasks at a time. stop waits for running tasks and requeues the ones that
// do not finish within shutdownTimeout.
func (q *Queue) StartWorker(ctx context.Context, concurrency int, shutdownTimeout time.Duration) (stop func(), err error) {
	logger := asynqLogger{q.logger}
	scheduler := asynq.NewSchedulerFromRedisClient(q.redis, &asynq.SchedulerOpts{
		PostEnqueueFunc: q.logSchedulingFailure,
		Logger:          logger,
		// At a lower level, every shutdown logs an error because the Redis client is shared.
		LogLevel: asynq.FatalLevel,
	})
	for _, periodic := range q.periodicTasks {
		task := asynq.NewTask(periodic.taskType, nil, asynq.Queue(q.name), asynq.MaxRetry(periodicTaskMaxRetry))
		if _, err := scheduler.Register("@every "+periodic.interval.String(), task); err != nil {
			return nil, fmt.Errorf("schedule %s: %w", periodic.taskType, err)
		}
		if err := q.Enqueue(ctx, task); err != nil {
			return nil, err
		}
	}
	server := asynq.NewServerFromRedisClient(q.redis, asynq.Config{
		Concurrency:       concurrency,
		Queues:            map[string]int{q.name: 1},
		TaskCheckInterval: taskCheckInterval,
		ShutdownTimeout:   shutdownTimeout,
		ErrorHandler:      asynq.ErrorHandlerFunc(q.logTaskFailure),
		Logger:            logger,
		LogLevel:          asynq.WarnLevel,
	})
	if err := server.Start(q.mux); err != nil {
		return nil, fmt.Errorf("start worker: %w", err)
	}
	if err := scheduler.Start(); err != nil {
		server.Shutdown()
		return nil, fmt.Errorf("start scheduler: %w", err)
	}
	return func() {
		scheduler.Shutdown()
		server.Shutdown()
	}, nil
}

func (q *Queue) logTaskFailure(ctx context.Context, task *asynq.Task, err error) {
	retryCount, _ := asynq.GetRetryCount(ctx)
	q.logger.ErrorContext(ctx, "task failed", "type", task.Type(), "retryCount", retryCount, "error", err)
}

func (q *Queue) logSchedulingFailure(_ *asynq.TaskInfo, err error) {
	if err != nil {
		q.logger.Error("periodic task was not enqueued", "error", err)
	}
}

// asynqLogger adapts slog to asynq.Logger.
type asynqLogger struct{ logger *slog.Logger }

func (l asynqLogger) Debug(arguments ...any) { l.logger.Debug(fmt.Sprint(arguments...)) }
func (l asynqLogger) Info(arguments ...any)  { l.logger.Info(fmt.Sprint(arguments...)) }
func (l asynqLogger) Warn(arguments ...any)  { l.logger.Warn(fmt.Sprint(arguments...)) }
func (l asynqLogger) Error(arguments ...any) { l.logger.Error(fmt.Sprint(arguments...)) }
func (l asynqLogger) Fatal(arguments ...any) { l.logger.Error(fmt.Sprint(arguments...)) }
