// Command standin runs the stand-in for the agency, the gateways and SMTP.
package main

import (
	"context"
	"flag"
	"log"
	"net"
	"os"

	"github.com/jonboulle/clockwork"

	"bluebonnetbenefits.org/server/dev/standin"
)

func main() {
	httpAddress := flag.String("http", "127.0.0.1:8090", "address of the agency, the gateways and the control API")
	smtpAddress := flag.String("smtp", "127.0.0.1:8025", "address of the SMTP server")
	flag.Parse()
	server := standin.NewServer(clockwork.NewRealClock(), os.Stdout)
	log.Fatal(server.Serve(mustListen(*httpAddress), mustListen(*smtpAddress)))
}

func mustListen(address string) net.Listener {
	listener, err := new(net.ListenConfig).Listen(context.Background(), "tcp", address)
	if err != nil {
		log.Fatal(err)
	}
	return listener
}
