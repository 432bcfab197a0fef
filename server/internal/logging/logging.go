// Package logging sends every log line, including those of libraries, to slog.
package logging

import (
	"context"
	"fmt"
	"io"
	"log/slog"
	"os"

	"github.com/redis/go-redis/v9"
)

// Configure makes the process write one JSON object per line to output.
func Configure(output io.Writer) {
	slog.SetDefault(slog.New(slog.NewJSONHandler(output, nil)))
	redis.SetLogger(redisLogger{})
}

type redisLogger struct{}

func (redisLogger) Printf(ctx context.Context, format string, values ...any) {
	slog.WarnContext(ctx, fmt.Sprintf(format, values...), "library", "go-redis")
}

// AsynqLogger implements asynq.Logger.
type AsynqLogger struct{}

// Debug logs values at slog.LevelDebug.
func (AsynqLogger) Debug(values ...any) { logAsynqValues(slog.LevelDebug, values) }

// Info logs values at slog.LevelInfo.
func (AsynqLogger) Info(values ...any) { logAsynqValues(slog.LevelInfo, values) }

// Warn logs values at slog.LevelWarn.
func (AsynqLogger) Warn(values ...any) { logAsynqValues(slog.LevelWarn, values) }

// Error logs values at slog.LevelError.
func (AsynqLogger) Error(values ...any) { logAsynqValues(slog.LevelError, values) }

// Fatal logs values at slog.LevelError and exits, as asynq.Logger requires.
func (logger AsynqLogger) Fatal(values ...any) {
	logger.Error(values...)
	os.Exit(1)
}

func logAsynqValues(level slog.Level, values []any) {
	slog.Log(context.Background(), level, fmt.Sprint(values...), "library", "asynq")
}
