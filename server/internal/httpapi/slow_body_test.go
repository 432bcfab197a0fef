package httpapi_test

import (
	"bufio"
	"bytes"
	"net"
	"net/http"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"bluebonnetbenefits.org/server/internal/testenv"
)

// deadlineDivisor turns the server's read timeout of 30 seconds into half a second.
const deadlineDivisor = 60

type shortDeadlineListener struct{ net.Listener }

func (l shortDeadlineListener) Accept() (net.Conn, error) {
	connection, err := l.Listener.Accept()
	return shortDeadlineConnection{connection}, err
}

type shortDeadlineConnection struct{ net.Conn }

func (c shortDeadlineConnection) SetReadDeadline(deadline time.Time) error {
	if !deadline.IsZero() {
		deadline = time.Now().Add(time.Until(deadline) / deadlineDivisor)
	}
	return c.Conn.SetReadDeadline(deadline)
}

// sendWithShortDeadlines writes content to a new server of env's App and returns the status of its response.
// The server starts after the write, so that a slow test cannot use up its timeout.
func sendWithShortDeadlines(t *testing.T, env *testenv.Env, content []byte) int {
	listener, err := new(net.ListenConfig).Listen(t.Context(), "tcp", "127.0.0.1:0")
	require.NoError(t, err)
	connection, err := new(net.Dialer).DialContext(t.Context(), "tcp", listener.Addr().String())
	require.NoError(t, err)
	defer connection.Close()
	require.NoError(t, connection.SetDeadline(time.Now().Add(time.Minute)))
	_, err = connection.Write(content)
	require.NoError(t, err)

	var running sync.WaitGroup
	running.Go(func() { assert.NoError(t, env.App.Serve(t.Context(), shortDeadlineListener{listener})) })
	t.Cleanup(running.Wait)
	response, err := http.ReadResponse(bufio.NewReader(connection), nil)
	require.NoError(t, err)
	require.NoError(t, response.Body.Close())
	return response.StatusCode
}

func encodeRequest(t *testing.T, method, path string, header http.Header, body []byte) []byte {
	request, err := http.NewRequestWithContext(t.Context(), method, "http://localhost"+path, bytes.NewReader(body))
	require.NoError(t, err)
	request.Header = header
	var encoded bytes.Buffer
	require.NoError(t, request.Write(&encoded))
	return encoded.Bytes()
}

func TestBadInput_TimesOutAStalledBody(t *testing.T) {
	t.Parallel()
	runForEachOperation(t, operationFixture.hasBody, func(t *testing.T, f operationFixture) {
		path, header := f.buildTarget(nil)
		header.Set("Authorization", "Bearer "+f.caller.Token)
		body := f.buildBody(header)
		request := encodeRequest(t, f.method, path, header, body)

		assert.Equal(t, http.StatusRequestTimeout, sendWithShortDeadlines(t, f.caller.Env, request[:len(request)-len(body)/2]))
	})
}
