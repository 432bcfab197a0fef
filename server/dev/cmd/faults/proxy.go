package main

import (
	"context"
	"io"
	"net"
	"sync"
	"time"
)

// responseDelay widens the interval in which a fault loses the response to a recorded request.
const responseDelay = 50 * time.Millisecond

// proxy forwards TCP connections to a stand-in. Killing it also cuts the open ones.
type proxy struct {
	port          string
	targetAddress string
	cancel        context.CancelFunc
	running       sync.WaitGroup
}

func (p *proxy) start(ctx context.Context) error {
	listener, err := listenOnLoopback(ctx, p.port)
	if err != nil {
		return err
	}
	ctx, p.cancel = context.WithCancel(ctx)
	context.AfterFunc(ctx, func() { _ = listener.Close() })
	p.running.Go(func() {
		for {
			client, err := listener.Accept()
			if err != nil {
				return
			}
			p.running.Go(func() { p.forwardConnection(ctx, client) })
		}
	})
	return nil
}

func (p *proxy) kill() {
	p.cancel()
	p.running.Wait()
}

func (p *proxy) forwardConnection(ctx context.Context, client net.Conn) {
	defer client.Close()
	target, err := new(net.Dialer).DialContext(ctx, "tcp", p.targetAddress)
	if err != nil {
		return
	}
	defer target.Close()
	ctx, cancel := context.WithCancel(ctx)
	defer cancel()
	copyStream := func(destination io.Writer, source io.Reader) {
		_, _ = io.Copy(destination, source)
		cancel()
	}
	go copyStream(target, client)
	go copyStream(delayedWriter{client}, target)
	<-ctx.Done()
}

type delayedWriter struct{ destination io.Writer }

func (w delayedWriter) Write(content []byte) (int, error) {
	time.Sleep(responseDelay)
	return w.destination.Write(content)
}
