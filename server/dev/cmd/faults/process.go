package main

import (
	"context"
	"errors"
	"fmt"
	"math/rand/v2"
	"net"
	"os"
	"os/exec"
	"path/filepath"
	"slices"
	"strconv"
	"syscall"
	"time"
)

const (
	pollInterval = 100 * time.Millisecond
	startTimeout = time.Minute
	stopTimeout  = 30 * time.Second

	// Ports lie below the ephemeral range, so that no outgoing connection takes one during a restart.
	minPort   = 20000
	portCount = 10000
)

// processGroup owns the child processes, their ports and their directory.
type processGroup struct {
	directory string
	processes []*process
	ports     []string
}

// process is a child that can be stopped and started again. Its output is appended to logPath.
type process struct {
	name        string
	arguments   []string
	environment []string
	credential  *syscall.Credential
	// killSignal ends the process and its children without a clean shutdown.
	killSignal syscall.Signal
	checkReady func(context.Context) error

	logPath string
	command *exec.Cmd
}

func (g *processGroup) getPath(name string) string { return filepath.Join(g.directory, name) }

func (g *processGroup) startProcess(ctx context.Context, p *process) error {
	p.logPath = g.getPath(p.name + ".log")
	g.processes = append(g.processes, p)
	return p.start(ctx)
}

func (g *processGroup) stopAll() {
	for _, p := range slices.Backward(g.processes) {
		p.kill()
	}
}

// allocatePort returns a free loopback port that it has not returned before.
func (g *processGroup) allocatePort(ctx context.Context) string {
	for {
		port := strconv.Itoa(minPort + rand.IntN(portCount))
		listener, err := listenOnLoopback(ctx, port)
		if err == nil {
			_ = listener.Close()
		}
		if !errors.Is(err, syscall.EADDRINUSE) && !slices.Contains(g.ports, port) {
			g.ports = append(g.ports, port)
			return port
		}
	}
}

func listenOnLoopback(ctx context.Context, port string) (net.Listener, error) {
	return new(net.ListenConfig).Listen(ctx, "tcp", "127.0.0.1:"+port)
}

// start returns once checkReady succeeds.
func (p *process) start(ctx context.Context) error {
	logFile, err := os.OpenFile(p.logPath, os.O_WRONLY|os.O_CREATE|os.O_APPEND, 0o600)
	if err != nil {
		return err
	}
	defer logFile.Close()
	// Cancellation would send SIGKILL, which leaves the shared memory of PostgreSQL behind.
	command := exec.CommandContext(context.WithoutCancel(ctx), p.arguments[0], p.arguments[1:]...)
	command.Dir, command.Env, command.Stdout, command.Stderr = filepath.Dir(p.logPath), p.environment, logFile, logFile
	command.SysProcAttr = &syscall.SysProcAttr{Credential: p.credential}
	if err := command.Start(); err != nil {
		return fmt.Errorf("start %s: %w", p.name, err)
	}
	p.command = command
	if err := waitUntil(ctx, startTimeout, p.checkReady); err != nil {
		return fmt.Errorf("%s is not ready: %w", p.name, err)
	}
	return nil
}

// stop sends signal and returns an error unless the process exits with status 0 within stopTimeout.
func (p *process) stop(signal syscall.Signal) error {
	command := p.command
	if command == nil {
		return nil
	}
	p.command = nil
	timer := time.AfterFunc(stopTimeout, func() { _ = command.Process.Kill() })
	defer timer.Stop()
	if err := errors.Join(command.Process.Signal(signal), command.Wait()); err != nil {
		return fmt.Errorf("stop %s: %w", p.name, err)
	}
	return nil
}

// kill ignores the exit status, which only reports the signal.
func (p *process) kill() { _ = p.stop(p.killSignal) }

// runCommand runs command to its end, and includes its output in the error.
func runCommand(command *exec.Cmd) error {
	if output, err := command.CombinedOutput(); err != nil {
		return fmt.Errorf("%s: %w\n%s", filepath.Base(command.Path), err, output)
	}
	return nil
}

// waitUntil repeats check until it succeeds, and returns its last error after timeout.
func waitUntil(ctx context.Context, timeout time.Duration, check func(context.Context) error) error {
	deadline := time.Now().Add(timeout)
	for {
		err := check(ctx)
		if err == nil || time.Now().After(deadline) {
			return err
		}
		if err := sleep(ctx, pollInterval); err != nil {
			return err
		}
	}
}

func sleep(ctx context.Context, duration time.Duration) error {
	select {
	case <-ctx.Done():
		return ctx.Err()
	case <-time.After(duration):
		return nil
	}
}
