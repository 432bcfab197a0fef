package upload_test

import (
	"bufio"
	"bytes"
	"fmt"
	"net"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"bluebonnetbenefits.org/server/internal/apperror"
	"bluebonnetbenefits.org/server/internal/testenv"
	"bluebonnetbenefits.org/server/internal/upload"
)

// sendRawRequest writes a POST with the given header lines and body, which may be incomplete.
func sendRawRequest(t *testing.T, client *testenv.Client, path, headerLines string, body []byte) net.Conn {
	connection, err := new(net.Dialer).DialContext(t.Context(), "tcp", strings.TrimPrefix(client.Env.APIURL, "http://"))
	require.NoError(t, err)
	t.Cleanup(func() { _ = connection.Close() })
	_, err = fmt.Fprintf(connection, "POST %s HTTP/1.1\r\nHost: test\r\nAuthorization: Bearer %s\r\nIdempotency-Key: key\r\n%s\r\n\r\n%s", path, client.Token, headerLines, body)
	require.NoError(t, err)
	return connection
}

// startUpload sends the start of the largest upload, and never the rest.
func startUpload(t *testing.T, client *testenv.Client) net.Conn {
	headerLines := fmt.Sprintf("Content-Type: multipart/form-data; boundary=b\r\nContent-Length: %d", upload.MaxBodyBytes)
	return sendRawRequest(t, client, "/uploads", headerLines, bytes.Repeat([]byte("preamble\r\n"), 2000))
}

func encodeChunk(content []byte) []byte {
	return fmt.Appendf(nil, "%x\r\n%s\r\n0\r\n\r\n", len(content), content)
}

func readStatus(t *testing.T, connection net.Conn) int {
	response, err := http.ReadResponse(bufio.NewReader(connection), nil)
	require.NoError(t, err)
	require.NoError(t, response.Body.Close())
	return response.StatusCode
}

// waitUntilAdmitted repeats an upload without pages, which is a 422 once it is admitted.
func waitUntilAdmitted(t *testing.T, client *testenv.Client) {
	request := testenv.UploadRequest{CaseNumber: testenv.UnknownCaseNumber, Pages: [][]byte{}}
	require.Eventually(t, func() bool { return client.PostUpload(request).Status == 422 }, 20*time.Second, 200*time.Millisecond)
}

func TestUploadBody_IsRefusedUnreadWithoutASession(t *testing.T) {
	t.Parallel()
	assert.Equal(t, 401, readStatus(t, startUpload(t, testenv.New(t).Anonymous)))
}

func TestUploadBody_OverTheLimitGetsAResponseAfterItIsFullySent(t *testing.T) {
	t.Parallel()
	const byteCount = upload.MaxBodyBytes + 1
	connection := sendRawRequest(t, testenv.New(t).CreateLimitedUser(), "/uploads", fmt.Sprint("Content-Length: ", byteCount), make([]byte, byteCount))
	assert.Equal(t, 413, readStatus(t, connection))
}

func TestUploadBody_MayBeChunked(t *testing.T) {
	t.Parallel()
	header, body := strangerRequest.Encode(t)
	headerLines := "Transfer-Encoding: chunked\r\nContent-Type: " + header.Get("Content-Type")
	assert.Equal(t, 201, readStatus(t, sendRawRequest(t, testenv.New(t).CreateLimitedUser(), "/uploads", headerLines, encodeChunk(bytes.TrimSpace(body)))))
}

func TestUploadBody_CutOffBetweenPagesStoresNothing(t *testing.T) {
	t.Parallel()
	env := testenv.New(t)
	user := env.CreateLimitedUser()
	header, body := buildKeyedRequest(t, testenv.UnknownCaseNumber).Encode(t)
	lastPartStart := bytes.LastIndex(body, []byte("Content-Disposition"))
	for length := lastPartStart - 80; length < lastPartStart+120; length++ {
		user.Send(http.MethodPost, "/uploads", header, body[:length]).RequireStatus(400)
	}
	assert.Zero(t, env.CountRows("uploads", "true"))
}

func TestUploadBody_AbortedConnectionsReleaseTheirReservations(t *testing.T) {
	t.Parallel()
	user := testenv.New(t).CreateLimitedUser()
	connections := []net.Conn{startUpload(t, user), startUpload(t, user), startUpload(t, user)}
	// Two connections fill the user's budget, so only the third to arrive gets a response.
	statuses := make(chan int, len(connections))
	for _, connection := range connections {
		go func() {
			if response, err := http.ReadResponse(bufio.NewReader(connection), nil); err == nil {
				_ = response.Body.Close()
				statuses <- response.StatusCode
			}
		}()
	}
	require.Equal(t, 429, <-statuses)
	for _, connection := range connections {
		require.NoError(t, connection.Close())
	}
	waitUntilAdmitted(t, user)
}

func TestJSONBody_KeepsItsLimitWhenChunked(t *testing.T) {
	t.Parallel()
	connection := sendRawRequest(t, testenv.New(t).Anonymous, "/auth/login", "Transfer-Encoding: chunked", encodeChunk(make([]byte, 64<<10+1)))
	assert.Equal(t, 413, readStatus(t, connection))
}

func TestMemoryBudget_IsUnavailableBeyondFourFullUploads(t *testing.T) {
	t.Parallel()
	budget := upload.NewMemoryBudget(clockwork.NewFakeClock())
	for range 4 {
		_, err := budget.ReserveBytes(uuid.New(), upload.MaxBodyBytes)
		require.NoError(t, err)
	}
	_, err := budget.ReserveBytes(uuid.New(), 1)
	assert.True(t, apperror.HasKind(err, apperror.Unavailable))
}
