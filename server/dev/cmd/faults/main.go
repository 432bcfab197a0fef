// Command faults checks that the production binary loses and duplicates nothing while its
// processes and dependencies fail. It then tests backup and restore, and the S3 blob store.
//
// Everything runs on loopback ports, in processes and a temporary directory of its own.
package main

import (
	"context"
	"errors"
	"fmt"
	"os"
	"os/exec"
	"os/signal"
	"syscall"
	"time"

	"github.com/redis/go-redis/v9/logging"
)

const runTimeout = 20 * time.Minute

func main() {
	logging.Disable()
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	ctx, cancel := context.WithTimeout(ctx, runTimeout)
	err := runInTemporaryDirectory(ctx)
	cancel()
	stop()
	if err != nil {
		fmt.Fprintln(os.Stderr, "FAIL:", err)
		os.Exit(1)
	}
	fmt.Println("PASS")
}

func runInTemporaryDirectory(ctx context.Context) error {
	for _, program := range []string{"pg_config", "redis-server", "weed"} {
		if _, err := exec.LookPath(program); err != nil {
			return fmt.Errorf("%w; docs/deployment.md lists the prerequisites", err)
		}
	}
	directory, err := os.MkdirTemp("", "bluebonnet-faults-")
	if err != nil {
		return err
	}
	processes := &processGroup{directory: directory}
	err = runChecks(ctx, processes)
	processes.stopAll()
	if err != nil {
		return fmt.Errorf("%w\nlogs and data are in %s", err, directory)
	}
	return os.RemoveAll(directory)
}

func runChecks(ctx context.Context, processes *processGroup) error {
	deployment, err := startCluster(ctx, processes)
	if err != nil {
		return fmt.Errorf("start cluster: %w", err)
	}
	users, err := createUsers(ctx, deployment)
	if err != nil {
		return fmt.Errorf("create users: %w", err)
	}
	if err := runFaults(ctx, deployment, users); err != nil {
		return err
	}
	if err := verifyDeliveries(ctx, deployment, users); err != nil {
		return err
	}
	return errors.Join(
		reportCheck("metrics on every process", verifyMetrics(ctx, deployment)),
		reportCheck("graceful shutdown", deployment.stopServices()),
		reportCheck("every log line is JSON", verifyLogs(deployment)),
		reportCheck("backup and restore", verifyRestore(ctx, deployment, users[0])),
		reportCheck("blob contract on SeaweedFS", verifyS3Contract(ctx, processes)),
	)
}

func reportCheck(name string, err error) error {
	if err != nil {
		fmt.Printf("%s: FAIL\n", name)
		return fmt.Errorf("%s: %w", name, err)
	}
	fmt.Printf("%s: ok\n", name)
	return nil
}
