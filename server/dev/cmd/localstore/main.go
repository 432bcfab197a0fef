// Command localstore creates or drops the database in DATABASE_URL, and checks or clears REDIS_NAMESPACE in REDIS_URL.
package main

import (
	"context"
	"errors"
	"fmt"
	"os"

	"github.com/jackc/pgx/v5"
	"github.com/redis/go-redis/v9/logging"

	"bluebonnetbenefits.org/server/dev/localstore"
)

func main() {
	logging.Disable()
	if err := runSubcommand(context.Background(), os.Args[1:]); err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func runSubcommand(ctx context.Context, arguments []string) error {
	if len(arguments) != 1 || (arguments[0] != "create" && arguments[0] != "drop") {
		return errors.New("usage: localstore create | drop")
	}
	databaseURL := os.Getenv("DATABASE_URL")
	admin, err := localstore.ConnectAsAdmin(ctx, databaseURL)
	if err != nil {
		return err
	}
	defer admin.Close(ctx)
	redisClient, err := localstore.ConnectToRedis(ctx, os.Getenv("REDIS_URL"))
	if err != nil {
		return err
	}
	defer redisClient.Close()
	settings, err := pgx.ParseConfig(databaseURL)
	if err != nil {
		return err
	}
	if arguments[0] == "create" {
		_, err := localstore.CreateDatabase(ctx, admin, settings.Database, "template0")
		return err
	}
	return errors.Join(localstore.DropDatabase(ctx, admin, settings.Database), localstore.DeleteRedisNamespace(ctx, redisClient, os.Getenv("REDIS_NAMESPACE")))
}
