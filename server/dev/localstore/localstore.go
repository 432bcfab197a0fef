// Package localstore creates and deletes the PostgreSQL databases and Redis keys of development and tests.
package localstore

import (
	"context"
	"errors"
	"fmt"
	"net/url"
	"strings"

	"github.com/jackc/pgx/v5"
	"github.com/redis/go-redis/v9"
)

// ReplaceDatabaseName returns databaseURL with another database name.
func ReplaceDatabaseName(databaseURL, name string) (string, error) {
	address, err := url.Parse(databaseURL)
	if err != nil {
		return "", errors.New("DATABASE_URL must be a postgres:// URL")
	}
	address.Path = "/" + name
	return address.String(), nil
}

// ConnectAsAdmin connects to the postgres database on the server of databaseURL.
func ConnectAsAdmin(ctx context.Context, databaseURL string) (*pgx.Conn, error) {
	adminURL, err := ReplaceDatabaseName(databaseURL, "postgres")
	if err != nil {
		return nil, err
	}
	connection, err := pgx.Connect(ctx, adminURL)
	if err != nil {
		return nil, fmt.Errorf("cannot reach PostgreSQL; start it or set DATABASE_URL: %s", strings.Join(strings.Fields(err.Error()), " "))
	}
	return connection, nil
}

// CreateDatabase copies template to name, and reports false if name already exists.
func CreateDatabase(ctx context.Context, admin *pgx.Conn, name, template string) (bool, error) {
	var exists bool
	if err := admin.QueryRow(ctx, "SELECT EXISTS (SELECT FROM pg_database WHERE datname = $1)", name).Scan(&exists); err != nil || exists {
		return false, err
	}
	_, err := admin.Exec(ctx, "CREATE DATABASE "+pgx.Identifier{name}.Sanitize()+" TEMPLATE "+pgx.Identifier{template}.Sanitize()+" ENCODING 'UTF8'")
	return err == nil, err
}

// DropDatabase deletes name if it exists.
func DropDatabase(ctx context.Context, admin *pgx.Conn, name string) error {
	_, err := admin.Exec(ctx, "DROP DATABASE IF EXISTS "+pgx.Identifier{name}.Sanitize()+" WITH (FORCE)")
	return err
}

// ConnectToRedis returns a client after checking that the server answers.
func ConnectToRedis(ctx context.Context, redisURL string) (*redis.Client, error) {
	options, err := redis.ParseURL(redisURL)
	if err != nil {
		return nil, errors.New("REDIS_URL must be a redis:// URL")
	}
	client := redis.NewClient(options)
	if err := client.Ping(ctx).Err(); err != nil {
		return nil, errors.Join(fmt.Errorf("cannot reach Redis; start it or set REDIS_URL: %w", err), client.Close())
	}
	return client, nil
}

// DeleteRedisNamespace deletes the asynq queues of namespace.
func DeleteRedisNamespace(ctx context.Context, client *redis.Client, namespace string) error {
	queues, err := client.SMembers(ctx, "asynq:queues").Result()
	for _, queue := range queues {
		if strings.HasPrefix(queue, namespace+":") {
			err = errors.Join(err, client.SRem(ctx, "asynq:queues", queue).Err())
		}
	}
	if err != nil {
		return err
	}
	keys, err := client.Keys(ctx, "asynq:{"+namespace+":*").Result()
	if err != nil || len(keys) == 0 {
		return err
	}
	return client.Del(ctx, keys...).Err()
}
