package main

import (
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"os"
	"os/exec"
	osuser "os/user"
	"path/filepath"
	"strconv"
	"strings"
	"syscall"

	"github.com/jackc/pgx/v5"
	"github.com/redis/go-redis/v9"

	"bluebonnetbenefits.org/server/dev/localstore"
)

// postgresServer is a PostgreSQL in the temporary directory.
type postgresServer struct {
	*process
	url             string
	binaryDirectory string
}

func startPostgres(ctx context.Context, processes *processGroup, name string) (*postgresServer, error) {
	binaryDirectory, err := exec.CommandContext(ctx, "pg_config", "--bindir").Output()
	if err != nil {
		return nil, fmt.Errorf("pg_config --bindir: %w", err)
	}
	port, password := processes.allocatePort(ctx), rand.Text()
	server := &postgresServer{
		url:             "postgres://faults:" + password + "@127.0.0.1:" + port + "/postgres?sslmode=disable",
		binaryDirectory: strings.TrimSpace(string(binaryDirectory)),
	}
	dataDirectory, passwordPath := processes.getPath(name), processes.getPath(name+".password")
	if err := errors.Join(os.Mkdir(dataDirectory, 0o700), os.WriteFile(passwordPath, []byte(password), 0o600)); err != nil {
		return nil, err
	}
	credential, err := assignUnprivilegedOwner(processes.directory, dataDirectory, passwordPath)
	if err != nil {
		return nil, err
	}
	initdb := server.buildCommand(ctx, "initdb", "--pgdata", dataDirectory, "--username=faults", "--pwfile", passwordPath,
		"--auth=scram-sha-256", "--encoding=UTF8", "--no-locale", "--no-sync")
	initdb.Dir, initdb.SysProcAttr = dataDirectory, &syscall.SysProcAttr{Credential: credential}
	if err := runCommand(initdb); err != nil {
		return nil, err
	}
	server.process = &process{
		name: name, credential: credential, killSignal: syscall.SIGQUIT,
		arguments: []string{filepath.Join(server.binaryDirectory, "postgres"), "-D", dataDirectory, "-h", "127.0.0.1", "-p", port, "-k", ""},
		checkReady: func(ctx context.Context) error {
			connection, err := pgx.Connect(ctx, server.url)
			if err != nil {
				return err
			}
			return connection.Close(ctx)
		},
	}
	return server, processes.startProcess(ctx, server.process)
}

func (s *postgresServer) buildCommand(ctx context.Context, program string, arguments ...string) *exec.Cmd {
	return exec.CommandContext(ctx, filepath.Join(s.binaryDirectory, program), arguments...)
}

// assignUnprivilegedOwner gives paths to the user nobody when run as root, which PostgreSQL refuses. Otherwise it returns nil.
func assignUnprivilegedOwner(paths ...string) (*syscall.Credential, error) {
	if os.Geteuid() != 0 {
		return nil, nil
	}
	account, err := osuser.Lookup("nobody")
	if err != nil {
		return nil, err
	}
	userID, userErr := strconv.Atoi(account.Uid)
	groupID, groupErr := strconv.Atoi(account.Gid)
	err = errors.Join(userErr, groupErr)
	for _, path := range paths {
		err = errors.Join(err, os.Chown(path, userID, groupID))
	}
	return &syscall.Credential{Uid: uint32(userID), Gid: uint32(groupID)}, err
}

// redisServer is a Redis without persistence. Its random password keeps FLUSHALL from reaching any other Redis.
type redisServer struct {
	*process
	url    string
	client *redis.Client
}

func startRedis(ctx context.Context, processes *processGroup) (*redisServer, error) {
	port, password := processes.allocatePort(ctx), rand.Text()
	server := &redisServer{url: "redis://:" + password + "@127.0.0.1:" + port}
	server.process = &process{
		name: "redis", killSignal: syscall.SIGKILL,
		arguments: []string{"redis-server", "--bind", "127.0.0.1", "--port", port, "--requirepass", password, "--save", ""},
		checkReady: func(ctx context.Context) (err error) {
			server.client, err = localstore.ConnectToRedis(ctx, server.url)
			return err
		},
	}
	return server, processes.startProcess(ctx, server.process)
}
