package main

import (
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"io"
	"os"
	"os/exec"
	"slices"
	"syscall"

	"github.com/jonboulle/clockwork"
	"golang.org/x/sync/errgroup"
	"gorm.io/gorm"

	"bluebonnetbenefits.org/server/dev/standin"
	"bluebonnetbenefits.org/server/internal/config"
	"bluebonnetbenefits.org/server/internal/database"
	"bluebonnetbenefits.org/server/internal/jsonclient"
)

const instanceCount = 2

// cluster is a deployment of the production binary, with everything that it depends on.
type cluster struct {
	*processGroup
	postgres         *postgresServer
	redis            *redisServer
	blobs            blobDirectory
	agency, smtp     *proxy
	servers, workers []*service
	environment      []string

	db *gorm.DB
	// standin reaches the stand-in's control API directly, so no fault affects it.
	standin *jsonclient.Client
}

// service is a serve or worker process.
type service struct {
	*process
	apiURL, metricsURL string
}

func startCluster(ctx context.Context, processes *processGroup) (c *cluster, err error) {
	c = &cluster{processGroup: processes, blobs: blobDirectory{linkPath: processes.getPath("blobs"), dataPath: processes.getPath("blob-data")}}
	build := exec.CommandContext(ctx, "go", "build", "-o", c.getPath("server"), "bluebonnetbenefits.org/server/cmd/server")
	build.Env = append(os.Environ(), "CGO_ENABLED=0")
	if err := runCommand(build); err != nil {
		return nil, err
	}
	if c.postgres, err = startPostgres(ctx, processes, "postgres"); err != nil {
		return nil, err
	}
	if c.redis, err = startRedis(ctx, processes); err != nil {
		return nil, err
	}
	if c.db, err = database.Open(config.Database{DatabaseURL: c.postgres.url, DatabasePoolSize: 2}); err != nil {
		return nil, err
	}
	if err := errors.Join(c.blobs.start(ctx), c.startStandin(ctx)); err != nil {
		return nil, err
	}
	gatewayURL := "http://" + c.agency.targetAddress
	c.environment = []string{
		"DATABASE_URL=" + c.postgres.url, "REDIS_URL=" + c.redis.url, "SECRET_KEY=" + rand.Text() + rand.Text(), "BLOB_URL=file://" + c.blobs.linkPath,
		"AGENCY_URL=http://127.0.0.1:" + c.agency.port + "/agency", "SMS_GATEWAY_URL=" + gatewayURL + "/sms",
		"SMTP_URL=smtp+insecure://127.0.0.1:" + c.smtp.port, "MAIL_FROM=faults@example.org", "BCRYPT_COST=10",
	}
	if err := c.migrateConcurrently(ctx); err != nil {
		return nil, err
	}
	for index := range instanceCount {
		server, serverErr := c.startService(ctx, fmt.Sprint("serve-", index+1), "serve")
		worker, workerErr := c.startService(ctx, fmt.Sprint("worker-", index+1), "worker")
		if err := errors.Join(serverErr, workerErr); err != nil {
			return nil, err
		}
		c.servers, c.workers = append(c.servers, server), append(c.workers, worker)
	}
	return c, nil
}

func (c *cluster) startStandin(ctx context.Context) error {
	httpListener, httpErr := listenOnLoopback(ctx, "0")
	smtpListener, smtpErr := listenOnLoopback(ctx, "0")
	if err := errors.Join(httpErr, smtpErr); err != nil {
		return err
	}
	go func() { _ = standin.NewServer(clockwork.NewRealClock(), io.Discard).Serve(httpListener, smtpListener) }()
	c.standin = jsonclient.New("http://"+httpListener.Addr().String(), "")
	c.agency = &proxy{port: c.allocatePort(ctx), targetAddress: httpListener.Addr().String()}
	c.smtp = &proxy{port: c.allocatePort(ctx), targetAddress: smtpListener.Addr().String()}
	return errors.Join(c.agency.start(ctx), c.smtp.start(ctx))
}

func (c *cluster) migrateConcurrently(ctx context.Context) error {
	var migrations errgroup.Group
	for range instanceCount {
		migrations.Go(func() error { return c.runSubcommand(ctx, "migrate") })
	}
	return migrations.Wait()
}

// runSubcommand runs the binary outside the checkout. Each of variables overrides the cluster's environment.
func (c *cluster) runSubcommand(ctx context.Context, subcommand string, variables ...string) error {
	command := exec.CommandContext(ctx, c.getPath("server"), subcommand)
	command.Dir, command.Env = c.directory, slices.Concat(c.environment, variables)
	return runCommand(command)
}

func (c *cluster) startService(ctx context.Context, name, subcommand string, variables ...string) (*service, error) {
	apiAddress, metricsAddress := "127.0.0.1:"+c.allocatePort(ctx), "127.0.0.1:"+c.allocatePort(ctx)
	s := &service{apiURL: "http://" + apiAddress, metricsURL: "http://" + metricsAddress + "/metrics"}
	readinessURL := s.metricsURL
	if subcommand == "serve" {
		readinessURL = s.apiURL + "/readyz"
	}
	s.process = &process{
		name: name, arguments: []string{c.getPath("server"), subcommand}, killSignal: syscall.SIGKILL,
		environment: slices.Concat(c.environment, variables, []string{"LISTEN_ADDRESS=" + apiAddress, "METRICS_ADDRESS=" + metricsAddress}),
		checkReady: func(ctx context.Context) error {
			_, err := downloadBody(ctx, readinessURL, "")
			return err
		},
	}
	return s, c.startProcess(ctx, s.process)
}

func (c *cluster) listServices() []*service { return slices.Concat(c.servers, c.workers) }

// stopServices requires a clean exit after SIGTERM.
func (c *cluster) stopServices() (err error) {
	for _, s := range c.listServices() {
		err = errors.Join(err, s.stop(syscall.SIGTERM))
	}
	return err
}

// blobDirectory is a symbolic link to the data. While it points to a device, every read and write fails.
type blobDirectory struct {
	linkPath, dataPath string
}

func (b blobDirectory) start(context.Context) error {
	return errors.Join(os.MkdirAll(b.dataPath, 0o700), b.setLinkTarget(b.dataPath))
}

// setLinkTarget renames a new link over the old one, so that no process finds the path absent and creates it.
func (b blobDirectory) setLinkTarget(target string) error {
	return errors.Join(os.Symlink(target, b.linkPath+".new"), os.Rename(b.linkPath+".new", b.linkPath))
}
